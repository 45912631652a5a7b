import { memo } from "react";

import { Drawing } from "../../core/platform/drawing";
import type { PieceCode } from "../../core/scoresheet/placement";
import drawings from "../../generated/pieces.json";

export const Piece = memo(
  ({ code, size }: { code: PieceCode; size: number }) => (
    <Drawing svg={drawings[code]} size={size} />
  ),
);
