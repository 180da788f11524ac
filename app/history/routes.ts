import type { HistoryParamList } from '@/types/navigation/history';
import type { RouteTable } from '@/types/navigation/root';
import { MODAL_OPTIONS } from '../navigation/screenOptions';
import { SessionDetailScreen } from './SessionDetailScreen';
import { SessionFormScreen } from './SessionFormScreen';
import { TrendsScreen } from './TrendsScreen';

export const HISTORY_ROUTES: RouteTable<HistoryParamList> = {
  SessionDetail: { component: SessionDetailScreen },
  SessionForm: { component: SessionFormScreen, options: MODAL_OPTIONS },
  Trends: { component: TrendsScreen },
};
