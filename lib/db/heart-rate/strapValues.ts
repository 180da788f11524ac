import type { Strap } from '@/types/services/timer';
import type { LocalKey } from '../localValues';

export const PAIRED_STRAP: LocalKey<Strap | null> = { name: 'pairedStrap', defaultValue: null };

export const IS_AUTO_TIMING_ON: LocalKey<boolean> = { name: 'isAutoTimingOn', defaultValue: true };
