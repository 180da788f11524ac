import type { SpeechParamList } from '@/types/navigation/speech';
import type { RouteTable } from '@/types/navigation/root';

export const SPEECH_ROUTES: RouteTable<SpeechParamList> = {};
