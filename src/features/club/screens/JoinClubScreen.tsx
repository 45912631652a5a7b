import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import { ApiFailure } from "../../../core/api/ApiFailure";
import { formatInviteCode, parseInvite } from "../../../core/codes/invite";
import { useNotices } from "../../../hooks/useNotices";
import { MAX_INVITE_TEXT } from "../../../models/Club";
import { Button } from "../../../ui/Button";
import { CodeScanner } from "../../../ui/CodeScanner";
import { Field } from "../../../ui/Field";
import { Page } from "../../../ui/Page";
import { useStack } from "../../../ui/routes";
import { ServerProblem } from "../../../ui/ServerProblem";
import { useClubCall } from "../hooks/useClubCall";

export function JoinClubScreen() {
  const stack = useStack();
  const { t } = useTranslation();
  const { inform } = useNotices();
  const call = useClubCall();
  const [typed, setTyped] = useState("");

  const join = (text: string) =>
    call.run(async (backend) => {
      const code = parseInvite(text);
      if (!code) throw new ApiFailure("inviteNotValid");
      const { name } = await backend.joinClub(code);
      inform(t("club.joined", { name }));
      if (stack.isFocused()) stack.goBack();
    });

  function onCode(text: string) {
    const code = parseInvite(text);
    if (code) setTyped(formatInviteCode(code));
    void join(text);
  }

  const notValid = call.problem === "inviteNotValid";
  return (
    <Page testID="join-screen">
      <Text variant="bodyMedium">{t("club.joinHelp")}</Text>
      <Field
        label={t("club.code")}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          call.dismiss();
        }}
        onSubmitEditing={() => join(typed)}
        error={notValid ? t("server.inviteNotValid") : undefined}
        maxLength={MAX_INVITE_TEXT}
        autoCapitalize="characters"
        autoComplete="off"
        testID="join-code"
      />
      <ServerProblem
        problem={notValid ? null : call.problem}
        onRetry={call.retry}
      />
      <Button
        mode="contained"
        loading={call.busy}
        onPress={() => join(typed)}
        testID="join-submit"
      >
        {t("club.join")}
      </Button>
      <CodeScanner active={!call.busy} onCode={onCode} />
    </Page>
  );
}
