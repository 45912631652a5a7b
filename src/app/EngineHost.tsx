import { useAtomValue } from "jotai";

import { engineViewAtom } from "../atoms/engineAtoms";

export const EngineHost = () => useAtomValue(engineViewAtom);
