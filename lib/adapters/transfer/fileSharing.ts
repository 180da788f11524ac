import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { FileFormat, FileSharing } from '@/types/services/transfer';

const SHARING_OPTIONS: Record<FileFormat, SharingOptions> = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  gpx: { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
};

export function createFileSharing(): FileSharing {
  return {
    createFile(baseName, format) {
      // On Android the receiving app can still be reading after shareAsync resolves,
      // so a shared file is deleted only by the next export.
      const directory = new Directory(Paths.cache, 'exports');
      if (directory.exists) directory.delete();
      directory.create();
      const file = new File(directory, `${baseName}.${format}`);
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      return {
        appendBytes: (bytes) => handle.writeBytes(bytes),
        async share() {
          handle.close();
          await shareAsync(file.uri, SHARING_OPTIONS[format]);
        },
        discard() {
          handle.close();
          if (file.exists) file.delete();
        },
      };
    },
  };
}
