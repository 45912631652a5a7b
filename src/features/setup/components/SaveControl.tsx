import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { v4 as uuid } from "uuid";

import { libraryAtom } from "../../../atoms/libraryAtoms";
import { formatTiming } from "../../../core/clock/format";
import type { Statement } from "../../../core/storage/Database";
import {
  controlDelete,
  controlWrite,
} from "../../../core/storage/savedControls";
import { useNotices } from "../../../hooks/useNotices";
import { nameKey, tidyName } from "../../../models/Opponent";
import {
  MAX_CONTROL_NAME,
  type TimeControl,
  type Timing,
} from "../../../models/TimeControl";
import { Button } from "../../../ui/Button";
import { ConfirmDialog } from "../../../ui/ConfirmDialog";
import { Field } from "../../../ui/Field";
import { space } from "../../../ui/spacing";

interface Props {
  /** Null while the form has a problem. */
  timing: Timing | null;
  /** The saved control that the form was filled from. */
  editing: TimeControl | undefined;
  saved: readonly TimeControl[];
  /** With the id of the control that was saved, or null after a deletion. */
  onDone(id: string | null): void;
}

export function SaveControl({ timing, editing, saved, onDone }: Props) {
  const { t } = useTranslation();
  const library = useAtomValue(libraryAtom);
  const { inform, warn } = useNotices();
  const [typed, setTyped] = useState(editing?.name ?? "");
  const [deleting, setDeleting] = useState(false);

  const name = tidyName(typed) || (timing ? formatTiming(timing) : "");
  const taken = saved.some(
    (other) =>
      other.id !== editing?.id && nameKey(other.name) === nameKey(name),
  );

  const write = (statement: Statement, id: string | null) =>
    library.write([statement]).then(
      () => {
        if (id) inform(t("custom.saved"));
        onDone(id);
      },
      () => warn(t("errors.save")),
    );

  function save() {
    if (!timing) return;
    const id = editing?.id ?? uuid();
    void write(controlWrite({ ...timing, id, name, category: "custom" }), id);
  }

  return (
    <View style={styles.section}>
      <Field
        label={t("custom.name")}
        value={typed}
        onChangeText={setTyped}
        error={taken && typed ? t("custom.nameTaken") : undefined}
        maxLength={MAX_CONTROL_NAME}
        testID="custom-name"
      />
      <View style={styles.buttons}>
        {editing && (
          <Button onPress={() => setDeleting(true)} testID="custom-delete">
            {t("common.delete")}
          </Button>
        )}
        <Button
          mode="contained-tonal"
          disabled={!timing || taken}
          onPress={save}
          testID="custom-save"
        >
          {t("common.save")}
        </Button>
      </View>
      {editing && deleting && (
        <ConfirmDialog
          title={t("custom.deleteTitle", { name: editing.name })}
          message={t("custom.deleteMessage")}
          action={t("common.delete")}
          onCancel={() => setDeleting(false)}
          onConfirm={() => {
            setDeleting(false);
            void write(controlDelete(editing.id), null);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: space.sm,
  },
});
