import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { MacroFields } from '@/components/nutrition/forms/MacroFields';
import { MacroSummary } from '@/components/nutrition/forms/MacroSummary';
import { createTargetsSchema, toTargetsInput } from '@/components/nutrition/forms/targetsSchema';
import { formatKcal } from '@/components/nutrition/nutritionText';
import { Button } from '@/components/ui/controls/Button';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { FormNumberField } from '@/components/ui/fields/FormFields';
import { Card } from '@/components/ui/layout/Card';
import { Columns } from '@/components/ui/layout/Columns';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { AppText } from '@/components/ui/text/AppText';
import { useProfile } from '@/hooks/account/useProfile';
import { useSaveAndClose } from '@/hooks/data/useSaveAndClose';
import { useBodyFigures, useDailyTargets } from '@/hooks/nutrition/useTargets';
import { useToday } from '@/hooks/runtime/useClock';
import { getText } from '@/i18n/getText';
import { createChange } from '@/lib/db/records';
import { parseAmount } from '@/lib/domain/nutrition/amounts';
import { calculateKcal, mapMacros } from '@/lib/domain/nutrition/macros';
import {
  type BodyFigures,
  type DailyTargets,
  getDefaultTargets,
  getEnergyInputs,
  getKcalMinimum,
} from '@/lib/domain/nutrition/targets';

export function TargetsScreen(): ReactElement {
  const today = useToday();
  const targets = useDailyTargets(today);
  const figures = useBodyFigures(today);
  if (targets.data && figures.data)
    return <TargetsForm original={targets.data} figures={figures.data} />;
  return (
    <DetailScreen title={getText('nutrition.targets.title')}>
      <QueryView<unknown> query={targets.data ? figures : targets}>{() => null}</QueryView>
    </DetailScreen>
  );
}

function TargetsForm({
  original,
  figures,
}: {
  original: DailyTargets;
  figures: BodyFigures;
}): ReactElement {
  const today = useToday();
  const profile = useProfile();
  const saveAndClose = useSaveAndClose();
  const form = useForm({
    resolver: zodResolver(createTargetsSchema(original, getKcalMinimum(profile, figures, today))),
    defaultValues: toTargetsInput(original),
  });
  const macros = useWatch({ control: form.control, name: 'macros' });
  const macroKcal = calculateKcal(mapMacros((field) => parseAmount(macros[field]) ?? 0));
  const suggested = getDefaultTargets(getEnergyInputs(profile, figures, today));
  const isAssumed = [figures.latestKg, profile.sex, profile.heightCm].includes(null);
  return (
    <FormScreen
      form={form}
      width="wide"
      title={getText('nutrition.targets.title')}
      subtitle={getText('nutrition.targets.subtitle')}
      onSubmit={(targets) =>
        saveAndClose(
          [createChange('nutrition_target', { ...targets, id: today })],
          getText('nutrition.targets.saved'),
        )
      }
    >
      <Columns
        first={
          <Card>
            <MacroFields
              kcalHint={getText('nutrition.targets.macroKcal', { kcal: formatKcal(macroKcal) })}
            />
            <FormNumberField
              name="waterMl"
              label={getText('nutrition.water.title')}
              unit={getText('nutrition.units.ml')}
              inputMode="numeric"
            />
          </Card>
        }
        second={
          <Card label={getText('nutrition.targets.suggestedTitle')}>
            <MacroSummary macros={suggested} />
            <AppText variant="caption" color="muted">
              {getText(
                isAssumed
                  ? 'nutrition.targets.assumedMessage'
                  : 'nutrition.targets.suggestedMessage',
              )}
            </AppText>
            <Button
              variant="secondary"
              size="small"
              label={getText('nutrition.targets.useSuggested')}
              onPress={() => form.reset(toTargetsInput(suggested), { keepDefaultValues: true })}
            />
          </Card>
        }
      />
    </FormScreen>
  );
}
