import type { Outcome } from "../../../core/storage/statisticsReads";
import { useColors } from "../../../ui/theme";

export function useOutcomeColors(): Record<Outcome, string> {
  const { success, outline, error } = useColors();
  return { win: success, draw: outline, loss: error };
}
