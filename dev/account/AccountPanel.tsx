import { type ReactElement, useEffect, useState } from 'react';
import { logError } from '@/lib/logError';
import { BILLING_OUTCOMES } from '../billing.fake';
import { type PanelProps, PanelSection, SelectControl } from '../panel/controls';
import { fetchAppLink, fetchEmails, type ReceivedEmail } from './devServer';

const POLL_INTERVAL_MS = 1000;

export function AccountPanel({ fakes: { apiUrl, appHost, billing } }: PanelProps): ReactElement {
  const [[email], setEmails] = useState<ReceivedEmail[]>([]);

  useEffect(() => {
    const loadEmails = (): Promise<void> => fetchEmails(apiUrl).then(setEmails, logError);
    const interval = setInterval(loadEmails, POLL_INTERVAL_MS);
    void loadEmails();
    return () => clearInterval(interval);
  }, [apiUrl]);

  return (
    <>
      <PanelSection title="Last e-mail">
        <div style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
          {email ? `To ${email.to}\n\n${email.parts['text/plain']}` : 'None yet.'}
        </div>
        {email && (
          <button onClick={() => fetchAppLink(email).then(appHost.openLink, logError)}>
            Open its link
          </button>
        )}
      </PanelSection>
      <PanelSection title="Billing">
        <SelectControl
          label="Outcome"
          store={billing.controls}
          field="outcome"
          options={BILLING_OUTCOMES}
        />
      </PanelSection>
    </>
  );
}
