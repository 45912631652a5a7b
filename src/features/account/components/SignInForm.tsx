import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text, TextInput } from "react-native-paper";
import * as v from "valibot";

import { startSessionAtom } from "../../../atoms/accountAtoms";
import { publicBackendAtom } from "../../../atoms/serverAtoms";
import { useNotices } from "../../../hooks/useNotices";
import { useServerCall } from "../../../hooks/useServerCall";
import {
  type Credentials,
  PASSWORD_LENGTH,
  SignInSchema,
  SignUpSchema,
  USERNAME_LENGTH,
} from "../../../models/Account";
import { Button } from "../../../ui/Button";
import { Field } from "../../../ui/Field";
import { Segments } from "../../../ui/Segments";
import { ServerProblem } from "../../../ui/ServerProblem";
import { TOUCH_TARGET } from "../../../ui/spacing";

const SCHEMAS = { signIn: SignInSchema, signUp: SignUpSchema };
const MODES = ["signIn", "signUp"] as const;

export function SignInForm({ onDone }: { onDone(): void }) {
  const { t } = useTranslation();
  const { inform } = useNotices();
  const backend = useAtomValue(publicBackendAtom);
  const startSession = useSetAtom(startSessionAtom);
  const call = useServerCall();
  const [mode, setMode] = useState<(typeof MODES)[number]>("signIn");
  const [typed, setTyped] = useState({ username: "", password: "" });
  const [submitted, setSubmitted] = useState(false);
  const [hidden, setHidden] = useState(true);

  const read = v.safeParse(SCHEMAS[mode], typed);
  const isWrong = (field: keyof Credentials) =>
    submitted && read.issues?.some((issue) => v.getDotPath(issue) === field);
  const taken = call.problem === "usernameTaken";
  const usernameError = isWrong("username")
    ? t("account.length", USERNAME_LENGTH)
    : undefined;
  const passwordRule =
    mode === "signUp"
      ? t("account.length", PASSWORD_LENGTH)
      : t("account.enterPassword");

  const edit = (field: keyof Credentials) => (text: string) => {
    setTyped((before) => ({ ...before, [field]: text }));
    call.dismiss();
  };

  function submit() {
    setSubmitted(true);
    if (!read.success) return;
    void call.run(async () => {
      const session = await backend[mode](read.output);
      await startSession(session);
      inform(t("account.signedInAs", { name: session.username }));
      onDone();
    });
  }

  return (
    <>
      <Segments
        value={mode}
        options={MODES.map((value) => ({
          value,
          label: t(`account.tab.${value}`),
          testID: `account-${value}`,
        }))}
        onChange={(next) => {
          setMode(next);
          setSubmitted(false);
          call.dismiss();
        }}
      />
      <Field
        label={t("account.username")}
        value={typed.username}
        onChangeText={edit("username")}
        error={taken ? t("server.usernameTaken") : usernameError}
        autoCapitalize="none"
        autoComplete="username"
        testID="account-username"
      />
      <Field
        label={t("account.password")}
        value={typed.password}
        onChangeText={edit("password")}
        onSubmitEditing={submit}
        error={isWrong("password") ? passwordRule : undefined}
        autoCapitalize="none"
        autoComplete={mode === "signUp" ? "new-password" : "current-password"}
        secureTextEntry={hidden}
        right={
          <TextInput.Icon
            icon={hidden ? "eye-outline" : "eye-off-outline"}
            accessibilityLabel={t(hidden ? "account.show" : "account.hide")}
            onPress={() => setHidden(!hidden)}
            style={styles.eye}
            testID="account-show-password"
          />
        }
        testID="account-password"
      />
      <ServerProblem problem={taken ? null : call.problem} onRetry={submit} />
      <Button
        mode="contained"
        loading={call.busy}
        onPress={submit}
        testID="account-submit"
      >
        {t(`account.${mode}`)}
      </Button>
      <Text variant="bodyMedium">{t(`account.help.${mode}`)}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  eye: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
