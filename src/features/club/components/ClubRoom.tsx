import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "react-native-paper";

import type { Membership } from "../../../models/Club";
import { Button } from "../../../ui/Button";
import { Segments } from "../../../ui/Segments";
import type { ChangeClub } from "../hooks/useMyClub";
import { Invite } from "./Invite";
import { Members } from "./Members";
import { SharedGames } from "./SharedGames";
import { ShareGame } from "./ShareGame";

const TABS = {
  coach: ["games", "members", "invite"],
  member: ["games", "members"],
} as const;
type Tab = (typeof TABS.coach)[number];

interface Props {
  membership: Membership;
  busy: boolean;
  onRefresh(): void;
  onChange: ChangeClub;
}

export function ClubRoom({ membership, busy, onRefresh, onChange }: Props) {
  const { t } = useTranslation();
  const { club, role, members } = membership;
  const [tab, setTab] = useState<Tab>(members.length > 1 ? "games" : "invite");
  const [playerId, setPlayerId] = useState<string>();
  const [reading, setReading] = useState(0);
  const [sharing, setSharing] = useState(false);

  const player = members.find(({ userId }) => userId === playerId);
  function show(next: Tab, userId?: string) {
    setTab(next);
    setPlayerId(userId);
    onRefresh();
  }
  function refresh() {
    setReading(reading + 1);
    onRefresh();
  }

  return (
    <>
      <View style={styles.heading}>
        <Text
          variant="titleLarge"
          role="heading"
          style={styles.name}
          testID="club-title"
        >
          {club.name}
        </Text>
        <IconButton
          icon="refresh"
          size={28}
          loading={busy}
          accessibilityLabel={t("club.refresh")}
          onPress={refresh}
          style={styles.refresh}
          testID="club-refresh"
        />
      </View>
      <Segments<Tab>
        value={tab}
        options={TABS[role].map((value) => ({
          value,
          label: t(`club.tab.${value}`),
          testID: `club-tab-${value}`,
        }))}
        onChange={show}
      />
      {tab === "games" && role === "member" && (
        <Button
          mode="contained"
          icon="share-variant-outline"
          onPress={() => setSharing(true)}
          testID="club-share"
        >
          {t("club.share")}
        </Button>
      )}
      {tab === "games" && (
        <SharedGames
          key={`${player?.userId} ${reading}`}
          {...{ membership, player }}
        />
      )}
      {tab === "members" && (
        <Members
          {...{ membership, busy, onChange }}
          onShowGames={(userId) => show("games", userId)}
        />
      )}
      {tab === "invite" && <Invite {...{ club, busy, onChange }} />}
      {sharing && (
        <ShareGame
          clubId={club.id}
          onClose={() => {
            setSharing(false);
            refresh();
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center" },
  name: { flex: 1 },
  refresh: { margin: 0 },
});
