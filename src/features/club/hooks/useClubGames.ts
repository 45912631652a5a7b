import { useCallback, useEffect, useState } from "react";

import type { GamesPage } from "../../../models/Club";
import { useClubCall } from "./useClubCall";

/** The shared games, a page at a time; with `userId`, one member's. */
export function useClubGames(clubId: string, userId?: string) {
  const { run, busy, problem, retry } = useClubCall();
  const [list, setList] = useState<GamesPage>();

  const read = useCallback(
    (before?: GamesPage) =>
      run(async (backend) => {
        const cursor = before?.next ?? undefined;
        const page = await backend.listGames(clubId, { userId, cursor });
        setList({ ...page, games: [...(before?.games ?? []), ...page.games] });
      }),
    [run, clubId, userId],
  );
  useEffect(() => void read(), [read]);

  return { list, busy, problem, retry, readMore: () => void read(list) };
}
