import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/layout/ListRow';
import { CAMP_STYLES } from '@/constants/camp';
import { useHealthImport } from '@/hooks/readiness/useHealthImport';
import { useServices } from '@/hooks/runtime/useRuntime';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';

export function HealthSettingsRow(): ReactElement {
  const navigation = useAppNavigation();
  const { provider } = useServices().healthStore;
  const { data, isError } = useHealthImport();
  const state = isError ? 'failed' : data?.state;

  return (
    <ListRow
      {...CAMP_STYLES.health}
      title={getText(`camp.health.providers.${provider}.name`)}
      subtitle={state && getText(`camp.health.states.${state}`)}
      onPress={() => navigation.navigate('Health')}
    />
  );
}
