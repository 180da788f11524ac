import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/controls/IconButton';
import { createTextSchema } from '@/components/ui/fields/fieldSchemas';
import { TextField } from '@/components/ui/fields/TextField';
import { Row } from '@/components/ui/layout/Stack';
import { SIZE } from '@/constants/layout';
import { useGym } from '@/hooks/gym/useGym';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';
import type { Thread } from '@/types/gym';

const MAX_INPUT_HEIGHT = 128;
const TEXT_SCHEMA = createTextSchema();

export function Composer({ thread }: { thread: Thread }): ReactElement {
  const { gymWriter } = useUserRuntime();
  const draft = useGym((status) => status.draftByThreadId[thread.id] ?? '');
  const setDraft = useGym((status) => status.setDraft);
  const { data: text = '', error } = TEXT_SCHEMA.safeParse(draft);
  const submission = useAction(async () => {
    await gymWriter.sendMessage(thread, text);
    setDraft(thread.id, '');
  });
  return (
    <Row gap="sm" align="flex-end">
      <TextField
        multiline
        hidesLabel
        isFlexible
        label={getText('gym.messages.input')}
        placeholder={getText('gym.messages.input')}
        value={draft}
        error={error?.issues[0]?.message}
        style={styles.input}
        onChangeText={(value) => setDraft(thread.id, value)}
      />
      <IconButton
        variant="primary"
        size={SIZE.button}
        icon={SendHorizontal}
        label={getText('gym.messages.send')}
        isDisabled={text === ''}
        onPress={submission.run}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { alignSelf: 'center', minHeight: SIZE.touchTarget, maxHeight: MAX_INPUT_HEIGHT },
});
