import { atomWithLazy } from "jotai/utils";

import { createSpeaker } from "../core/platform/speech";

export const speakerAtom = atomWithLazy(createSpeaker);
