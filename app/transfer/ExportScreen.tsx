import Archive from 'lucide-react-native/icons/archive';
import MapIcon from 'lucide-react-native/icons/map';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { RecordCountGrid } from '@/components/transfer/RecordCountGrid';
import { TransferStatus } from '@/components/transfer/TransferStatus';
import { Notice } from '@/components/ui/feedback/Notice';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Card } from '@/components/ui/layout/Card';
import { Columns } from '@/components/ui/layout/Columns';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useRecordCounts } from '@/hooks/transfer/useRecordCounts';
import { useTransfer } from '@/hooks/transfer/useTransfer';
import { getText } from '@/i18n/getText';
import { exportData, type ExportKind } from '@/lib/stores/transfer/exportData';

const EXPORT_OPTIONS = [
  { kind: 'backup', icon: Archive, color: 'red' },
  { kind: 'spreadsheets', icon: Table, color: 'blue' },
  { kind: 'routes', icon: MapIcon, color: 'green' },
] as const;

export function ExportScreen(): ReactElement {
  const runtime = useUserRuntime();
  const countsQuery = useRecordCounts();
  const transfer = useTransfer((task, kind: ExportKind) => exportData(runtime, kind, task));
  return (
    <DetailScreen
      title={getText('transfer.export.title')}
      subtitle={getText('transfer.export.subtitle')}
      width="wide"
      footer={<TransferStatus transfer={transfer} operation="export" />}
    >
      <QueryView query={countsQuery}>
        {(counts) => (
          <Columns
            first={
              <Card title={getText('transfer.export.contents')}>
                <RecordCountGrid counts={counts} />
              </Card>
            }
            second={
              <>
                <ListCard>
                  {EXPORT_OPTIONS.map(({ kind, ...style }) => {
                    const isEmpty = kind === 'routes' && counts.route === 0;
                    return (
                      <ListRow
                        key={kind}
                        {...style}
                        title={getText(`transfer.export.${kind}.title`)}
                        subtitle={getText(
                          isEmpty
                            ? 'transfer.export.noRoutes'
                            : `transfer.export.${kind}.description`,
                        )}
                        onPress={isEmpty ? undefined : () => transfer.run(kind)}
                      />
                    );
                  })}
                </ListCard>
                <Notice message={getText('transfer.export.privacy')} />
              </>
            }
          />
        )}
      </QueryView>
    </DetailScreen>
  );
}
