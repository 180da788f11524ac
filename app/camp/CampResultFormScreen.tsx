import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { formatOpponent } from '@/components/camp/campText';
import { allowBlank, createWeightSchema } from '@/components/ui/fields/fieldSchemas';
import { FormChipField } from '@/components/ui/fields/FormFields';
import { FormWeightField } from '@/components/ui/fields/FormWeightField';
import { Card } from '@/components/ui/layout/Card';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { RecordLoader } from '@/components/ui/screens/RecordLoader';
import { useProfile } from '@/hooks/account/useProfile';
import { useSaveCamp } from '@/hooks/camp/useCampChanges';
import { useToday } from '@/hooks/runtime/useClock';
import { getText } from '@/i18n/getText';
import { FIGHT_RESULTS } from '@/lib/domain/camp/camp';
import { formatWeightLimit, getWeightQuantity } from '@/lib/domain/common/weight';
import type { ScreenProps } from '@/types/navigation/root';
import type { Camp } from '@/types/records';

export function CampResultFormScreen({ route }: ScreenProps<'CampResultForm'>): ReactElement {
  return (
    <RecordLoader type="camp" id={route.params.campId}>
      {(camp) => <ResultForm camp={camp} />}
    </RecordLoader>
  );
}

function ResultForm({ camp }: { camp: Camp }): ReactElement {
  const { weightUnit } = useProfile();
  const saveCamp = useSaveCamp();
  const canHaveResult = useToday() >= camp.fightDate;
  const { officialKg, result } = camp;
  const form = useForm({
    resolver: zodResolver(
      z.object({
        officialKg: allowBlank(createWeightSchema(weightUnit, officialKg ?? undefined)),
        result: z.enum(FIGHT_RESULTS).nullable(),
      }),
    ),
    defaultValues: {
      officialKg: officialKg === null ? '' : getWeightQuantity(officialKg, weightUnit).value,
      result,
    },
  });

  return (
    <FormScreen
      form={form}
      title={getText(canHaveResult ? 'camp.result.title' : 'camp.result.prompts.weight.title')}
      subtitle={formatOpponent(camp)}
      onSubmit={(values) => saveCamp({ ...camp, ...values })}
    >
      <Card>
        <FormWeightField
          name="officialKg"
          label={getText('camp.result.officialWeight')}
          hint={getText('camp.result.officialWeightHint', {
            limit: formatWeightLimit(camp.targetKg, weightUnit),
          })}
          unit={weightUnit}
        />
      </Card>
      {canHaveResult && (
        <Card>
          <FormChipField
            name="result"
            label={getText('camp.result.label')}
            options={[...FIGHT_RESULTS, null]}
            getLabel={(option) => getText(`camp.result.names.${option ?? 'pending'}`)}
          />
        </Card>
      )}
    </FormScreen>
  );
}
