import type { RouteTable } from '@/types/navigation/root';
import type { TransferParamList } from '@/types/navigation/transfer';
import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';

export const TRANSFER_ROUTES: RouteTable<TransferParamList> = {
  Export: { component: ExportScreen },
  Import: { component: ImportScreen },
};
