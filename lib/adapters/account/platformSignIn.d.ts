import type { PlatformSignIn } from '@/types/services/account';

/** Apple on iOS and Google on Android. */
export function createPlatformSignIn(): PlatformSignIn;
