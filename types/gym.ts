import type {
  ApiSchemas,
  Camp,
  FoodEntry,
  NutritionTarget,
  Readiness,
  Session,
  WaterEntry,
  WeighIn,
} from './records';

/** Set while a write is on this device only. */
export interface Unsent {
  syncState?: 'pending' | 'rejected';
}

export type Gym = ApiSchemas['Gym'];
export type Member = ApiSchemas['Member'];
export type Invitation = ApiSchemas['Invitation'];
export type Thread = ApiSchemas['Thread'];
export type Booking = ApiSchemas['Booking'] & Unsent;
export type Note = ApiSchemas['Note'] & Unsent;
export type Message = ApiSchemas['Message'] & Unsent;
export type GymOverview = ApiSchemas['GymOverview'];
export type CurrentGym = NonNullable<GymOverview['current']>;
export type SquadFighter = Omit<ApiSchemas['SquadFighter'], 'camps'> & { camps: Camp[] };

/** Messages are newest first. */
export interface MessagePage {
  messages: Message[];
  hasMore: boolean;
}

/** A fighter's recent records. Each list is newest first. */
export interface FighterRecords {
  sessions: Session[];
  hasMoreSessions: boolean;
  weighIns: WeighIn[];
  camps: Camp[];
  readinessDays: Readiness[];
  /** Null for a specialist other than a nutritionist. */
  nutrition: {
    foodEntries: FoodEntry[];
    waterEntries: WaterEntry[];
    targets: NutritionTarget[];
  } | null;
}

export interface GymWritePayloads {
  booking: Booking;
  note: Note;
  message: Message;
  /** The id is that of the thread. */
  read_position: { id: string; seq: number };
}

export type GymWrite = {
  [Type in keyof GymWritePayloads]: { type: Type; gymId: string; payload: GymWritePayloads[Type] };
}[keyof GymWritePayloads];
