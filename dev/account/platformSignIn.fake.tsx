import type { ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DARK_COLORS } from '@/constants/colors';
import { RADIUS, SIZE } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import type { PlatformSignIn } from '@/types/services/account';
import type { CoreFakes } from '../core/coreFakes';
import { fetchCredential, fetchTestLogins, type TestLogin } from './devServer';

interface ChooserControls {
  /** Set while the account chooser is open. */
  chooser: { logins: TestLogin[]; selectLogin: (login: TestLogin | null) => void } | null;
}

export interface FakePlatformSignIn extends PlatformSignIn {
  controls: StoreApi<ChooserControls>;
}

function TestLoginButton({ onPress }: { onPress: () => void }): ReactElement {
  const { fontFamily, fontSize } = TEXT_STYLES.rowTitle;
  return (
    <button
      style={{
        fontFamily,
        fontSize,
        height: SIZE.button,
        border: 0,
        borderRadius: RADIUS.button,
        background: DARK_COLORS.raised,
        color: DARK_COLORS.text,
        cursor: 'pointer',
      }}
      onClick={onPress}
    >
      Continue with a test login
    </button>
  );
}

export function createFakePlatformSignIn({ apiUrl }: CoreFakes): FakePlatformSignIn {
  const controls = createStore<ChooserControls>(() => ({ chooser: null }));
  return {
    controls,
    Button: TestLoginButton,
    async requestCredential() {
      const logins = await fetchTestLogins(apiUrl);
      const login = await new Promise<TestLogin | null>((selectLogin) =>
        controls.setState({ chooser: { logins, selectLogin } }),
      );
      controls.setState({ chooser: null });
      return login && { credential: await fetchCredential(apiUrl, login.email), name: login.name };
    },
  };
}
