import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BONUS_KINDS } from "../../../models/TimeControl";
import { Button } from "../../../ui/Button";
import { Field } from "../../../ui/Field";
import { Segments } from "../../../ui/Segments";
import { space } from "../../../ui/spacing";
import { SwitchRow } from "../../../ui/SwitchRow";
import type {
  ControlForm,
  FormProblems,
  NumberField,
} from "../logic/controlForm";

interface Props {
  form: ControlForm;
  problems: FormProblems;
  onChange(change: Partial<ControlForm>): void;
}

export function ControlEditor({ form, problems, onChange }: Props) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(false);
  // An option that is in use is never hidden.
  const more =
    opened ||
    form.odds ||
    (form.stage2 && form.stage3) ||
    form.bonusKind !== "increment";

  const number = (field: NumberField, label: string, testID: string) => {
    const problem = problems[field];
    return (
      <Field
        {...{ label, testID }}
        value={form[field]}
        onChangeText={(text) => onChange({ [field]: text })}
        error={problem && t(`custom.problem.${problem.type}`, { ...problem })}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxLength={8}
        style={styles.grow}
      />
    );
  };

  const stage = (key: "stage2" | "stage3", id: string) => (
    <>
      <SwitchRow
        title={t(`custom.${key}`)}
        value={form[key]}
        onChange={(on) => onChange({ [key]: on })}
        testID={`${id}-toggle`}
      />
      {form[key] && (
        <View style={styles.row}>
          {number(`${key}Move`, t("custom.afterMove"), `${id}-move`)}
          {number(`${key}Minutes`, t("custom.addMinutes"), `${id}-minutes`)}
        </View>
      )}
    </>
  );

  return (
    <View style={styles.form}>
      <View style={styles.row}>
        {number("minutes", t("custom.minutes"), "custom-minutes")}
        {number("seconds", t("custom.seconds"), "custom-seconds")}
      </View>
      <View style={styles.row}>
        {number(
          "increment",
          t("custom.inSeconds", { name: t(`bonus.${form.bonusKind}`) }),
          "custom-increment",
        )}
      </View>
      {stage("stage2", "custom-stage")}
      {more ? (
        <>
          {form.stage2 && stage("stage3", "custom-third")}
          <Segments
            value={form.bonusKind}
            onChange={(bonusKind) => {
              setOpened(true);
              onChange({ bonusKind });
            }}
            options={BONUS_KINDS.map((value) => ({
              value,
              label: t(`bonus.${value}`),
              testID: `custom-kind-${value}`,
            }))}
          />
          <SwitchRow
            title={t("custom.odds")}
            value={form.odds}
            onChange={(odds) => {
              setOpened(true);
              onChange({ odds });
            }}
            testID="custom-odds-toggle"
          />
          {form.odds && (
            <View style={styles.row}>
              {number(
                "blackMinutes",
                t("custom.minutes"),
                "custom-black-minutes",
              )}
              {number(
                "blackSeconds",
                t("custom.seconds"),
                "custom-black-seconds",
              )}
            </View>
          )}
        </>
      ) : (
        <Button
          icon="chevron-down"
          onPress={() => setOpened(true)}
          testID="custom-more"
        >
          {t("custom.more")}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.sm },
  row: { flexDirection: "row", gap: space.sm },
  grow: { flex: 1 },
});
