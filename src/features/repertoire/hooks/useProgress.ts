import { useAtomValue } from "jotai";
import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { libraryAtom } from "../../../atoms/libraryAtoms";
import type { Library } from "../../../core/library/library";
import {
  listProgress,
  progressWrite,
} from "../../../core/storage/lessonProgress";
import { useLibraryQuery } from "../../../hooks/useLibraryQuery";
import { useNotices } from "../../../hooks/useNotices";

const readProgress = ({ database }: Library) => listProgress(database);

export const useProgress = () => useLibraryQuery(readProgress);

/** Marks the lesson as started, and returns the action that completes it. */
export function useStudy(lessonId: number) {
  const { t } = useTranslation();
  const { warn } = useNotices();
  const library = useAtomValue(libraryAtom);

  const save = useCallback(
    (completedAt: number | null) =>
      library
        .write([progressWrite({ lessonId, completedAt })])
        .catch(() => warn(t("errors.save"))),
    [lessonId, library, t, warn],
  );
  useEffect(() => void save(null), [save]);
  return () => save(Date.now());
}
