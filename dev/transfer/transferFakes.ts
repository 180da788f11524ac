import type { TransferServices } from '@/types/services/transfer';
import type { CoreFakes } from '../core/coreFakes';

export type TransferFakes = TransferServices;

export function createTransferFakes(_core: CoreFakes): TransferFakes {
  return {};
}
