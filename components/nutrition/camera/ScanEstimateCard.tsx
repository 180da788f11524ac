import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/components/ui/layout/Card';
import { AppText } from '@/components/ui/text/AppText';
import { getText } from '@/i18n/getText';
import { createMacrosSchema } from '../forms/macroSchemas';
import { MacroSummary } from '../forms/MacroSummary';

/** The form field "macros" of a scan under review, as it is corrected. */
export function ScanEstimateCard(): ReactElement {
  const macros = createMacrosSchema(null).safeParse(useWatch({ name: 'macros' })).data ?? null;
  return (
    <Card label={getText('nutrition.scan.estimate')}>
      <MacroSummary macros={macros} />
      <AppText variant="caption" color="muted">
        {getText('nutrition.scan.reviewNotice')}
      </AppText>
    </Card>
  );
}
