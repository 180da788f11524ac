import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { FormTextField } from '@/components/ui/fields/FormFields';
import { Card } from '@/components/ui/layout/Card';
import { RowList } from '@/components/ui/layout/ListCard';
import { Row } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { getText } from '@/i18n/getText';
import { formatClock } from '@/lib/domain/common/duration';
import { ROUND_SETUP_LIMITS } from '@/lib/domain/timer/roundSetup';
import {
  DEFAULT_STATION,
  MAX_STATION_COUNT,
  type Station,
  STATION_WORK_RANGE_SEC,
} from '@/lib/domain/timer/templates';
import { FormStepper } from './FormStepper';

const DURATION_PROPS = { step: 5, formatValue: formatClock };

export function StationFields(): ReactElement {
  const { control, getValues } = useFormContext<{ stations: Station[] }>();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'stations' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <StationCard
          key={id}
          index={index}
          isRemovable={fields.length > 1}
          onMoveUp={() => swap(index - 1, index)}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_STATION_COUNT ? (
        <Button
          variant="secondary"
          icon={Plus}
          label={getText('timer.circuits.addStation')}
          onPress={() => append({ ...(getValues('stations').at(-1) ?? DEFAULT_STATION), name: '' })}
        />
      ) : (
        <AppText variant="caption" color="muted" isCentered>
          {getText('timer.circuits.stationLimit', { max: MAX_STATION_COUNT })}
        </AppText>
      )}
    </>
  );
}

interface StationCardProps {
  index: number;
  isRemovable: boolean;
  onMoveUp: () => void;
  onRemove: () => void;
}

function StationCard({ index, isRemovable, onMoveUp, onRemove }: StationCardProps): ReactElement {
  const station = getText('timer.circuits.station', { number: index + 1 });
  return (
    <Card label={station} style={styles.card}>
      <Row gap="sm">
        <FormTextField
          name={`stations.${index}.name`}
          label={getText('timer.circuits.stationName', { station })}
          placeholder={getText('timer.circuits.stationPlaceholder')}
          hidesLabel
          isFlexible
        />
        <IconButton
          icon={ArrowUp}
          label={getText('timer.circuits.moveUp', { station })}
          isDisabled={index === 0}
          onPress={onMoveUp}
        />
        <IconButton
          icon={Trash}
          label={getText('timer.circuits.remove', { station })}
          isDisabled={!isRemovable}
          onPress={onRemove}
        />
      </Row>
      <RowList>
        <FormStepper
          name={`stations.${index}.workSec`}
          label={getText('timer.circuits.work')}
          range={STATION_WORK_RANGE_SEC}
          {...DURATION_PROPS}
        />
        <FormStepper
          name={`stations.${index}.restSec`}
          label={getText('timer.setup.restSec')}
          range={ROUND_SETUP_LIMITS.restSec}
          {...DURATION_PROPS}
        />
      </RowList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
