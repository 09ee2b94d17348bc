// Runs a command: prints its faults, or the error that stopped it, and sets the exit code.

const MAX_SHOWN = 30;

type Faults = string[] | void;

export async function runCommand(command: () => Faults | Promise<Faults>): Promise<void> {
  const stopped = (error: Error): string[] => [error.message];
  const faults = (await Promise.resolve().then(command).catch(stopped)) ?? [];
  faults.slice(0, MAX_SHOWN).forEach((fault) => console.error(fault));
  if (faults.length > MAX_SHOWN) {
    console.error(`And ${faults.length - MAX_SHOWN} more.`);
  }
  process.exitCode = faults.length > 0 ? 1 : 0;
}
