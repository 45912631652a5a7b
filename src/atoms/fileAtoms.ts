import { atomWithLazy } from "jotai/utils";

import { createFileSheet } from "../core/platform/fileSheet";

export const fileSheetAtom = atomWithLazy(createFileSheet);
