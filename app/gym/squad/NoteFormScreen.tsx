import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { INSTANT_SCHEMA } from '@/components/gym/instantSchema';
import { createTextSchema } from '@/components/ui/fields/fieldSchemas';
import { FormDateField, FormTextField } from '@/components/ui/fields/FormFields';
import { Card } from '@/components/ui/layout/Card';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { getText } from '@/i18n/getText';
import { toInstant } from '@/lib/domain/common/dates';
import type { Note } from '@/types/gym';
import type { ScreenProps } from '@/types/navigation/root';

const NOTE_SCHEMA = z.object({
  text: createTextSchema().min(1, getText('common.validation.required')),
  writtenAt: INSTANT_SCHEMA,
});

export function NoteFormScreen({ navigation, route }: ScreenProps<'NoteForm'>): ReactElement {
  const { fighterId, note } = route.params;
  const { gymWriter, services } = useUserRuntime();
  const showToast = useShowToast();
  const [original] = useState(
    () =>
      note ?? {
        id: services.createId(),
        fighterId,
        text: '',
        writtenAt: toInstant(services.clock.now()),
      },
  );
  const form = useForm({
    resolver: zodResolver(NOTE_SCHEMA),
    defaultValues: { text: original.text, writtenAt: new Date(original.writtenAt) },
  });

  async function saveNote(fields: z.output<typeof NOTE_SCHEMA>): Promise<void> {
    await gymWriter.saveNote({ ...original, ...fields });
    navigation.goBack();
  }

  async function deleteNote(stored: Note): Promise<void> {
    await gymWriter.saveNote({ ...stored, deleted: true });
    showToast({
      message: getText('gym.notes.deleted'),
      action: { label: getText('common.undo'), onPress: () => gymWriter.saveNote(stored) },
    });
  }

  return (
    <FormScreen
      form={form}
      title={getText(note ? 'gym.notes.edit' : 'gym.notes.add')}
      deletion={note && { label: getText('gym.notes.delete'), onDelete: () => deleteNote(note) }}
      onSubmit={saveNote}
    >
      <Card>
        <FormTextField
          multiline
          autoFocus={!note}
          name="text"
          label={getText('gym.notes.text')}
          placeholder={getText('gym.notes.placeholder')}
          hint={getText('gym.notes.readers')}
        />
        <FormDateField hasTime name="writtenAt" label={getText('gym.notes.writtenAt')} />
      </Card>
    </FormScreen>
  );
}
