import CupSoda from 'lucide-react-native/icons/cup-soda';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Milk from 'lucide-react-native/icons/milk';
import { type ReactElement, useState } from 'react';
import { ActionTile } from '@/components/ui/controls/ActionTile';
import { Button } from '@/components/ui/controls/Button';
import { RangeSlider } from '@/components/ui/controls/RangeSlider';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Stack';
import { useLogWater } from '@/hooks/nutrition/useWater';
import { formatInteger } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { LocalDate } from '@/lib/domain/common/dates';
import { GLASS_ML } from '@/lib/domain/nutrition/amounts';

const QUICK_AMOUNTS = [
  { icon: GlassWater, ml: GLASS_ML },
  { icon: CupSoda, ml: 500 },
  { icon: Milk, ml: 750 },
];
const SLIDER_RANGE_ML = { min: 50, max: 1500 };
const INITIAL_SLIDER_ML = 400;

export function AddWaterCard({ localDate }: { localDate: LocalDate }): ReactElement {
  const logging = useLogWater(localDate);
  const [sliderMl, setSliderMl] = useState(INITIAL_SLIDER_ML);
  return (
    <Card>
      <Row gap="sm">
        {QUICK_AMOUNTS.map(({ icon, ml }) => (
          <ActionTile
            key={ml}
            icon={icon}
            color="sky"
            label={`+ ${ml} ${getText('nutrition.units.ml')}`}
            onPress={() => logging.run(ml)}
          />
        ))}
      </Row>
      <RangeSlider
        label={getText('nutrition.water.otherAmount')}
        color="sky"
        value={sliderMl}
        range={SLIDER_RANGE_ML}
        step={SLIDER_RANGE_ML.min}
        onChange={setSliderMl}
      />
      <Button
        label={getText('nutrition.water.add', { ml: formatInteger(sliderMl) })}
        onPress={() => logging.run(sliderMl)}
      />
    </Card>
  );
}
