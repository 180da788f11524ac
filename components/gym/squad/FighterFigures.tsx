import type { ReactElement } from 'react';
import { Row } from '@/components/ui/layout/Stack';
import { Metric } from '@/components/ui/text/Metric';
import { useProfile } from '@/hooks/account/useProfile';
import type { SquadEntry } from '@/lib/domain/gym/squad';
import { listFigures } from './squadText';

export function FighterFigures({ entry }: { entry: SquadEntry }): ReactElement {
  const { weightUnit } = useProfile();
  return (
    <Row justify="space-between" gap="xs" wraps>
      {listFigures(entry, weightUnit).map((figure) => (
        <Metric key={figure.label} {...figure} />
      ))}
    </Row>
  );
}
