import { hash } from "node:crypto";
import { once } from "node:events";
import { realpath, rm } from "node:fs/promises";
import { connect, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

/**
 * Keeps a second server out of a folder, where it would corrupt the database. The lock is a local
 * socket, which stops answering however its owner ends; a process id in a file could outlive it.
 */
export async function lockFolder(folder: string): Promise<() => void> {
  const name = hash("sha256", await realpath(folder)).slice(0, 16);
  const path = join(tmpdir(), `chess-clock-${name}.lock`);
  const probe = connect(path);
  const taken = await once(probe, "connect").then(
    () => true,
    () => false,
  );
  probe.destroy();
  if (taken) throw new Error(`Another server is using ${folder}.`);

  await rm(path, { force: true });
  const lock = createServer((visitor) => visitor.destroy()).unref();
  await once(lock.listen(path), "listening");
  return () => void lock.close();
}
