import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { RoundSteppers } from '@/components/timer/setup/RoundSteppers';
import { FormChipField } from '@/components/ui/fields/FormFields';
import { ListCard } from '@/components/ui/layout/ListCard';
import { getText } from '@/i18n/getText';
import { ROUND_SESSION_TYPES } from '@/lib/domain/session/session';
import { SETUP_FIELDS } from '@/lib/domain/timer/roundSetup';
import type { Template } from '@/types/records';

export function RoundFields(): ReactElement {
  const { control, setValue } = useFormContext<Template>();
  const [roundCount, workSec, restSec] = useWatch({ control, name: SETUP_FIELDS });
  return (
    <>
      <FormChipField
        name="type"
        label={getText('history.form.type')}
        layout="fill"
        options={ROUND_SESSION_TYPES}
        getLabel={(type) => getText(`common.sessionTypes.${type}`)}
      />
      <ListCard>
        <RoundSteppers
          setup={{ roundCount, workSec, restSec }}
          onChange={(setup) =>
            SETUP_FIELDS.forEach((field) => setValue(field, setup[field], { shouldDirty: true }))
          }
        />
      </ListCard>
    </>
  );
}
