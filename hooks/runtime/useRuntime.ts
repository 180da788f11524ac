import { createContext, useContext } from 'react';
import type { AppRuntime } from '@/lib/stores/appRuntime';
import type { UserRuntime } from '@/lib/stores/userRuntime';
import type { Services } from '@/types/services/services';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);
export const UserRuntimeContext = createContext<UserRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = useContext(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime requires an AppRuntimeContext provider');
  return runtime;
}

export function useUserRuntime(): UserRuntime {
  const runtime = useContext(UserRuntimeContext);
  if (!runtime) throw new Error('useUserRuntime requires a UserRuntimeContext provider');
  return runtime;
}

export function useServices(): Services {
  return useAppRuntime().services;
}
