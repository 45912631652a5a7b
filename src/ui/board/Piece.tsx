import { memo } from "react";
import { type JsxAST, parse, SvgAst } from "react-native-svg";

import type { PieceCode } from "../../core/scoresheet/placement";
import drawings from "../../generated/pieces.json";

const parsed: Partial<Record<PieceCode, JsxAST | null>> = {};

export const Piece = memo(
  ({ code, size }: { code: PieceCode; size: number }) => (
    <SvgAst
      ast={(parsed[code] ??= parse(drawings[code]))}
      override={{ width: size, height: size }}
    />
  ),
);
