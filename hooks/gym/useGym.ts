import { useEffect } from 'react';
import { useStore } from 'zustand';
import { getText } from '@/i18n/getText';
import type { Api } from '@/lib/api/client';
import { getGymRole } from '@/lib/domain/gym/members';
import type { GymStatus } from '@/lib/stores/gym/gymStore';
import type { CurrentGym, Member } from '@/types/gym';
import { useProfile } from '../account/useProfile';
import { useServices, useUserRuntime } from '../runtime/useRuntime';
import { useAppNavigation } from '../ui/useAppNavigation';

export function useGym<T>(select: (status: GymStatus) => T): T {
  return useStore(useUserRuntime().gymStore, select);
}

/** Returns null when the user is in no gym, or it is not cached. */
export function useCurrentGym(): CurrentGym | null {
  return useGym((status) => status.overview?.current ?? null);
}

export function useGymName(): string {
  return useCurrentGym()?.gym.name ?? getText('gym.coaching');
}

export function useGymRole(): Member['role'] {
  const { role } = useProfile();
  return useGym((status) => getGymRole(status.overview?.current ?? null, role));
}

/** Returns a function for changes that need a connection. It sends one, then refreshes the cached gym. */
export function useGymRequest(): (sendRequest: (api: Api) => Promise<unknown>) => Promise<void> {
  const { api, refreshGym } = useUserRuntime();
  return async (sendRequest) => {
    await sendRequest(api);
    await refreshGym();
  };
}

export function useRemoveMember(): (member: Member) => Promise<void> {
  const sendGymRequest = useGymRequest();
  return ({ gymId, userId }) =>
    sendGymRequest((api) =>
      api.DELETE('/gyms/{gymId}/members/{userId}', { params: { path: { gymId, userId } } }),
    );
}

/** Opens the join screen with the code of an invitation link. */
export function useInvitationLinks(): void {
  const { appHost } = useServices();
  const navigation = useAppNavigation();
  useEffect(
    () =>
      appHost.subscribeToLinks((url) => {
        const code = new URL(url).searchParams.get('invitationCode');
        if (code) navigation.navigate('JoinGym', { code });
      }),
    [appHost, navigation],
  );
}
