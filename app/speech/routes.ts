import type { RouteTable } from '@/types/navigation/root';
import type { SpeechParamList } from '@/types/navigation/speech';
import { SpeakSessionScreen } from '../history/SessionFormScreen';
import { MODAL_OPTIONS } from '../navigation/screenOptions';
import { SpeakDayScreen } from './SpeakDayScreen';

export const SPEECH_ROUTES: RouteTable<SpeechParamList> = {
  SpeakSession: { component: SpeakSessionScreen, options: MODAL_OPTIONS },
  SpeakDay: { component: SpeakDayScreen, options: MODAL_OPTIONS },
};
