import type { GymParamList } from '@/types/navigation/gym';
import type { RouteTable } from '@/types/navigation/root';
import { MODAL_OPTIONS } from '../navigation/screenOptions';
import { BookingFormScreen } from './bookings/BookingFormScreen';
import { PersonalBookingFormScreen } from './bookings/PersonalBookingFormScreen';
import { ScheduleScreen } from './bookings/ScheduleScreen';
import { AssignFightersScreen } from './membership/AssignFightersScreen';
import { GymFormScreen } from './membership/GymFormScreen';
import { InviteStaffScreen } from './membership/InviteStaffScreen';
import { JoinGymScreen } from './membership/JoinGymScreen';
import { UnsharedWritesScreen } from './membership/UnsharedWritesScreen';
import { InboxScreen } from './messages/InboxScreen';
import { ThreadScreen } from './messages/ThreadScreen';
import { FighterDetailScreen } from './squad/FighterDetailScreen';
import { FighterSessionScreen } from './squad/FighterSessionScreen';
import { FormerFighterScreen } from './squad/FormerFighterScreen';
import { NoteFormScreen } from './squad/NoteFormScreen';

export const GYM_ROUTES: RouteTable<GymParamList> = {
  JoinGym: { component: JoinGymScreen, options: MODAL_OPTIONS },
  GymForm: { component: GymFormScreen, options: MODAL_OPTIONS },
  InviteStaff: { component: InviteStaffScreen, options: MODAL_OPTIONS },
  AssignFighters: { component: AssignFightersScreen, options: MODAL_OPTIONS },
  UnsharedWrites: { component: UnsharedWritesScreen },
  Schedule: { component: ScheduleScreen },
  BookingForm: { component: BookingFormScreen, options: MODAL_OPTIONS },
  PersonalBookingForm: { component: PersonalBookingFormScreen, options: MODAL_OPTIONS },
  Inbox: { component: InboxScreen },
  Thread: { component: ThreadScreen },
  FighterDetail: { component: FighterDetailScreen },
  FighterSession: { component: FighterSessionScreen },
  FormerFighter: { component: FormerFighterScreen },
  NoteForm: { component: NoteFormScreen, options: MODAL_OPTIONS },
};
