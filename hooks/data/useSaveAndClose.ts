import type { RecordChange } from '@/types/records';
import { useUserRuntime } from '../runtime/useRuntime';
import { useAppNavigation } from '../ui/useAppNavigation';
import { useShowToast } from '../ui/useShowToast';

/** Returns a function that saves a form's changes in one transaction, shows `message` and goes back. */
export function useSaveAndClose(): (changes: RecordChange[], message: string) => Promise<void> {
  const { records } = useUserRuntime();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  return async (changes, message) => {
    await records.applyChanges(changes);
    showToast({ message });
    navigation.goBack();
  };
}
