import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { readLocalValue } from '@/lib/db/localValues';
import { findRecord } from '@/lib/db/recordTables';
import { profiles } from '@/lib/db/schema/profile';
import { localValues } from '@/lib/db/schema/sync';
import { LAST_SYNCED_AT } from '@/lib/db/syncQueue';
import type { Profile } from '@/types/records';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useUserRuntime } from '../runtime/useRuntime';

export const ProfileContext = createContext<Profile | null>(null);

/** Available on every screen after first run. */
export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) throw new Error('useProfile requires a ProfileContext provider');
  return profile;
}

export function useStoredProfile(): UseQueryResult<{
  profile: Profile | null;
  hasSynced: boolean;
}> {
  const { userId } = useUserRuntime();
  return useDatabaseQuery({
    queryKey: ['profile'],
    tables: [profiles, localValues],
    read: async (db) => ({
      profile: await findRecord(db, 'profile', userId),
      hasSynced: (await readLocalValue(db, LAST_SYNCED_AT)) !== null,
    }),
  });
}
