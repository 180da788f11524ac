import { fetchCredential } from '@/dev/account/devServer';
import { createApi, readBody } from '@/lib/api/client';
import { createTestProfile } from './records';

export function createTestEmail() {
  return `${crypto.randomUUID().slice(0, 13)}@example.com`;
}

/** Signs in on a dev server. The result has the `session`, a typed `api` and `pushRecords`. */
export async function signInTestUser(apiUrl, email = createTestEmail()) {
  let session = null;
  const api = createApi({
    apiUrl,
    network: { fetch },
    getSessionToken: () => session?.sessionToken,
  });
  session = await readBody(
    api.POST('/auth/platform', { body: await fetchCredential(apiUrl, email) }),
  );

  async function pushRecords(type, records) {
    const body = {
      records: records.map(({ id, ...data }) => ({
        type,
        id,
        updatedAt: Date.now(),
        deleted: false,
        data,
      })),
    };
    const { results } = await readBody(api.POST('/sync/push', { body }));
    const failure = results.find((result) => result.status !== 'applied');
    if (failure) throw new Error(`push failed: ${JSON.stringify(failure)}`);
  }

  return { id: session.user.id, email, session, api, pushRecords };
}

/** Creates a user who has finished first run. `status` is that of the subscription to `tier`. */
export async function createTestUser(
  apiUrl,
  { tier = 'free', status = 'active', profile = {} } = {},
) {
  const user = await signInTestUser(apiUrl);
  await user.pushRecords('profile', [createTestProfile({ ...profile, id: user.id })]);
  if (tier !== 'free')
    user.session.user = await readBody(
      user.api.PUT('/subscription', { body: { receipt: `fake/${tier}/${status}` } }),
    );
  return user;
}
