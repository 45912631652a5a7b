import { atomWithLazy } from "jotai/utils";

import { createCodeReader } from "../core/platform/camera";

export const codeReaderAtom = atomWithLazy(createCodeReader);
