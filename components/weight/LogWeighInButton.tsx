import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { CAMP_STYLES } from '@/constants/camp';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';

export function LogWeighInButton(
  props: Pick<ComponentProps<typeof Button>, 'variant' | 'size'>,
): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Button
      {...props}
      icon={CAMP_STYLES.weight.icon}
      label={getText('camp.weighIn.log')}
      onPress={() => navigation.navigate('WeighInForm')}
    />
  );
}
