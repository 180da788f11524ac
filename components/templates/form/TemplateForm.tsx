import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormTextField } from '@/components/ui/fields/FormFields';
import { Columns } from '@/components/ui/layout/Columns';
import { ListCard } from '@/components/ui/layout/ListCard';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useDeletion } from '@/hooks/data/useDeletion';
import { useSaveAndClose } from '@/hooks/data/useSaveAndClose';
import { getText } from '@/i18n/getText';
import { createChange } from '@/lib/db/records';
import { ROUND_SETUP_LIMITS } from '@/lib/domain/timer/roundSetup';
import { getTemplateFeature } from '@/lib/domain/timer/templates';
import type { Template } from '@/types/records';
import { TemplateSummary } from '../TemplateSummary';
import { FormStepper } from './FormStepper';
import { RoundFields } from './RoundFields';
import { StationFields } from './StationFields';
import { createTemplateSchema } from './templateSchema';

export function TemplateForm({
  original,
  isNew,
}: {
  original: Template;
  isNew?: boolean;
}): ReactElement {
  const saveAndClose = useSaveAndClose();
  const form = useForm({ resolver: zodResolver(createTemplateSchema()), defaultValues: original });
  const feature = getTemplateFeature(original);
  const deletion = useDeletion('template', original, getText(`timer.${feature}.delete`));
  const saveTemplate = (template: Template): Promise<void> =>
    saveAndClose([createChange('template', template)], getText(`timer.${feature}.saved`));

  return (
    <FormScreen
      form={form}
      width="wide"
      title={getText(`timer.${feature}.${isNew ? 'new' : 'edit'}`)}
      deletion={isNew ? undefined : deletion}
      onSubmit={saveTemplate}
    >
      <Columns
        first={
          <>
            <LiveSummary />
            <FormTextField
              name="name"
              label={getText('timer.templates.name')}
              placeholder={getText(`timer.${feature}.namePlaceholder`)}
            />
            {original.stations && (
              <ListCard>
                <FormStepper
                  name="roundCount"
                  label={getText('timer.circuits.laps')}
                  range={ROUND_SETUP_LIMITS.roundCount}
                />
              </ListCard>
            )}
          </>
        }
        second={original.stations ? <StationFields /> : <RoundFields />}
      />
    </FormScreen>
  );
}

function LiveSummary(): ReactElement {
  return <TemplateSummary template={useWatch({ compute: (values: Template) => values })} />;
}
