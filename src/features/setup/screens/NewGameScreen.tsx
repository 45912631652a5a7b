import { useAtom, useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider, Text } from "react-native-paper";

import {
  dispatchAtom,
  gameInProgressAtom,
  startGameAtom,
} from "../../../atoms/gameAtoms";
import { preferencesAtom } from "../../../atoms/settingsAtoms";
import { lastSetupAtom } from "../../../atoms/setupAtoms";
import { UNSAVED_CONTROL_ID } from "../../../core/clock/presets";
import type { Library } from "../../../core/library/library";
import { listControls } from "../../../core/storage/savedControls";
import { useLibraryQuery } from "../../../hooks/useLibraryQuery";
import { useNotices } from "../../../hooks/useNotices";
import { nameOf } from "../../../models/Game";
import type { TimeControl } from "../../../models/TimeControl";
import { Button } from "../../../ui/Button";
import { ConfirmDialog } from "../../../ui/ConfirmDialog";
import { Loaded } from "../../../ui/Loaded";
import { Page } from "../../../ui/Page";
import { useStack } from "../../../ui/routes";
import { Segments } from "../../../ui/Segments";
import { space } from "../../../ui/spacing";
import { SwitchRow } from "../../../ui/SwitchRow";
import { useColors } from "../../../ui/theme";
import { Choice } from "../components/Choice";
import { ControlEditor } from "../components/ControlEditor";
import { CasualControls, OfficialControls } from "../components/ControlList";
import { Players } from "../components/Players";
import { SaveControl } from "../components/SaveControl";
import { useControlChoice } from "../hooks/useControlChoice";
import { describeTiming } from "../logic/describeTiming";

const readControls = (library: Library) => listControls(library.database);

function SetupForm({ saved }: { saved: TimeControl[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const stack = useStack();
  const { warn } = useNotices();
  const { myName } = useAtomValue(preferencesAtom);
  const [last, remember] = useAtom(lastSetupAtom);
  const inProgress = useAtomValue(gameInProgressAtom);
  const dispatch = useSetAtom(dispatchAtom);
  const startGame = useSetAtom(startGameAtom);

  const [setup, setSetup] = useState(() =>
    last.userColor === "none" || nameOf(last, last.userColor)
      ? last
      : { ...last, [`${last.userColor}Name`]: myName },
  );
  const change = (part: Partial<typeof setup>) =>
    setSetup((current) => ({ ...current, ...part }));
  const choice = useControlChoice(last, saved);
  const { control, selectedId, select } = choice;
  const [asking, setAsking] = useState(false);

  function start() {
    if (!control) return;
    const custom = control.id === UNSAVED_CONTROL_ID ? control : last.custom;
    remember({ ...setup, controlId: control.id, custom }).catch(() =>
      warn(t("errors.save")),
    );
    startGame({ ...setup, timeControl: control }, setup.blackStarts);
    stack.replace("Game");
  }

  const footer = (
    <>
      <Text
        variant="bodyMedium"
        numberOfLines={4}
        aria-live="polite"
        style={!control && { color: colors.error }}
        testID="setup-summary"
      >
        {control ? describeTiming(control, t) : t("setup.fixControl")}
      </Text>
      <Button
        mode="contained"
        icon="play"
        onPress={() => (inProgress && control ? setAsking(true) : start())}
        testID="setup-start"
      >
        {t("setup.start")}
      </Button>
    </>
  );

  return (
    <Page footer={footer}>
      <Players value={setup} onChange={change} />
      <Segments
        value={setup.mode}
        onChange={(mode) => change({ mode })}
        options={[
          { value: "record", label: t("setup.record"), testID: "mode-record" },
          {
            value: "clockOnly",
            label: t("setup.clockOnly"),
            testID: "mode-clock-only",
          },
        ]}
      />
      <Divider />
      <CasualControls selectedId={selectedId} onSelect={select} />
      <View style={styles.section}>
        <Text variant="labelLarge">{t("category.custom")}</Text>
        <View style={styles.wrap}>
          <Choice
            label={t("setup.custom")}
            selected={choice.isCustom && !choice.editing}
            onPress={() => select(UNSAVED_CONTROL_ID)}
            testID="preset-custom"
          />
          {saved.map(({ id, name }) => (
            <Choice
              key={id}
              label={name}
              selected={id === selectedId}
              onPress={() => select(id)}
              testID="saved-control"
            />
          ))}
        </View>
      </View>
      {choice.isCustom && (
        <>
          <ControlEditor
            form={choice.form}
            problems={choice.problems}
            onChange={choice.changeForm}
          />
          <SaveControl
            key={choice.editing?.id}
            timing={choice.timing}
            editing={choice.editing}
            saved={saved}
            onDone={choice.adopt}
          />
        </>
      )}
      <OfficialControls selectedId={selectedId} onSelect={select} />
      <Divider />
      <SwitchRow
        title={t("setup.blackStarts")}
        description={t("setup.blackStartsHelp")}
        value={setup.blackStarts}
        onChange={(blackStarts) => change({ blackStarts })}
        testID="setup-black-starts"
      />
      {asking && (
        <ConfirmDialog
          title={t("setup.abandonTitle")}
          message={t("game.ask.abandon")}
          action={t("game.abandon")}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            dispatch({ type: "abandon" });
            start();
          }}
        />
      )}
    </Page>
  );
}

export const NewGameScreen = () => (
  <Loaded query={useLibraryQuery(readControls)}>
    {(saved) => <SetupForm saved={saved} />}
  </Loaded>
);

const styles = StyleSheet.create({
  section: { gap: space.xs },
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
