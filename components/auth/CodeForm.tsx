import { type ReactElement, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { TextField } from '@/components/ui/fields/TextField';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { useAppRuntime } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';

const CODE_LENGTH = 8;

export function CodeForm({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactElement {
  const { redeemCode, requestLink } = useAppRuntime().authStore.getState();
  const [code, setCode] = useState('');
  const [feedback, setFeedback] = useState<{ error?: string; hint?: string }>({});
  const showError = (error: string): void => setFeedback({ error });
  const verification = useAction(async () => {
    if (code.replace(/[\s-]/g, '').length !== CODE_LENGTH)
      return showError(getText('auth.linkSent.codeLength'));
    await redeemCode(email, code);
  }, showError);
  const resend = useAction(async () => {
    await requestLink(email);
    setFeedback({ hint: getText('auth.linkSent.resent') });
  }, showError);

  // Sign-in is outside the navigator, so the back button would close the app.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onChangeEmail();
      return true;
    });
    return () => subscription.remove();
  }, [onChangeEmail]);

  return (
    <Stack>
      <TextField
        label={getText('auth.linkSent.code')}
        placeholder={getText('auth.linkSent.codePlaceholder')}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        value={code}
        {...feedback}
        onChangeText={setCode}
        onSubmitEditing={() => verification.run()}
      />
      <Button
        label={getText('auth.linkSent.submit')}
        isLoading={verification.isPending}
        onPress={verification.run}
      />
      <Row>
        <Button
          variant="secondary"
          isFlexible
          label={getText('auth.linkSent.resend')}
          isLoading={resend.isPending}
          onPress={resend.run}
        />
        <Button
          variant="secondary"
          isFlexible
          label={getText('auth.linkSent.changeEmail')}
          onPress={onChangeEmail}
        />
      </Row>
    </Stack>
  );
}
