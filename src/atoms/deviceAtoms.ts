import { atomWithLazy } from "jotai/utils";

import { connectDevice } from "../core/platform/connectDevice";

export const deviceAtom = atomWithLazy(connectDevice);
