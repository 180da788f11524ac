import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getErrorText } from '@/i18n/getErrorText';
import { type LocalKey, readLocalValue, writeLocalValue } from '@/lib/db/localValues';
import { useUserRuntime } from '../runtime/useRuntime';
import { useShowToast } from '../ui/useShowToast';

/** A device setting that only this hook writes. The value is undefined while it loads, and updates before it is stored. */
export function useLocalValue<T>(key: LocalKey<T>): [T | undefined, (value: T) => void] {
  const { database } = useUserRuntime();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const queryKey = ['localValue', key.name];
  const { data, isError } = useQuery({
    queryKey,
    queryFn: () => database.read((db) => readLocalValue(db, key)),
  });

  function saveValue(value: T): void {
    queryClient.setQueryData(queryKey, value);
    database
      .write((db) => writeLocalValue(db, key, value))
      .catch((error: unknown) => showToast({ message: getErrorText(error), isError: true }));
  }

  return [isError ? key.defaultValue : data, saveValue];
}
