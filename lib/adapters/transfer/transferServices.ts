import type { TransferServices } from '@/types/services/transfer';
import { createFilePicker } from './filePicker';
import { createFileSharing } from './fileSharing';

export function createTransferServices(): TransferServices {
  return { filePicker: createFilePicker(), fileSharing: createFileSharing() };
}
