import type { FoodEntry } from '@/types/records';

export function FoodEntryRow(_props: { entry: FoodEntry }): null {
  return null;
}
