import { ApiError, NetworkError } from '@/lib/api/errors';
import { findErrorCodeText, getText } from './getText';

/** Describes a failure in the user's words. */
export function getErrorText(error: unknown): string {
  if (error instanceof NetworkError) return getText('common.errors.offline');
  if (error instanceof ApiError)
    return findErrorCodeText(error.errorCode) ?? getText('common.errors.server');
  return getText('common.errors.device');
}
