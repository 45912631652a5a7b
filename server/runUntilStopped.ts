import { faultOf } from "./faults";
import type { Running } from "./startServer";

/** Prints the address, or why there is none, and closes cleanly on Ctrl-C or SIGTERM. */
export async function runUntilStopped(
  name: string,
  start: () => Promise<Running>,
) {
  try {
    const { url, close } = await start();
    for (const signal of ["SIGINT", "SIGTERM"]) {
      process.once(signal, () => close().then(() => process.exit(0)));
    }
    console.log(`${name} is running at ${url}`);
  } catch (error) {
    const { message, code } = faultOf(error);
    console.error(`${name} could not start: ${message || code}`);
    process.exit(1);
  }
}
