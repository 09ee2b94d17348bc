// Stands in for expo-file-system, in the small steps that its Swift and Kotlin sources take.

export const Paths = { document: 'file:///documents/' };

export const disk = {
  files: new Map<string, Buffer>(),
  /** Emptying a file, writing one byte, deleting and renaming are a step each. At 0, every step throws. */
  stepsLeft: Infinity,
  /** Bytes that all files together may take. */
  capacity: Infinity,
  /** For a file that exists, how many of its next reads throw. */
  failingReads: {} as Record<string, number>,
  /** What was written since the last reset, which a power cut may leave empty. */
  unsynced: new Set<Buffer>(),
};

export function resetDisk(texts: Record<string, string> = {}): void {
  disk.files = new Map(Object.entries(texts).map(([name, text]) => [name, Buffer.from(text)]));
  disk.stepsLeft = Infinity;
  disk.capacity = Infinity;
  disk.failingReads = {};
  disk.unsynced = new Set();
}

export function cutPower(): void {
  for (const [name, bytes] of disk.files) {
    disk.files.set(name, disk.unsynced.has(bytes) ? Buffer.alloc(0) : bytes);
  }
}

export function textsOnDisk(): Record<string, string> {
  return Object.fromEntries([...disk.files].map(([name, bytes]) => [name, bytes.toString()]));
}

// Made once, as the tests throw it many thousands of times.
const CUT_SHORT = new Error('The operation was cut short.');

function step(): void {
  if (disk.stepsLeft === 0) {
    throw CUT_SHORT;
  }
  disk.stepsLeft -= 1;
}

export class File {
  uri: string;

  constructor(directory: string, name: string) {
    this.uri = directory + name;
  }

  get name(): string {
    return this.uri.replace(Paths.document, '');
  }

  get exists(): boolean {
    return disk.files.has(this.name);
  }

  textSync(): string {
    const bytes = disk.files.get(this.name);
    if (!bytes || disk.failingReads[this.name]-- > 0) {
      throw new Error(`${this.name} cannot be read.`);
    }
    return bytes.toString();
  }

  /** Not atomic: the file is emptied, then filled. */
  write(text: string): void {
    step();
    disk.files.delete(this.name);
    const bytes = Buffer.from(text);
    const freeSpace = Math.max(disk.capacity - Buffer.concat([...disk.files.values()]).length, 0);
    const written = Math.min(bytes.length, disk.stepsLeft, freeSpace);
    disk.files.set(this.name, bytes.subarray(0, written));
    disk.unsynced.add(disk.files.get(this.name));
    disk.stepsLeft -= written;
    if (written < bytes.length) {
      throw CUT_SHORT;
    }
  }

  /** Deletes the target before it looks at the source, and leaves this File pointing at the target. */
  moveSync(target: File, { overwrite = false } = {}): void {
    if (target.exists) {
      if (!overwrite) {
        throw new Error(`${target.name} already exists.`);
      }
      step();
      disk.files.delete(target.name);
    }
    step();
    const bytes = disk.files.get(this.name);
    if (!bytes) {
      throw new Error(`${this.name} does not exist.`);
    }
    disk.files.delete(this.name);
    disk.files.set(target.name, bytes);
    this.uri = target.uri;
  }
}
