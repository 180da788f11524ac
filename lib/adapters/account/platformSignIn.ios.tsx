import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { RADIUS, SIZE } from '@/constants/layout';
import type { PlatformSignIn } from '@/types/services/account';

function AppleButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={RADIUS.button}
      style={{ height: SIZE.button }}
      onPress={onPress}
    />
  );
}

export function createPlatformSignIn(): PlatformSignIn {
  return {
    Button: AppleButton,
    async requestCredential() {
      const nonce = randomUUID();
      try {
        const { identityToken, fullName } = await signInAsync({
          nonce,
          requestedScopes: [AppleAuthenticationScope.EMAIL, AppleAuthenticationScope.FULL_NAME],
        });
        if (!identityToken) throw new Error('Apple credential has no identityToken');
        const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
        return { credential: { provider: 'apple', identityToken, nonce }, name: name || null };
      } catch (error) {
        if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
        throw error;
      }
    },
  };
}
