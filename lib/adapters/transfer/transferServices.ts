import type { TransferServices } from '@/types/services/transfer';

export function createTransferServices(): TransferServices {
  return {};
}
