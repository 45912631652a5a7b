import type { RefCallback } from "react";

/** A phone sends nothing after a touch, so there is nothing to stop. */
export const stopGhostClicks: RefCallback<unknown> | undefined = undefined;
