import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { DayTotalsCard } from '@/components/nutrition/day/DayTotalsCard';
import { FoodEntryRow } from '@/components/nutrition/FoodEntryRow';
import { formatGrams, formatKcal, formatLitres } from '@/components/nutrition/nutritionText';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Row } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { NUTRITION_STYLES } from '@/constants/nutrition';
import { useToday } from '@/hooks/runtime/useClock';
import { formatRelativeDate, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { addLocalDays } from '@/lib/domain/common/dates';
import { sumBy } from '@/lib/domain/common/numbers';
import { MACRO_NAMES, sumMacros } from '@/lib/domain/nutrition/macros';
import type { FighterRecords } from '@/types/gym';

// The server sends one week of food and water.
const MAX_DAYS_AGO = 6;

export function FoodSection({
  foodEntries,
  waterEntries,
  targets,
}: NonNullable<FighterRecords['nutrition']>): ReactElement {
  const today = useToday();
  const [daysAgo, setDaysAgo] = useState(0);
  const localDate = addLocalDays(today, -daysAgo);
  const entries = foodEntries.filter((entry) => entry.localDate === localDate);
  const waterMl = sumBy(waterEntries, (entry) => (entry.localDate === localDate ? entry.ml : 0));
  const totals = sumMacros(entries);
  // A target's id is the date from which it applies.
  const target = targets.find(({ id }) => id <= localDate);
  const macroTexts = MACRO_NAMES.map(
    (name) => `${getText(`nutrition.macros.${name}`)} ${formatGrams(totals[name])}`,
  );
  return (
    <>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={getText('gym.fighter.previousDay')}
          isDisabled={daysAgo === MAX_DAYS_AGO}
          onPress={() => setDaysAgo(daysAgo + 1)}
        />
        <AppText role="heading" variant="cardTitle">
          {formatRelativeDate(localDate, today)}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={getText('gym.fighter.nextDay')}
          isDisabled={daysAgo === 0}
          onPress={() => setDaysAgo(daysAgo - 1)}
        />
      </Row>
      {target && <DayTotalsCard isReadOnly totals={totals} targets={target} />}
      <ListCard>
        {entries.length === 0 ? (
          <ListRow {...NUTRITION_STYLES.food} title={getText('gym.fighter.noFood')} />
        ) : (
          <ListRow
            {...NUTRITION_STYLES.food}
            title={formatKcal(totals.kcal)}
            subtitle={joinDetails(...macroTexts)}
          />
        )}
        <ListRow
          {...NUTRITION_STYLES.water}
          title={getText('gym.fighter.water', { litres: formatLitres(waterMl) })}
        />
        {entries.map((entry) => (
          <FoodEntryRow key={entry.id} isReadOnly hidesIcon entry={entry} />
        ))}
      </ListCard>
    </>
  );
}
