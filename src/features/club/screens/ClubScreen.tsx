import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { sessionAtom } from "../../../atoms/accountAtoms";
import { Button } from "../../../ui/Button";
import { EmptyState } from "../../../ui/EmptyState";
import { Spinner } from "../../../ui/Loaded";
import { Page } from "../../../ui/Page";
import { useStack } from "../../../ui/routes";
import { ServerProblem } from "../../../ui/ServerProblem";
import { ClubRoom } from "../components/ClubRoom";
import { NoClub } from "../components/NoClub";
import { useMyClub } from "../hooks/useMyClub";

function MyClub() {
  const { membership, busy, problem, retry, refresh, change } = useMyClub();
  return (
    <Page
      footer={problem && <ServerProblem problem={problem} onRetry={retry} />}
      testID="club-screen"
    >
      {membership === undefined && !problem && <Spinner />}
      {membership === null && <NoClub busy={busy} onChange={change} />}
      {membership && (
        <ClubRoom
          key={membership.club.id}
          {...{ membership, busy }}
          onRefresh={refresh}
          onChange={change}
        />
      )}
    </Page>
  );
}

export function ClubScreen() {
  const stack = useStack();
  const { t } = useTranslation();
  const session = useAtomValue(sessionAtom);
  if (session === undefined) return <Spinner />;
  if (session) return <MyClub />;
  return (
    <Page testID="club-screen">
      <EmptyState icon="account-group-outline" message={t("club.signIn")} />
      <Button
        mode="contained"
        onPress={() => stack.navigate("Account")}
        testID="club-sign-in"
      >
        {t("account.signIn")}
      </Button>
    </Page>
  );
}
