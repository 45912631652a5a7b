import { readFileSync } from "node:fs";
import { join } from "node:path";

const SPRITE = "../../node_modules/cm-chessboard/assets/pieces/standard.svg";

/** Cuts Cburnett's sprite (CC BY-SA 3.0) into one SVG for each FEN letter. */
export function generate(): Record<string, string> {
  const sprite = readFileSync(join(__dirname, SPRITE), "utf8");
  const groups = sprite.replace("</svg>", "").split(/(?=<g id="[wb][kqrbnp]")/);
  return Object.fromEntries(
    groups.slice(1).map((group) => {
      const [colour, role = ""] = group.slice('<g id="'.length);
      const shapes = group.replace(/\sid="[^"]*"/g, "").replace(/\s+/g, " ");
      return [
        colour === "w" ? role.toUpperCase() : role,
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40">${shapes.replace(/> /g, ">")}</svg>`,
      ];
    }),
  );
}
