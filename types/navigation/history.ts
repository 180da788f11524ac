import type { Session } from '../records';

export type HistoryParamList = {
  SessionDetail: { sessionId: string };
  Trends: undefined;
  /** Edits `sessionId`, or logs a new session that starts from `draft`. */
  SessionForm: { sessionId: string } | { draft: Partial<Session> };
};
