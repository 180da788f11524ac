import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FileSharing } from '@/types/services/transfer';

export interface SharedFile {
  name: string;
  content: Blob;
}

export interface FakeFileSharing extends FileSharing {
  controls: StoreApi<{ sharedFile: SharedFile | null }>;
}

export function createFakeFileSharing(isDiskFull: () => boolean): FakeFileSharing {
  const controls = createStore<{ sharedFile: SharedFile | null }>(() => ({ sharedFile: null }));
  return {
    controls,
    createFile(baseName, format) {
      const chunks: Uint8Array<ArrayBuffer>[] = [];
      return {
        appendBytes(bytes) {
          if (isDiskFull()) throw new Error('simulated ENOSPC');
          chunks.push(bytes.slice());
        },
        share: async () =>
          controls.setState({
            sharedFile: { name: `${baseName}.${format}`, content: new Blob(chunks) },
          }),
        discard: () => void chunks.splice(0),
      };
    },
  };
}
