import type { UseQueryResult } from '@tanstack/react-query';
import { getText } from '@/i18n/getText';
import {
  getTrainingTotals,
  listMonthSessions,
  listRecentSessions,
  type TrainingTotals,
} from '@/lib/db/history/sessions';
import type { DateRange } from '@/lib/db/history/timeline';
import { sessions } from '@/lib/db/schema/sessions';
import type { LocalDate } from '@/lib/domain/common/dates';
import { repeatSession } from '@/lib/domain/session/session';
import type { Session } from '@/types/records';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useQuickSave } from '../data/useRecords';
import { useServices } from '../runtime/useRuntime';
import { type Action, useAction } from '../ui/useAction';

export function useSessionCount(): UseQueryResult<number> {
  return useDatabaseQuery({
    queryKey: ['sessionCount'],
    tables: [sessions],
    read: async (db) => db.$count(sessions),
  });
}

export function useRecentSessions(): UseQueryResult<Session[]> {
  return useDatabaseQuery({
    queryKey: ['recentSessions'],
    tables: [sessions],
    read: listRecentSessions,
  });
}

export function useTrainingTotals(range: DateRange): UseQueryResult<TrainingTotals> {
  return useDatabaseQuery({
    queryKey: ['trainingTotals', range],
    tables: [sessions],
    read: (db) => getTrainingTotals(db, range),
  });
}

export function useMonthSessions(
  localDate: LocalDate,
): UseQueryResult<Pick<Session, 'localDate' | 'type'>[]> {
  const month = localDate.slice(0, 7);
  return useDatabaseQuery({
    queryKey: ['monthSessions', month],
    tables: [sessions],
    read: (db) => listMonthSessions(db, month),
  });
}

export function useRepeatSession(): Action<[Session]> {
  const { clock, createId } = useServices();
  const saveRecord = useQuickSave();
  return useAction((original: Session) =>
    saveRecord(
      'session',
      repeatSession(original, createId(), clock.now()),
      getText('history.log.saved', { type: getText(`common.sessionTypes.${original.type}`) }),
    ),
  );
}
