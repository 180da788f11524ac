import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createPlatformSignIn } from '@/lib/adapters/account/platformSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));

describe('Google sign-in', () => {
  it('returns the identity token and the name', async () => {
    GoogleSignin.signIn.mockResolvedValue({
      type: 'success',
      data: { idToken: 'token', user: { name: 'Sam Reyes' } },
    });

    expect(await createPlatformSignIn().requestCredential()).toEqual({
      credential: { provider: 'google', identityToken: 'token' },
      name: 'Sam Reyes',
    });
  });

  it('returns null when the user cancels', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await createPlatformSignIn().requestCredential()).toBeNull();
  });

  it('names the missing client id when there is no token', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null, user: {} } });

    await expect(createPlatformSignIn().requestCredential()).rejects.toThrow(
      'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
    );
  });
});
