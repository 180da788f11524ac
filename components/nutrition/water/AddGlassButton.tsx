import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { useLogWater } from '@/hooks/nutrition/useWater';
import { getText } from '@/i18n/getText';
import type { LocalDate } from '@/lib/domain/common/dates';
import { GLASS_ML } from '@/lib/domain/nutrition/amounts';

export function AddGlassButton({ localDate }: { localDate: LocalDate }): ReactElement {
  const logging = useLogWater(localDate);
  return (
    <Button
      variant="secondary"
      size="small"
      icon={Plus}
      label={`${GLASS_ML} ${getText('nutrition.units.ml')}`}
      accessibilityLabel={getText('nutrition.water.addLabel', { ml: GLASS_ML })}
      onPress={() => logging.run(GLASS_ML)}
    />
  );
}
