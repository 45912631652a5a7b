import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { formatInviteCode, makeInvite } from "../../../core/codes/invite";
import type { Club } from "../../../models/Club";
import { Button } from "../../../ui/Button";
import { ConfirmDialog } from "../../../ui/ConfirmDialog";
import { QrCode } from "../../../ui/QrCode";
import type { ChangeClub } from "../hooks/useMyClub";

interface Props {
  club: Club;
  busy: boolean;
  onChange: ChangeClub;
}

export function Invite({ club, busy, onChange }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  if (!club.inviteCode) return null;
  return (
    <>
      <QrCode
        value={makeInvite(club.inviteCode)}
        label={t("club.inviteLabel", { name: club.name })}
        testID="club-invite-qr"
      />
      <Text
        variant="headlineSmall"
        selectable
        style={styles.centred}
        testID="club-invite-code"
      >
        {formatInviteCode(club.inviteCode)}
      </Text>
      <Text variant="bodyMedium" style={styles.centred}>
        {t("club.inviteHelp")}
      </Text>
      <Button
        mode="outlined"
        disabled={busy}
        onPress={() => setAsking(true)}
        testID="club-renew"
      >
        {t("club.renew.action")}
      </Button>
      {asking && (
        <ConfirmDialog
          title={t("club.renew.title")}
          message={t("club.renew.message")}
          action={t("club.renew.action")}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            onChange((backend) => backend.renewInvite(club.id));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ centred: { textAlign: "center" } });
