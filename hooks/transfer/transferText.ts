import { formatInteger } from '@/i18n/format';
import { getErrorText } from '@/i18n/getErrorText';
import { getText, type TextKey } from '@/i18n/getText';
import { ImportError } from '@/lib/domain/transfer/importError';

export function getTransferErrorText(error: unknown): string {
  return error instanceof ImportError
    ? getText(`transfer.errors.${error.code}`, error.details)
    : getErrorText(error);
}

/** Fills `%{total}` with `count` and its thousands separators. */
export function getCountText(key: TextKey, count: number): string {
  return getText(key, { count, total: formatInteger(count) });
}
