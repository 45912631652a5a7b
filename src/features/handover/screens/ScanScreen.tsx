import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import { isInProgress } from "../../../models/Game";
import { CodeScanner } from "../../../ui/CodeScanner";
import { GameRow } from "../../../ui/GameRow";
import { Page } from "../../../ui/Page";
import { useColors } from "../../../ui/theme";
import { SideQuestion } from "../components/SideQuestion";
import { useScan } from "../hooks/useScan";

export function ScanScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const { scan, read, receive, reset } = useScan();
  const asking = scan.outcome === "needsSide";
  const refused = scan.outcome === "refused";

  return (
    <Page testID="scan-screen">
      <Text
        variant="bodyLarge"
        aria-live="polite"
        style={refused && { color: colors.error }}
        testID="scan-message"
      >
        {refused
          ? t(`handover.problem.${scan.problem}`, { club: t("title.Club") })
          : t(`handover.outcome.${scan.outcome}`)}
      </Text>
      {"game" in scan && !asking && !isInProgress(scan.game) && (
        <GameRow game={scan.game} />
      )}
      <CodeScanner
        onCode={read}
        active={scan.outcome !== "saving" && !asking}
      />
      {asking && (
        <SideQuestion
          game={scan.game}
          onChoose={(side) => receive(scan.game, side)}
          onCancel={reset}
        />
      )}
    </Page>
  );
}
