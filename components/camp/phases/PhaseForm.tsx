import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Stepper } from '@/components/ui/controls/Stepper';
import { createNameSchema } from '@/components/ui/fields/fieldSchemas';
import { FormTextField } from '@/components/ui/fields/FormFields';
import { Card } from '@/components/ui/layout/Card';
import { Columns } from '@/components/ui/layout/Columns';
import { RowList } from '@/components/ui/layout/ListCard';
import { Row } from '@/components/ui/layout/Stack';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { useSaveAndClose } from '@/hooks/data/useSaveAndClose';
import { getText } from '@/i18n/getText';
import { createChange } from '@/lib/db/records';
import { countCampDays } from '@/lib/domain/camp/camp';
import {
  buildPhases,
  getPhaseDayRange,
  listPhaseLengths,
  MAX_PHASE_COUNT,
  type PhaseLength,
  proposePhaseLengths,
  resizePhase,
  splitLongestPhase,
  countPhaseDays,
} from '@/lib/domain/camp/phases';
import type { Camp } from '@/types/records';
import { StyleSheet } from 'react-native';

import { formatOpponent, formatPhaseDates } from '../campText';
import { PhaseBar } from './PhaseBar';

export function PhaseForm({ camp }: { camp: Camp }): ReactElement {
  const saveAndClose = useSaveAndClose();
  const proposal = proposePhaseLengths(camp, (key) => getText(`camp.phases.names.${key}`));
  const lengthSchema = z.object({ name: createNameSchema(), dayCount: z.number() });
  const form = useForm({
    resolver: zodResolver(z.object({ lengths: z.array(lengthSchema) })),
    defaultValues: { lengths: camp.phases.length > 0 ? listPhaseLengths(camp.phases) : proposal },
  });
  const lengths = useWatch({ control: form.control, name: 'lengths' });
  const phases = buildPhases(camp, lengths);
  const setLengths = (value: PhaseLength[]): void =>
    form.reset({ lengths: value }, { keepDefaultValues: true });

  const firstColumnCount = Math.ceil(phases.length / 2);
  const phaseCards = phases.map((phase, index) => (
    <Card key={index} label={formatPhaseDates(phase)} style={styles.phase}>
      <Row gap="sm">
        <FormTextField
          name={`lengths.${index}.name`}
          label={getText('camp.phases.name', { number: index + 1 })}
          hidesLabel
          isFlexible
        />
        <IconButton
          icon={Trash}
          label={getText('camp.phases.remove', { name: phase.name })}
          isDisabled={lengths.length === 1}
          onPress={() => setLengths(resizePhase(lengths, index, 0))}
        />
      </Row>
      <RowList>
        <Stepper
          label={getText('camp.phases.days')}
          value={countPhaseDays(phase)}
          range={getPhaseDayRange(lengths, index)}
          onChange={(dayCount) => setLengths(resizePhase(lengths, index, dayCount))}
        />
      </RowList>
    </Card>
  ));

  return (
    <FormScreen
      form={form}
      width="wide"
      title={getText('camp.tools.camp_phases')}
      subtitle={formatOpponent(camp)}
      onSubmit={(values) =>
        saveAndClose(
          [createChange('camp', { ...camp, phases: buildPhases(camp, values.lengths) })],
          getText('camp.phases.saved'),
        )
      }
    >
      <Card>
        <PhaseBar phases={phases} />
        <AppText variant="caption" color="muted">
          {getText('camp.phases.hint')}
        </AppText>
        <Row gap="sm">
          <Button
            variant="secondary"
            size="small"
            isFlexible
            icon={Plus}
            label={getText('camp.phases.add')}
            isDisabled={lengths.length >= Math.min(MAX_PHASE_COUNT, countCampDays(camp))}
            onPress={() => setLengths(splitLongestPhase(lengths, getText('camp.phases.newName')))}
          />
          <Button
            variant="secondary"
            size="small"
            isFlexible
            icon={RotateCcw}
            label={getText('camp.phases.reset')}
            onPress={() => setLengths(proposal)}
          />
        </Row>
      </Card>
      <Columns
        first={phaseCards.slice(0, firstColumnCount)}
        second={phaseCards.slice(firstColumnCount)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  phase: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
