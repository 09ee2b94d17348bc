// Stands in for expo-file-system's native module, and refuses what it refuses.

import type { Globals } from './engine';

/** The texts in the document directory, by name. It outlives a launch. */
export type Disk = Map<string, string>;

type Relocation = { overwrite?: boolean };

const DOCUMENTS = 'file:///documents/';

class Path {
  constructor(public uri: string) {}

  validatePath(): void {}
}

const nameOf = ({ uri }: Path): string => uri.replace(DOCUMENTS, '');

export function createFileModule(disk: Disk): Globals {
  class File extends Path {
    get exists(): boolean {
      return disk.has(nameOf(this));
    }

    textSync(): string {
      const text = disk.get(nameOf(this));
      if (text === undefined) {
        throw new Error(`${this.uri} does not exist.`);
      }
      return text;
    }

    write(text: string): void {
      disk.set(nameOf(this), text);
    }

    delete(): void {
      if (!disk.delete(nameOf(this))) {
        throw new Error(`${this.uri} does not exist.`);
      }
    }

    copySync(target: File, { overwrite }: Relocation = {}): void {
      if (target.exists && !overwrite) {
        throw new Error(`${target.uri} already exists.`);
      }
      target.write(this.textSync());
    }

    moveSync(target: File, options?: Relocation): void {
      this.copySync(target, options);
      this.delete();
      this.uri = target.uri;
    }
  }

  return {
    documentDirectory: DOCUMENTS,
    FileSystemFile: File,
    FileSystemDirectory: Path,
    FileSystemDownloadTask: class {},
    FileSystemUploadTask: class {},
  };
}
