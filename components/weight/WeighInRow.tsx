import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/ui/layout/ListRow';
import { Metric } from '@/components/ui/text/Metric';
import { CAMP_STYLES } from '@/constants/camp';
import { useProfile } from '@/hooks/account/useProfile';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatTime } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { getWeightQuantity } from '@/lib/domain/common/weight';
import type { WeighIn } from '@/types/records';

interface WeighInRowProps extends Partial<Pick<ListRowProps, 'title'>> {
  weighIn: WeighIn;
}

export function WeighInRow({
  weighIn,
  title = getText('camp.weighIn.title'),
}: WeighInRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { weightUnit } = useProfile();

  return (
    <ListRow
      {...CAMP_STYLES.weight}
      title={title}
      subtitle={formatTime(weighIn.measuredAt)}
      trailing={<Metric variant="metricSmall" {...getWeightQuantity(weighIn.kg, weightUnit)} />}
      onPress={() => navigation.navigate('WeighInForm', { weighInId: weighIn.id })}
    />
  );
}
