// Ends an audio command: prints its faults, or the error that stopped it, and sets the exit code.

const MAX_SHOWN = 30;

export async function runAndReport(command: () => Promise<string[]>): Promise<void> {
  const faults = await command().catch((error: Error) => [error.message]);
  faults.slice(0, MAX_SHOWN).forEach((fault) => console.error(fault));
  if (faults.length > MAX_SHOWN) {
    console.error(`And ${faults.length - MAX_SHOWN} more.`);
  }
  process.exitCode = faults.length > 0 ? 1 : 0;
}
