import { useAtomValue } from "jotai";
import { useCallback, useEffect, useState } from "react";

import { libraryAtom, libraryVersionAtom } from "../atoms/libraryAtoms";
import type { Library } from "../core/library/library";

export interface Query<Data> {
  /** Undefined until the first answer; the last answer stays while the next is read. */
  data: Data | undefined;
  failed: boolean;
  retry(): void;
}

/** Runs `read`, which must be a stable function, and again after each change to the library. */
export function useLibraryQuery<Data>(
  read: (library: Library) => Promise<Data>,
): Query<Data> {
  const library = useAtomValue(libraryAtom);
  const version = useAtomValue(libraryVersionAtom);
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<{ data?: Data; failed: boolean }>({
    failed: false,
  });

  useEffect(() => {
    let current = true;
    read(library).then(
      (data) => current && setState({ data, failed: false }),
      () => current && setState({ failed: true }),
    );
    return () => {
      current = false;
    };
  }, [read, library, version, attempt]);

  const retry = useCallback(() => setAttempt((count) => count + 1), []);
  return { data: state.data, failed: state.failed, retry };
}

/** The data is null once the game has been deleted. */
export const useStoredGame = (id: string) =>
  useLibraryQuery(useCallback((library) => library.load(id), [id]));
