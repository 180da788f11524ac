import type { TransferParamList } from '@/types/navigation/transfer';
import type { RouteTable } from '@/types/navigation/root';

export const TRANSFER_ROUTES: RouteTable<TransferParamList> = {};
