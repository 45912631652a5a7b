import type { Phone } from "./Phone";

/** Taps a button that opens the file chooser, and picks a file on disk or these bytes. */
export async function chooseFile(
  phone: Phone,
  testId: string,
  file: string | Buffer,
) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent("filechooser"),
    phone.tap(testId),
  ]);
  await chooser.setFiles(
    typeof file === "string"
      ? file
      : { name: "picked", mimeType: "application/octet-stream", buffer: file },
  );
}
