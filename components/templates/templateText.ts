import { formatRounds, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { formatClock } from '@/lib/domain/common/duration';
import { getRoundsDurationSec } from '@/lib/domain/session/session';
import { buildSetupRounds, type TimerSetup } from '@/lib/domain/timer/templates';

export function describeTemplate(template: TimerSetup): string {
  const { stations, roundCount, restSec } = template;
  if (!stations) {
    const restText = getText(restSec > 0 ? 'timer.templates.rest' : 'timer.templates.noRest', {
      time: formatClock(restSec),
    });
    return joinDetails(formatRounds(template), restText);
  }
  return joinDetails(
    getText('timer.circuits.stationCount', { count: stations.length }),
    getText('timer.circuits.lapCount', { count: roundCount }),
  );
}

export function formatTemplateDuration(template: TimerSetup): string {
  return formatClock(getRoundsDurationSec(buildSetupRounds(template)));
}
