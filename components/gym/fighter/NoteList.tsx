import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/controls/IconButton';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Avatar } from '@/components/ui/layout/Avatar';
import { Card } from '@/components/ui/layout/Card';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { SIZE } from '@/constants/layout';
import type { CachedQuery } from '@/hooks/gym/useCachedQuery';
import { useToday } from '@/hooks/runtime/useClock';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatRelativeDate, formatTime, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { toLocalDate } from '@/lib/domain/common/dates';
import type { Note } from '@/types/gym';
import { UnsentBadge } from '../UnsentBadge';

export function NoteList({
  query,
  isReadOnly,
}: {
  query: CachedQuery<Note[]>;
  isReadOnly?: boolean;
}): ReactElement {
  const { userId } = useUserRuntime();
  if (query.data?.length === 0)
    return (
      <Card>
        <EmptyState
          icon={NotebookPen}
          color="amber"
          title={getText('gym.notes.empty')}
          message={getText('gym.notes.readers')}
        />
      </Card>
    );
  return (
    <QueryView query={query}>
      {(notes) =>
        notes.map((note) => (
          <NoteCard key={note.id} note={note} canEdit={!isReadOnly && note.authorId === userId} />
        ))
      }
    </QueryView>
  );
}

function NoteCard({ note, canEdit }: { note: Note; canEdit: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const dateText = formatRelativeDate(toLocalDate(Date.parse(note.writtenAt)), useToday());
  return (
    <Card>
      <Row>
        <Avatar name={note.authorName} size={SIZE.tile} />
        <Stack gap="none" isFlexible>
          <AppText variant="rowTitle">{note.authorName}</AppText>
          <AppText variant="caption" color="muted">
            {joinDetails(dateText, formatTime(note.writtenAt))}
          </AppText>
        </Stack>
        {canEdit && (
          <IconButton
            icon={Pencil}
            label={getText('gym.notes.edit')}
            onPress={() => navigation.navigate('NoteForm', { fighterId: note.fighterId, note })}
          />
        )}
      </Row>
      <Stack gap="sm" align="flex-start">
        <AppText selectable>{note.text}</AppText>
        <UnsentBadge syncState={note.syncState} />
      </Stack>
    </Card>
  );
}
