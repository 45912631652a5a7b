import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import { backendAtom, endSessionAtom } from "../../../atoms/accountAtoms";
import { useNotices } from "../../../hooks/useNotices";
import { useSignedInCall } from "../../../hooks/useSignedInCall";
import { Button } from "../../../ui/Button";
import { ConfirmDialog } from "../../../ui/ConfirmDialog";
import { ServerProblem } from "../../../ui/ServerProblem";
import { useColors } from "../../../ui/theme";

export function SignedIn({ username }: { username: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { inform, warn } = useNotices();
  const backend = useAtomValue(backendAtom);
  const endSession = useSetAtom(endSessionAtom);
  const call = useSignedInCall();
  const [deleting, setDeleting] = useState(false);

  const leave = () => endSession().catch(() => warn(t("errors.save")));

  function signOut() {
    // Signing out works offline too: the token then expires on the server, with no copy left here.
    backend.signOut().catch(() => undefined);
    void leave();
  }

  function deleteAccount() {
    setDeleting(false);
    void call.run(async (server) => {
      await server.deleteAccount();
      inform(t("account.deleted"));
      await leave();
    });
  }

  return (
    <>
      <Text variant="titleLarge" testID="account-name">
        {t("account.signedInAs", { name: username })}
      </Text>
      <Text variant="bodyMedium">{t("account.help.signIn")}</Text>
      <Button mode="outlined" onPress={signOut} testID="account-sign-out">
        {t("account.signOut")}
      </Button>
      <Button
        textColor={colors.error}
        loading={call.busy}
        onPress={() => setDeleting(true)}
        testID="account-delete"
      >
        {t("account.delete")}
      </Button>
      <ServerProblem problem={call.problem} onRetry={call.retry} />
      {deleting && (
        <ConfirmDialog
          title={t("account.deleteTitle")}
          message={t("account.deleteMessage")}
          action={t("common.delete")}
          onConfirm={deleteAccount}
          onCancel={() => setDeleting(false)}
        />
      )}
    </>
  );
}
