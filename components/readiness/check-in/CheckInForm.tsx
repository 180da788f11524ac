import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormChipField, FormDateField, FormNumberField } from '@/components/ui/fields/FormFields';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Stack';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { AppText } from '@/components/ui/text/AppText';
import { useDeleteReadiness, useSaveReadiness } from '@/hooks/readiness/useReadiness';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { getText } from '@/i18n/getText';
import type { LocalDate } from '@/lib/domain/common/dates';
import {
  findLatestEmptyDate,
  getReadinessDay,
  hasMeasurement,
  HRV_METRICS,
  type ReadinessEntry,
} from '@/lib/domain/readiness/readinessDay';
import type { Readiness } from '@/types/records';

import { createCheckInSchema, toCheckInInput } from './checkInSchema';

interface CheckInFormProps {
  /** Every stored day, oldest first. */
  days: Readiness[];
  /** Defaults to the latest date without a record. */
  localDate?: LocalDate;
}

export function CheckInForm({ days, localDate }: CheckInFormProps): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const saveReadiness = useSaveReadiness();
  const deleteReadiness = useDeleteReadiness();
  const showToast = useShowToast();
  const [original] = useState(() =>
    getReadinessDay(days, localDate ?? findLatestEmptyDate(days, today)),
  );
  const isStored = hasMeasurement(original);
  const lastMetric = days.flatMap(({ hrvMetric }) => hrvMetric ?? []).at(-1);
  const form = useForm({
    resolver: zodResolver(createCheckInSchema(original, days, today)),
    defaultValues: toCheckInInput(original, lastMetric ?? 'rmssd'),
  });

  async function saveEntry(entry: ReadinessEntry): Promise<void> {
    await saveReadiness(entry, isStored ? original.localDate : undefined);
    showToast({ message: getText('camp.checkIn.saved') });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={getText('camp.checkIn.title')}
      deletion={
        isStored
          ? { label: getText('camp.checkIn.delete'), onDelete: () => deleteReadiness(original) }
          : undefined
      }
      onSubmit={saveEntry}
    >
      <Card title={getText('camp.readiness.names.sleepMin')}>
        <Row align="flex-start">
          <FormNumberField
            name="sleepHours"
            label={getText('camp.checkIn.hours')}
            unit={getText('common.units.hour')}
            isFlexible
          />
          <FormNumberField
            name="sleepMinutes"
            label={getText('camp.checkIn.minutes')}
            unit={getText('common.units.min')}
            inputMode="numeric"
            isFlexible
          />
        </Row>
      </Card>
      <Card title={getText('camp.checkIn.heart')}>
        <Row align="flex-start">
          <FormNumberField
            name="restingHr"
            label={getText('camp.checkIn.restingHr')}
            unit={getText('common.units.bpm')}
            inputMode="numeric"
            isFlexible
          />
          <FormNumberField
            name="hrvMs"
            label={getText('camp.checkIn.hrv')}
            unit={getText('camp.readiness.units.hrvMs')}
            isFlexible
          />
        </Row>
        <FormChipField
          name="hrvMetric"
          label={getText('camp.checkIn.hrvMetric')}
          layout="fill"
          options={HRV_METRICS}
          getLabel={(metric) => metric.toUpperCase()}
        />
        <AppText variant="caption" color="muted">
          {getText('camp.checkIn.heartHint')}
        </AppText>
      </Card>
      <Card>
        <FormDateField name="date" label={getText('camp.checkIn.date')} />
      </Card>
    </FormScreen>
  );
}
