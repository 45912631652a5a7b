import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Divider, Text } from "react-native-paper";
import * as v from "valibot";

import { MAX_CLUB_NAME, NewClubSchema } from "../../../models/Club";
import { Button } from "../../../ui/Button";
import { Field } from "../../../ui/Field";
import { useStack } from "../../../ui/routes";
import type { ChangeClub } from "../hooks/useMyClub";

interface Props {
  busy: boolean;
  onChange: ChangeClub;
}

export function NoClub({ busy, onChange }: Props) {
  const { t } = useTranslation();
  const stack = useStack();
  const [name, setName] = useState("");
  const [submitted, setSubmitted] = useState(false);
  const read = v.safeParse(NewClubSchema, { name });

  function create() {
    setSubmitted(true);
    if (!read.success) return;
    // The club may be there already, from a try whose reply was lost.
    onChange(
      async (backend) =>
        (await backend.myClub()) ?? backend.createClub(read.output.name),
    );
  }

  return (
    <>
      <Text variant="titleMedium" role="heading">
        {t("club.forPlayers")}
      </Text>
      <Button
        mode="contained"
        icon="qrcode-scan"
        onPress={() => stack.navigate("JoinClub")}
        testID="club-join"
      >
        {t("title.JoinClub")}
      </Button>
      <Divider />
      <Text variant="titleMedium" role="heading">
        {t("club.forCoaches")}
      </Text>
      <Field
        label={t("club.name")}
        value={name}
        onChangeText={setName}
        onSubmitEditing={create}
        error={submitted && !read.success ? t("club.enterName") : undefined}
        maxLength={MAX_CLUB_NAME}
        autoCapitalize="words"
        testID="club-name"
      />
      <Button
        mode="contained-tonal"
        loading={busy}
        disabled={busy}
        onPress={create}
        testID="club-create"
      >
        {t("club.create")}
      </Button>
    </>
  );
}
