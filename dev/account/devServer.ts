import type { PlatformCredential } from '@/types/account';

export interface TestLogin {
  email: string;
  name: string;
  description: string;
}

export interface ReceivedEmail {
  to: string;
  subject: string;
  parts: { 'text/plain': string };
}

async function fetchJson<T>(url: string): Promise<T> {
  return (await fetch(url)).json();
}

export function fetchTestLogins(apiUrl: string): Promise<TestLogin[]> {
  return fetchJson(`${apiUrl}/dev/logins`);
}

/** Lists the e-mail that the SMTP sink received, newest first. An empty `recipient` matches all. */
export function fetchEmails(apiUrl: string, recipient = ''): Promise<ReceivedEmail[]> {
  return fetchJson(`${apiUrl}/dev/mail?${new URLSearchParams({ to: recipient })}`);
}

/** Has the local OIDC issuer sign an identity token for `email`. */
export async function fetchCredential(apiUrl: string, email: string): Promise<PlatformCredential> {
  const nonce = crypto.randomUUID();
  const { identityToken } = await fetchJson<{ identityToken: string }>(
    `${apiUrl}/dev/identity-token?${new URLSearchParams({ email, nonce })}`,
  );
  return { provider: 'apple', identityToken, nonce };
}

/** Follows the link in `email` to its page, and returns the app link behind that page's button. */
export async function fetchAppLink(email: ReceivedEmail): Promise<string> {
  const pageUrl = /https?:\S+/.exec(email.parts['text/plain'])?.[0];
  const page = pageUrl ? await (await fetch(pageUrl)).text() : '';
  const appLink = /href="(roundbook:[^"]+)"/.exec(page)?.[1];
  if (!appLink) throw new Error(`e-mail has no app link, subject=${email.subject}`);
  return appLink;
}
