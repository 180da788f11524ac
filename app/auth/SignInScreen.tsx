import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { BrandMark } from '@/components/auth/BrandMark';
import { CodeForm } from '@/components/auth/CodeForm';
import { EmailForm } from '@/components/auth/EmailForm';
import { Notice } from '@/components/ui/feedback/Notice';
import { Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { useAppRuntime } from '@/hooks/runtime/useRuntime';
import { DARK_THEME, ThemeContext } from '@/hooks/ui/useTheme';
import { getErrorText } from '@/i18n/getErrorText';
import { getText } from '@/i18n/getText';

export function SignInScreen(): ReactElement {
  const { colors } = DARK_THEME;
  const insets = useSafeAreaInsets();
  const [email, setEmail] = useState('');
  const [isLinkSent, setIsLinkSent] = useState(false);
  return (
    <ThemeContext value={DARK_THEME}>
      <StatusBar style="light" />
      <LinearGradient
        colors={[colors.accent, colors.headerTop, colors.background]}
        locations={[0, 0.34, 0.62]}
        start={{ x: 0.35, y: 0 }}
        end={{ x: 0.65, y: 1 }}
        style={styles.screen}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              { paddingTop: insets.top, paddingBottom: insets.bottom },
            ]}
          >
            <Stack style={styles.content}>
              <Stack justify="center" style={styles.introduction}>
                <BrandMark />
                <AppText role="heading" variant={isLinkSent ? 'pageTitle' : 'brand'}>
                  {getText(isLinkSent ? 'auth.linkSent.title' : 'common.appName')}
                </AppText>
                <AppText variant="lead">
                  {isLinkSent
                    ? getText('auth.linkSent.message', { email: email.trim() })
                    : getText('auth.tagline')}
                </AppText>
              </Stack>
              <SignInNotice />
              {isLinkSent ? (
                <CodeForm email={email} onChangeEmail={() => setIsLinkSent(false)} />
              ) : (
                <EmailForm
                  email={email}
                  onChangeEmail={setEmail}
                  onLinkSent={() => setIsLinkSent(true)}
                />
              )}
            </Stack>
          </ScrollView>
        </KeyboardAvoidingView>
      </LinearGradient>
    </ThemeContext>
  );
}

function SignInNotice(): ReactElement | null {
  const { isRedeemingLink, linkError, isSessionExpired } = useStore(useAppRuntime().authStore);
  if (isRedeemingLink) return <Notice message={getText('auth.signingIn')} />;
  if (linkError) return <Notice tone="danger" message={getErrorText(linkError)} />;
  return isSessionExpired ? <Notice message={getText('auth.sessionExpired')} /> : null;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  content: { flexGrow: 1, width: '100%', maxWidth: 440, maxHeight: 780, padding: SPACING.lg },
  introduction: { flexGrow: 1, padding: SPACING.sm },
});
