import type { components } from './api.generated';

export type ApiSchemas = components['schemas'];

interface DataByRecordType {
  profile: ApiSchemas['ProfileData'];
  session: ApiSchemas['SessionData'];
  heart_rate_series: ApiSchemas['HeartRateSeriesData'];
  template: ApiSchemas['TemplateData'];
  route: ApiSchemas['RouteData'];
  interval_plan: ApiSchemas['IntervalPlanData'];
  food_entry: ApiSchemas['FoodEntryData'];
  custom_food: ApiSchemas['CustomFoodData'];
  batch_recipe: ApiSchemas['BatchRecipeData'];
  water_entry: ApiSchemas['WaterEntryData'];
  nutrition_target: ApiSchemas['NutritionTargetData'];
  weigh_in: ApiSchemas['WeighInData'];
  camp: ApiSchemas['CampData'];
  readiness: ApiSchemas['ReadinessData'];
  personal_booking: ApiSchemas['PersonalBookingData'];
}

export type RecordType = keyof DataByRecordType;

/** A stored record. Every field is present; an optional field is null when it has no value. */
export type RecordOf<T extends RecordType> = { id: string } & Required<DataByRecordType[T]>;

/** A write of one record. A null `record` deletes it. */
export type RecordChange<T extends RecordType = RecordType> = {
  [Type in T]: { type: Type; id: string; record: RecordOf<Type> | null };
}[T];

export type Profile = RecordOf<'profile'>;
export type Session = RecordOf<'session'>;
export type SessionType = Session['type'];
export type Round = Session['rounds'][number];
export type HeartRateSeries = RecordOf<'heart_rate_series'>;
export type Template = RecordOf<'template'>;
export type Route = RecordOf<'route'>;
export type IntervalPlan = RecordOf<'interval_plan'>;
export type FoodEntry = RecordOf<'food_entry'>;
export type CustomFood = RecordOf<'custom_food'>;
export type BatchRecipe = RecordOf<'batch_recipe'>;
export type WaterEntry = RecordOf<'water_entry'>;
export type NutritionTarget = RecordOf<'nutrition_target'>;
export type WeighIn = RecordOf<'weigh_in'>;
export type Camp = RecordOf<'camp'>;
export type Readiness = RecordOf<'readiness'>;
export type PersonalBooking = RecordOf<'personal_booking'>;
export type WeightUnit = Profile['weightUnit'];
export type DistanceUnit = Profile['distanceUnit'];
