import { createApi } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/errors';
import type { Services } from '@/types/services/services';

const STORAGE_KEY = 'roundbook.tokensToRevoke';

async function readTokens({ tokenStorage }: Services): Promise<string[]> {
  return JSON.parse((await tokenStorage.getItem(STORAGE_KEY)) ?? '[]');
}

/** Stores `sessionToken` until the server has revoked it, so that signing out works offline. */
export async function queueRevocation(services: Services, sessionToken: string): Promise<void> {
  await services.tokenStorage.setItem(
    STORAGE_KEY,
    JSON.stringify([...(await readTokens(services)), sessionToken]),
  );
}

export async function sendRevocations(services: Services): Promise<void> {
  for (const sessionToken of await readTokens(services)) {
    try {
      await createApi({ ...services, getSessionToken: () => sessionToken }).DELETE('/auth/session');
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
    }
    const remainingTokens = (await readTokens(services)).filter((token) => token !== sessionToken);
    await services.tokenStorage.setItem(STORAGE_KEY, JSON.stringify(remainingTokens));
  }
}
