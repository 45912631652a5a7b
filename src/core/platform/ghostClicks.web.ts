/** A browser follows a touch with a click on whatever is there by then, such as a dialog that the touch opened. */
export function stopGhostClicks(view: HTMLElement | null) {
  // Never removed: the view may well be gone from the page before its touch ends.
  view?.addEventListener("touchend", cancel);
}

function cancel(event: Event) {
  if (event.cancelable) event.preventDefault();
}
