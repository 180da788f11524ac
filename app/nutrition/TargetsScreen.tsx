import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { QueryScreen } from '@/components/camp/QueryScreen';
import { MacroFields } from '@/components/nutrition/forms/MacroFields';
import { MacroSummary } from '@/components/nutrition/forms/MacroSummary';
import { createTargetsSchema, toTargetsInput } from '@/components/nutrition/forms/targetsSchema';
import { formatKcal } from '@/components/nutrition/nutritionText';
import { Button } from '@/components/ui/controls/Button';
import { FormNumberField } from '@/components/ui/fields/FormFields';
import { Card } from '@/components/ui/layout/Card';
import { Columns } from '@/components/ui/layout/Columns';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { AppText } from '@/components/ui/text/AppText';
import { useProfile } from '@/hooks/account/useProfile';
import { useSaveAndClose } from '@/hooks/data/useSaveAndClose';
import { useBodyFigures, useDailyTargets } from '@/hooks/nutrition/useTargets';
import { useToday } from '@/hooks/runtime/useClock';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { getText } from '@/i18n/getText';
import { listTargetChanges } from '@/lib/db/nutrition/targets';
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
  const title = getText('nutrition.targets.title');
  const targetsQuery = useDailyTargets(today);
  const figuresQuery = useBodyFigures(today);
  return (
    <QueryScreen title={title} query={targetsQuery}>
      {(targets) => (
        <QueryScreen title={title} query={figuresQuery}>
          {(figures) => <TargetsForm original={targets} figures={figures} />}
        </QueryScreen>
      )}
    </QueryScreen>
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
  const { database } = useUserRuntime();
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
      onSubmit={async (targets) =>
        saveAndClose(
          await database.read((db) => listTargetChanges(db, targets, today)),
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
