import { createStore, type StoreApi } from 'zustand/vanilla';
import { readLocalValue, writeLocalValue } from '@/lib/db/localValues';
import { SOUND_SETTINGS, type SoundSettings } from '@/lib/db/timer/timerValues';
import { logError } from '@/lib/logError';
import type { Cue } from '@/types/services/timer';
import type { UserContext } from '../userContext';

export interface SoundStatus {
  settings: SoundSettings;
  updateSettings(fields: Partial<SoundSettings>): Promise<void>;
  /** Plays `cue` unless the settings mute it. */
  playCue(cue: Cue): void;
}

export async function createSoundStore({
  database,
  services: { cuePlayer, haptics },
}: UserContext): Promise<StoreApi<SoundStatus>> {
  const storedSettings = await database.read((db) => readLocalValue(db, SOUND_SETTINGS));
  await cuePlayer.setDucking(storedSettings.isDucking);
  return createStore<SoundStatus>((set, get) => ({
    settings: storedSettings,
    async updateSettings(fields) {
      const settings = { ...get().settings, ...fields };
      set({ settings });
      await cuePlayer.setDucking(settings.isDucking);
      await database.write((db) => writeLocalValue(db, SOUND_SETTINGS, settings));
    },
    playCue(cue) {
      const { areBellsOn, isWarningOn } = get().settings;
      haptics.playHaptic('impact');
      if (cue === 'warning' ? isWarningOn : areBellsOn) cuePlayer.playCue(cue).catch(logError);
    },
  }));
}
