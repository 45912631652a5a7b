/** The browser's file chooser. Null when it is closed without a choice. */
export const chooseFile = (accept = "") =>
  new Promise<File | null>((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = accept;
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
