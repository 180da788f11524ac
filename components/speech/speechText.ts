import type { LucideIcon } from 'lucide-react-native';
import { formatFoodQuantity, formatKcal } from '@/components/nutrition/nutritionText';
import { CAMP_STYLES } from '@/constants/camp';
import type { ColorName } from '@/constants/colors';
import { NUTRITION_STYLES } from '@/constants/nutrition';
import { SESSION_TYPE_STYLES } from '@/constants/sessionTypes';
import {
  formatInteger,
  formatRelativeDate,
  formatRounds,
  formatTime,
  joinDetails,
} from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { type LocalDate, toLocalDate } from '@/lib/domain/common/dates';
import { getDistanceQuantity } from '@/lib/domain/common/distance';
import { formatClock, formatMinutesInput } from '@/lib/domain/common/duration';
import { formatQuantity, formatWeight } from '@/lib/domain/common/weight';
import type { SpokenItem } from '@/lib/domain/speech/spokenItem';
import type { SquadMember } from '@/lib/domain/speech/terms/personTerms';
import { getRoundSetup, type RoundSetup } from '@/lib/domain/timer/roundSetup';
import type { DistanceUnit, Profile, Session } from '@/types/records';

interface ItemDescription {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  details: string;
}

export function formatDayAndTime(instant: string, today: LocalDate): string {
  return `${formatRelativeDate(toLocalDate(Date.parse(instant)), today)}\u00a0${formatTime(instant)}`;
}

export function formatSessionName({ type = 'other', mode }: Partial<Session>): string {
  return getText(mode ? `common.modes.${mode}` : `common.sessionTypes.${type}`);
}

export function formatSessionFields(
  { rounds, distanceM, durationSec, rpe, sparringPartner }: Partial<Session>,
  unit: DistanceUnit,
): string {
  return joinDetails(
    rounds?.length ? formatSetup(getRoundSetup(rounds)) : null,
    distanceM ? formatQuantity(getDistanceQuantity(distanceM, unit)) : null,
    durationSec ? formatMinutes(durationSec) : null,
    rpe ? getText('history.details.rpe', { rpe }) : null,
    sparringPartner && getText('speech.review.partner', { name: sparringPartner }),
  );
}

export function describeItem(
  item: SpokenItem,
  { distanceUnit, weightUnit }: Profile,
  squad: SquadMember[],
): ItemDescription {
  const { type, record } = item;
  switch (type) {
    case 'session':
      return {
        ...SESSION_TYPE_STYLES[record.type],
        title: formatSessionName(record),
        details: formatSessionFields(record, distanceUnit),
      };
    case 'food_entry':
      return {
        ...NUTRITION_STYLES.food,
        title: record.name,
        details: joinDetails(formatFoodQuantity(record), formatKcal(record.kcal)),
      };
    case 'water_entry':
      return {
        ...NUTRITION_STYLES.water,
        title: getText('nutrition.water.title'),
        details: `${formatInteger(record.ml)} ${getText('nutrition.units.ml')}`,
      };
    case 'weigh_in':
      return {
        ...CAMP_STYLES.weight,
        title: getText('speech.review.weighIn'),
        details: formatWeight(record.kg, weightUnit),
      };
    default:
      return {
        ...SESSION_TYPE_STYLES[record.type],
        title: formatSessionName({ type: record.type }),
        details: joinDetails(
          type === 'booking' &&
            squad
              .flatMap(({ userId, name }) => (record.fighterIds.includes(userId) ? name : []))
              .join(', '),
          record.roundSetup && formatSetup(record.roundSetup),
          type === 'booking' && formatMinutes(record.durationMin * 60),
          record.venue,
        ),
      };
  }
}

function formatSetup(setup: RoundSetup): string {
  return getText('speech.review.rounds', {
    rounds: formatRounds(setup),
    rest: formatClock(setup.restSec),
  });
}

function formatMinutes(durationSec: number): string {
  return `${formatMinutesInput(durationSec)} ${getText('common.units.min')}`;
}
