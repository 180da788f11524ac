import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { TextField } from '@/components/ui/fields/TextField';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { useAppRuntime } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import { isEmailAddress } from '@/lib/domain/account/email';

interface EmailFormProps {
  email: string;
  onChangeEmail: (email: string) => void;
  onLinkSent: () => void;
}

export function EmailForm({ email, onChangeEmail, onLinkSent }: EmailFormProps): ReactElement {
  const { authStore, services } = useAppRuntime();
  const { colors } = useTheme();
  const [error, setError] = useState<string>();
  const platformSignIn = useAction(authStore.getState().signInWithPlatform);
  const linkRequest = useAction(
    async () => {
      if (!isEmailAddress(email)) return setError(getText('auth.errorCodes.invalid_email'));
      setError(undefined);
      await authStore.getState().requestLink(email);
      onLinkSent();
    },
    (errorText) => setError(errorText),
  );
  const divider = <View style={[styles.divider, { backgroundColor: colors.border }]} />;

  return (
    <Stack>
      <TextField
        label={getText('auth.email')}
        placeholder={getText('auth.emailPlaceholder')}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={email}
        error={error}
        onChangeText={onChangeEmail}
        onSubmitEditing={() => linkRequest.run()}
      />
      <Button
        label={getText('auth.sendLink')}
        isLoading={linkRequest.isPending || platformSignIn.isPending}
        onPress={linkRequest.run}
      />
      <Row>
        {divider}
        <AppText variant="caption" color="muted">
          {getText('auth.or')}
        </AppText>
        {divider}
      </Row>
      <services.platformSignIn.Button onPress={() => platformSignIn.run()} />
      <AppText variant="caption" color="muted" isCentered>
        {getText('auth.footer')}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  divider: { flex: 1, height: 1 },
});
