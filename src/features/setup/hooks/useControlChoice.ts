import { useCallback, useState } from "react";

import type { LastSetup } from "../../../atoms/setupAtoms";
import { formatTiming } from "../../../core/clock/format";
import {
  DEFAULT_PRESET_ID,
  PRESETS,
  UNSAVED_CONTROL_ID,
  unsavedControl,
} from "../../../core/clock/presets";
import type { TimeControl } from "../../../models/TimeControl";
import {
  type ControlForm,
  formOf,
  parseControlForm,
} from "../logic/controlForm";

/** Which control is chosen in set-up: a preset, a saved one, or whatever the custom form holds. */
export function useControlChoice(
  last: LastSetup,
  saved: readonly TimeControl[],
) {
  const [selectedId, setSelectedId] = useState(() =>
    last.controlId === UNSAVED_CONTROL_ID ||
    [...PRESETS, ...saved].some(({ id }) => id === last.controlId)
      ? last.controlId
      : DEFAULT_PRESET_ID,
  );
  const editing = saved.find(({ id }) => id === selectedId);
  const [form, setForm] = useState(() =>
    formOf(editing ?? last.custom ?? undefined),
  );

  const preset = PRESETS.find(({ id }) => id === selectedId);
  const parsed = parseControlForm(form);
  const timing = parsed.ok ? parsed.value : null;
  // Changes to a saved control that are not saved are played under no name.
  const unchanged =
    editing && timing && formatTiming(editing) === formatTiming(timing);

  return {
    selectedId,
    isCustom: !preset,
    /** Null while the custom form has a problem. */
    control: preset ?? (unchanged ? editing : timing && unsavedControl(timing)),
    editing,
    form,
    timing,
    problems: parsed.ok ? {} : parsed.problem,
    changeForm: (change: Partial<ControlForm>) =>
      setForm((current) => ({ ...current, ...change })),
    select: useCallback(
      (id: string) => {
        setSelectedId(id);
        const control = saved.find((candidate) => candidate.id === id);
        if (control) setForm(formOf(control));
      },
      [saved],
    ),
    /** For a control that the form itself has just been saved as. */
    adopt: (id: string | null) => setSelectedId(id ?? UNSAVED_CONTROL_ID),
  };
}
