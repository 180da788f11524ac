import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import type { Assumption } from '@/lib/domain/speech/spokenItem';

const ICON_SIZE = 13;

export function AssumptionsLabel({
  assumptions,
}: {
  assumptions: Assumption[];
}): ReactElement | null {
  const { colors } = useTheme();
  if (assumptions.length === 0) return null;
  const names = assumptions.map((assumption) => getText(`speech.assumptions.${assumption}`));
  return (
    <Row gap="xs">
      <PencilLine size={ICON_SIZE} color={colors.warning} />
      <Stack isFlexible>
        <AppText variant="badge" color="warning">
          {getText('speech.assumed', { names: names.join(', ') })}
        </AppText>
      </Stack>
    </Row>
  );
}
