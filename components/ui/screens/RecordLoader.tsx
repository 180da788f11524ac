import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useRecord } from '@/hooks/data/useRecords';
import { getText } from '@/i18n/getText';
import type { RecordOf, RecordType } from '@/types/records';
import { EmptyState } from '../feedback/EmptyState';
import { QueryView } from '../feedback/QueryView';
import { Card } from '../layout/Card';
import { DetailScreen } from './DetailScreen';

interface RecordLoaderProps<T extends RecordType> {
  type: T;
  id: string;
  children: (record: RecordOf<T>) => ReactElement;
}

/** Renders the screen of one record, or a screen for its loading, error or deleted state. */
export function RecordLoader<T extends RecordType>({
  type,
  id,
  children,
}: RecordLoaderProps<T>): ReactElement {
  const query = useRecord(type, id);
  if (query.data) return children(query.data);
  return (
    <DetailScreen title={getText(`sync.writeTypes.${type as RecordType}`)}>
      <QueryView query={query}>
        {() => (
          <Card>
            <EmptyState
              icon={Trash}
              color="slate"
              title={getText('common.deleted.title')}
              message={getText('common.deleted.message')}
            />
          </Card>
        )}
      </QueryView>
    </DetailScreen>
  );
}
