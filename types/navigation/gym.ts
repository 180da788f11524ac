import type { LocalDate } from '@/lib/domain/common/dates';
import type { Occurrence } from '@/lib/domain/gym/bookings';
import type { Member, Note } from '../gym';
import type { Session } from '../records';

export type GymParamList = {
  JoinGym: { code: string } | undefined;
  /** Creates a gym, or renames the user's gym. */
  GymForm: undefined;
  InviteStaff: { gymId: string };
  AssignFighters: { specialist: Member };
  UnsharedWrites: undefined;
  Schedule: undefined;
  /** Edits week `weekIndex` of `booking`, or books a session on `localDate`. */
  BookingForm: Occurrence | { localDate?: LocalDate };
  PersonalBookingForm: { bookingId: string } | { localDate?: LocalDate };
  Inbox: undefined;
  Thread: { threadId: string };
  FighterDetail: { fighterId: string };
  FighterSession: { fighterId: string; session: Session };
  FormerFighter: { fighterId: string };
  NoteForm: { fighterId: string; note?: Note };
};

export type GymTabParamList = {
  Squad: undefined;
  Bookings: undefined;
  Messages: undefined;
  Gym: undefined;
};
