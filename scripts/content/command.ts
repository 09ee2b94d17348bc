// What the content commands share: stopping on faults, with a message and no stack trace.

import { describeFaults, type Fault } from './fault';

export function stopOnFaults(faults: Fault[]): void {
  if (faults.length === 0) {
    return;
  }
  const count = faults.length === 1 ? '1 fault' : `${faults.length} faults`;
  throw new Error([...describeFaults(faults), `${count}. Nothing was written.`].join('\n'));
}

export function runCommand(command: () => void): void {
  try {
    command();
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
}
