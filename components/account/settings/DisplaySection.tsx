import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ChipGroup } from '@/components/ui/controls/ChipGroup';
import { Card } from '@/components/ui/layout/Card';
import { useProfile } from '@/hooks/account/useProfile';
import { useAppRuntime, useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';
import { DISTANCE_UNITS } from '@/lib/domain/common/distance';
import { WEIGHT_UNITS } from '@/lib/domain/common/weight';
import { THEME_PREFERENCES } from '@/lib/stores/themeStore';
import type { Profile } from '@/types/records';

export function DisplaySection(): ReactElement {
  const { id, weightUnit, distanceUnit } = useProfile();
  const { records } = useUserRuntime();
  const { preference, savePreference } = useStore(useAppRuntime().themeStore);
  const profileUpdate = useAction((fields: Partial<Profile>) =>
    records.updateRecord('profile', id, fields),
  );
  const themeUpdate = useAction(savePreference);
  return (
    <>
      <Card label={getText('account.settings.units')}>
        <ChipGroup
          label={getText('account.settings.weightUnit')}
          layout="fill"
          options={WEIGHT_UNITS}
          value={weightUnit}
          getLabel={(unit) => getText(`account.units.${unit}`)}
          onChange={(unit) => profileUpdate.run({ weightUnit: unit })}
        />
        <ChipGroup
          label={getText('account.settings.distanceUnit')}
          layout="fill"
          options={DISTANCE_UNITS}
          value={distanceUnit}
          getLabel={(unit) => getText(`account.units.${unit}`)}
          onChange={(unit) => profileUpdate.run({ distanceUnit: unit })}
        />
      </Card>
      <Card label={getText('account.settings.theme')}>
        <ChipGroup
          label={getText('account.settings.theme')}
          layout="fill"
          options={THEME_PREFERENCES}
          value={preference}
          getLabel={(option) => getText(`account.themes.${option}`)}
          onChange={themeUpdate.run}
        />
      </Card>
    </>
  );
}
