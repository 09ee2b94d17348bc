// Works through a long list on all cores, and shows how far it is.

import { availableParallelism } from 'node:os';

import pLimit from 'p-limit';

export type OnProgress = (done: number, total: number) => void;

const LOG_EVERY = 250;

export function mapInParallel<Item, Result>(
  items: Item[],
  onProgress: OnProgress,
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const limit = pLimit(availableParallelism());
  let done = 0;
  return Promise.all(
    items.map((item) =>
      limit(async () => {
        const result = await work(item).catch((error: unknown) => {
          limit.clearQueue();
          throw error;
        });
        done += 1;
        onProgress(done, items.length);
        return result;
      }),
    ),
  );
}

export function showProgress(done: number, total: number): void {
  const line = `${done} of ${total}`;
  if (process.stdout.isTTY) {
    process.stdout.write(`\r${line}${done === total ? '\n' : ''}`);
  } else if (done % LOG_EVERY === 0 || done === total) {
    console.log(line);
  }
}
