import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import type { ReactElement } from 'react';
import { SIZE } from '@/constants/layout';
import type { PlatformSignIn } from '@/types/services/account';

function GoogleButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color="light"
      style={{ width: '100%', height: SIZE.button }}
      onPress={onPress}
    />
  );
}

export function createPlatformSignIn(): PlatformSignIn {
  return {
    Button: GoogleButton,
    async requestCredential() {
      GoogleSignin.configure({ webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID });
      await GoogleSignin.hasPlayServices();
      // Without this, Google reuses the last account and shows no chooser.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      const { idToken, user } = response.data;
      if (!idToken)
        throw new Error('Google returned no idToken: check EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID');
      return { credential: { provider: 'google', identityToken: idToken }, name: user.name };
    },
  };
}
