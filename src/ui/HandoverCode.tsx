import type { Game } from "../models/Game";

export const HandoverCode = (_: { game: Game; testID: string }) => null;
