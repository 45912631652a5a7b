/** Prints each failure and a closing count, and fails the process if there is any, or nothing was checked. */
export function report(label: string, checked: number, failures: string[]) {
  for (const failure of failures) console.error(failure);
  console.log(
    `${label}: ${checked - failures.length} passed, ${failures.length} failed`,
  );
  if (failures.length > 0 || checked === 0) process.exitCode = 1;
}
