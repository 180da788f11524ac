import type { CoreFakes } from '../core/coreFakes';
import { createFakeFilePicker } from './filePicker.fake';
import { createFakeFileSharing, type FakeFileSharing } from './fileSharing.fake';
import type { TransferServices } from '@/types/services/transfer';

export interface TransferFakes extends TransferServices {
  fileSharing: FakeFileSharing;
}

export function createTransferFakes({ databaseFiles }: CoreFakes): TransferFakes {
  return {
    filePicker: createFakeFilePicker(),
    fileSharing: createFakeFileSharing(() => databaseFiles.controls.getState().isDiskFull),
  };
}
