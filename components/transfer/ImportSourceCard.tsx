import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { IconTile } from '@/components/ui/layout/IconTile';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { SIZE } from '@/constants/layout';
import { getText } from '@/i18n/getText';

const SOURCE_STYLES = {
  weights: { icon: Scale, color: 'blue' },
  restore: { icon: ArchiveRestore, color: 'red' },
} as const;

export type ImportKind = keyof typeof SOURCE_STYLES;

interface ImportSourceCardProps {
  kind: ImportKind;
  onChoose: (kind: ImportKind) => void;
}

export function ImportSourceCard({ kind, onChoose }: ImportSourceCardProps): ReactElement {
  return (
    <Card>
      <Row>
        <IconTile {...SOURCE_STYLES[kind]} size={SIZE.touchTarget} />
        <Stack gap="none" isFlexible>
          <AppText role="heading" variant="cardTitle">
            {getText(`transfer.${kind}.title`)}
          </AppText>
          <AppText variant="caption" color="muted">
            {getText(`transfer.${kind}.source`)}
          </AppText>
        </Stack>
      </Row>
      <AppText>{getText(`transfer.${kind}.description`)}</AppText>
      <Button
        variant="secondary"
        icon={FolderOpen}
        label={getText(`transfer.${kind}.choose`)}
        onPress={() => onChoose(kind)}
      />
    </Card>
  );
}
