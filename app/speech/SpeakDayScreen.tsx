import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { DictationCard } from '@/components/speech/day/DictationCard';
import { ExampleList } from '@/components/speech/day/ExampleList';
import { ReviewList } from '@/components/speech/day/ReviewList';
import { UnreadList } from '@/components/speech/day/UnreadList';
import { ItemEditor } from '@/components/speech/editors/ItemEditor';
import { Columns } from '@/components/ui/layout/Columns';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { LOG_CONTEXTUAL_STRINGS } from '@/constants/speech';
import { useSpeechInput } from '@/hooks/speech/useSpeechInput';
import { useParseDay, useSaveDay } from '@/hooks/speech/useSpokenDay';
import { useAction } from '@/hooks/ui/useAction';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { getText } from '@/i18n/getText';
import type { ParsedDay } from '@/lib/domain/speech/parseDay';
import { appendLine } from '@/lib/domain/speech/parseSession';
import { lacksFighters, type SpokenItem } from '@/lib/domain/speech/spokenItem';
import type { ScreenProps } from '@/types/navigation/root';

interface DayDraft extends ParsedDay {
  /** Text that is not yet parsed. */
  text: string;
}

export function SpeakDayScreen({ navigation }: ScreenProps<'SpeakDay'>): ReactElement {
  const parseDay = useParseDay();
  const saveDay = useSaveDay();
  const showToast = useShowToast();
  const form = useForm<{ draft: DayDraft }>({
    defaultValues: { draft: { text: '', items: [], unreadPhrases: [] } },
  });
  const { text, items, unreadPhrases } = useWatch({ control: form.control, name: 'draft' });
  const [editedItem, setEditedItem] = useState<SpokenItem | null>(null);
  const hasResults = items.length + unreadPhrases.length > 0;

  function updateDraft(fields: Partial<DayDraft>): void {
    form.setValue('draft', { ...form.getValues('draft'), ...fields }, { shouldDirty: true });
  }

  const parsing = useAction(async () => {
    const day = await parseDay(form.getValues('draft').text);
    const draft = form.getValues('draft');
    updateDraft({
      text: '',
      items: [...draft.items, ...day.items],
      unreadPhrases: [...new Set([...draft.unreadPhrases, ...day.unreadPhrases])],
    });
    Keyboard.dismiss();
  });
  const speechInput = useSpeechInput(
    LOG_CONTEXTUAL_STRINGS,
    ([transcript = '']) => {
      updateDraft({ text: appendLine(text, transcript) });
      void parsing.run();
    },
    { isContinuous: true },
  );

  function getSubmitLabel(): string {
    if (speechInput.isListening) return getText('speech.day.finish');
    if (items.length > 0) return getText('speech.day.save', { count: items.length });
    return getText(text.trim() ? 'common.save' : 'speech.day.start');
  }

  /** Nothing is saved before it has been shown in the review. */
  async function submitDay(): Promise<void> {
    const incompleteItem = items.find(lacksFighters);
    if (speechInput.isListening) return speechInput.toggleListening();
    if (text.trim())
      return showToast({ message: getText('speech.day.unparsedText'), isError: true });
    if (items.length === 0) return speechInput.toggleListening();
    if (incompleteItem) return setEditedItem(incompleteItem);
    await saveDay(items);
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      width="wide"
      title={getText('speech.day.title')}
      submitLabel={getSubmitLabel()}
      onSubmit={submitDay}
    >
      <Columns
        first={
          <>
            <DictationCard
              input={speechInput}
              text={text}
              isCompact={hasResults || text !== ''}
              onChangeText={(nextText) => updateDraft({ text: nextText })}
              onParse={parsing.run}
            />
            <UnreadList
              phrases={unreadPhrases}
              onChange={(phrases) => updateDraft({ unreadPhrases: phrases })}
              onReword={(phrase) => updateDraft({ text: appendLine(text, phrase) })}
            />
          </>
        }
        second={
          items.length > 0 ? (
            <ReviewList
              items={items}
              onEdit={setEditedItem}
              onChange={(nextItems) => updateDraft({ items: nextItems })}
            />
          ) : (
            <ExampleList />
          )
        }
      />
      {editedItem && (
        <ItemEditor
          item={editedItem}
          onClose={() => setEditedItem(null)}
          onDone={(edited) => {
            updateDraft({
              items: items.map((item) =>
                item.record.id === edited.record.id ? { ...edited, assumptions: [] } : item,
              ),
            });
            setEditedItem(null);
          }}
        />
      )}
    </FormScreen>
  );
}
