import { deflateSync, strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { OutputFile } from '@/types/services/transfer';

// Compression runs on the JavaScript thread, so speed matters more than size.
// `mem` 3 is a 64 KB hash table, which stays in the processor's cache. The default is 2 MB.
const DEFLATE_OPTIONS = { level: 1, mem: 3 } as const;
const DEFLATE_METHOD = 8;

export interface ZipEntry {
  appendText(text: string): void;
  close(): void;
}

export interface ZipWriter {
  /** Close each entry before adding the next, or fflate buffers it. */
  addEntry(fileName: string): ZipEntry;
  addFile(fileName: string, text: string): void;
  close(): void;
}

/**
 * An entry that is pushed as one chunk. The archive keeps every entry until it ends, and a
 * ZipDeflate would keep its compression buffers with it.
 */
class SingleChunkEntry extends ZipPassThrough {
  override compression = DEFLATE_METHOD;

  protected override process(chunk: Uint8Array, isFinal: boolean): void {
    this.ondata(null, deflateSync(chunk, DEFLATE_OPTIONS), isFinal);
  }
}

/** Streams a zip archive to `file`. Every call is synchronous and throws when a write fails. */
export function createZipWriter(file: OutputFile): ZipWriter {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    file.appendBytes(bytes);
  });
  return {
    addEntry(fileName) {
      const entry = new ZipDeflate(fileName, DEFLATE_OPTIONS);
      zip.add(entry);
      return {
        appendText: (text) => entry.push(strToU8(text)),
        close: () => entry.push(new Uint8Array(), true),
      };
    },
    addFile(fileName, text) {
      const entry = new SingleChunkEntry(fileName);
      zip.add(entry);
      entry.push(strToU8(text), true);
    },
    close: () => zip.end(),
  };
}
