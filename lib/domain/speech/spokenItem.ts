import type { Booking } from '@/types/gym';
import type { FoodEntry, PersonalBooking, Session, WaterEntry, WeighIn } from '@/types/records';
import type { Food } from '../nutrition/food';

/** A value that was not said and was filled with a default. */
export type Assumption = 'type' | 'time' | 'duration' | 'roundLength' | 'rest' | 'amount' | 'unit';

/** An unsaved record in the review of a spoken day. */
export type SpokenItem = { assumptions: Assumption[] } & (
  | { type: 'session'; record: Session }
  | { type: 'food_entry'; record: FoodEntry; food: Food }
  | { type: 'water_entry'; record: WaterEntry }
  | { type: 'weigh_in'; record: WeighIn }
  | { type: 'personal_booking'; record: PersonalBooking }
  | { type: 'booking'; record: Booking }
);

export type SpokenItemOf<Type extends SpokenItem['type']> = Extract<SpokenItem, { type: Type }>;

export function listAssumptions(flags: Partial<Record<Assumption, boolean>>): Assumption[] {
  return (Object.keys(flags) as Assumption[]).filter((assumption) => flags[assumption]);
}

export function getItemInstant({ record }: SpokenItem): string {
  if ('startAt' in record) return record.startAt;
  return 'measuredAt' in record ? record.measuredAt : record.consumedAt;
}

export function lacksFighters(item: SpokenItem): boolean {
  return item.type === 'booking' && item.record.fighterIds.length === 0;
}
