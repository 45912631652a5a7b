import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton, List } from "react-native-paper";

import { uiLanguageAtom } from "../../../atoms/settingsAtoms";
import { formatDate } from "../../../core/i18n/dates";
import type { Member, Membership } from "../../../models/Club";
import { Button } from "../../../ui/Button";
import { ConfirmDialog } from "../../../ui/ConfirmDialog";
import { useColors } from "../../../ui/theme";
import type { ChangeClub } from "../hooks/useMyClub";

interface Props {
  membership: Membership;
  busy: boolean;
  onChange: ChangeClub;
  onShowGames(userId: string): void;
}

export function Members({ membership, busy, onChange, onShowGames }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useAtomValue(uiLanguageAtom);
  const [removing, setRemoving] = useState<Member | null>(null);
  const [leaving, setLeaving] = useState(false);
  const { club, role, members } = membership;
  const exit = role === "coach" ? "close" : "leave";

  function row(member: Member) {
    const pupil = role === "coach" && member.role === "member";
    const date = formatDate(Date.parse(member.joinedAt), language);
    return (
      <View
        key={member.userId}
        style={[styles.row, { borderColor: colors.outlineVariant }]}
        testID="club-member"
      >
        <List.Item
          title={member.username}
          description={
            member.role === "coach"
              ? t("club.coach")
              : t("club.memberSince", { date })
          }
          role={pupil ? "button" : undefined}
          onPress={pupil ? () => onShowGames(member.userId) : undefined}
          style={styles.fill}
        />
        {pupil && (
          <IconButton
            icon="account-remove-outline"
            size={28}
            disabled={busy}
            accessibilityLabel={t("club.remove.label", {
              name: member.username,
            })}
            onPress={() => setRemoving(member)}
            testID="club-remove"
          />
        )}
      </View>
    );
  }

  return (
    <>
      <View>{members.map(row)}</View>
      <Button
        textColor={colors.error}
        disabled={busy}
        onPress={() => setLeaving(true)}
        testID="club-leave"
      >
        {t(`club.${exit}.action`)}
      </Button>
      {leaving && (
        <ConfirmDialog
          title={t(`club.${exit}.title`)}
          message={t(`club.${exit}.message`)}
          action={t(`club.${exit}.action`)}
          onCancel={() => setLeaving(false)}
          onConfirm={() => {
            setLeaving(false);
            onChange((backend) => backend.leaveClub());
          }}
        />
      )}
      {removing && (
        <ConfirmDialog
          title={t("club.remove.title", { name: removing.username })}
          message={t("club.remove.message")}
          action={t("club.remove.action")}
          onCancel={() => setRemoving(null)}
          onConfirm={() => {
            setRemoving(null);
            onChange((backend) =>
              backend.removeMember(club.id, removing.userId),
            );
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderBottomWidth: 1 },
  fill: { flex: 1 },
});
