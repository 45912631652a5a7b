import { LoadedGame } from "../../../ui/Loaded";
import type { ScreenProps } from "../../../ui/routes";
import { GameReplay } from "../components/GameReplay";
import { UnrecordedGame } from "../components/UnrecordedGame";

export function ReviewScreen({ route }: ScreenProps<"Review">) {
  const { gameId } = route.params;
  return (
    <LoadedGame id={gameId}>
      {(game) =>
        game.moves.length > 0 ? (
          <GameReplay key={game.id} game={game} />
        ) : (
          <UnrecordedGame game={game} />
        )
      }
    </LoadedGame>
  );
}
