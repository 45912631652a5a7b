import { useFocusEffect } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useCallback, useState } from "react";

import { libraryAtom } from "../../../atoms/libraryAtoms";
import type { Backend } from "../../../core/api/backend";
import { dropClubCopies } from "../../../core/library/clubCopies";
import type { Membership } from "../../../models/Club";
import { useClubCall } from "./useClubCall";

/** Sends a change, and then reads the club again. */
export type ChangeClub = (
  change: (backend: Backend) => Promise<unknown>,
) => void;

/** The user's club, read whenever the screen comes into view. */
export function useMyClub() {
  const library = useAtomValue(libraryAtom);
  const { run, busy, problem, retry } = useClubCall();
  const [membership, setMembership] = useState<Membership | null>();

  const read = useCallback(
    async (backend: Backend) => {
      const mine = await backend.myClub();
      setMembership(mine);
      const club = mine && { id: mine.club.id, members: mine.members };
      await dropClubCopies(library, club ?? undefined);
    },
    [library],
  );
  const refresh = useCallback(() => void run(read), [run, read]);
  useFocusEffect(refresh);

  const change: ChangeClub = (send) => {
    // If only the reading fails, a retry must not send the change twice.
    let sent = false;
    void run(async (backend) => {
      if (!sent) await send(backend);
      sent = true;
      await read(backend);
    });
  };

  return { membership, busy, problem, retry, refresh, change };
}
