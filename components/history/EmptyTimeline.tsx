import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Card } from '@/components/ui/layout/Card';
import { useOpenLogSheet } from '@/hooks/history/useOpenLogSheet';
import { getText } from '@/i18n/getText';

export function EmptyTimeline({
  hasSessions,
  onClearFilter,
}: {
  hasSessions: boolean;
  onClearFilter: () => void;
}): ReactElement {
  const openLogSheet = useOpenLogSheet();
  return (
    <Card>
      {hasSessions ? (
        <EmptyState
          icon={SearchX}
          color="slate"
          title={getText('history.noMatches.title')}
          message={getText('history.noMatches.message')}
          action={{ label: getText('history.filters.clear'), onPress: onClearFilter }}
        />
      ) : (
        <EmptyState
          icon={NotebookPen}
          title={getText('history.empty.title')}
          message={getText('history.empty.message')}
          action={{ label: getText('history.empty.action'), onPress: openLogSheet }}
        />
      )}
    </Card>
  );
}
