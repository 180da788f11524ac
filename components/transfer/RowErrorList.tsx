import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { RowList } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Stack } from '@/components/ui/layout/Stack';
import { SectionLabel } from '@/components/ui/text/SectionLabel';
import { getText } from '@/i18n/getText';
import type { RowError } from '@/lib/domain/transfer/parseWeightCsv';

const PAGE_SIZE = 20;
const MAX_ROW_TEXT_LENGTH = 120;

export function RowErrorList({ rowErrors }: { rowErrors: RowError[] }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Stack gap="none">
      <SectionLabel>{getText('transfer.weights.skippedRows')}</SectionLabel>
      <RowList>
        {rowErrors.slice(0, visibleCount).map(({ rowNumber, cause, text }) => (
          <ListRow
            key={rowNumber}
            icon={TriangleAlert}
            color="warning"
            title={getText(`transfer.rowErrors.${cause}`, { rowNumber })}
            subtitle={text.slice(0, MAX_ROW_TEXT_LENGTH)}
          />
        ))}
      </RowList>
      {visibleCount < rowErrors.length && (
        <Button
          variant="secondary"
          size="small"
          label={getText('transfer.weights.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Stack>
  );
}
