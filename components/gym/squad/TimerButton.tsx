import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';
import { RoundSteppers } from '@/components/timer/setup/RoundSteppers';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { RowList } from '@/components/ui/layout/ListCard';
import { Sheet } from '@/components/ui/layout/Sheet';
import { useLocalValue } from '@/hooks/data/useLocalValue';
import { useStartTimer } from '@/hooks/timer/useTimer';
import { formatRounds } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { TIMER_SETTINGS } from '@/lib/db/timer/timerValues';

/** Lets a coach time rounds without leaving the coaching tabs. */
export function TimerButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [settings = TIMER_SETTINGS.defaultValue, saveSettings] = useLocalValue(TIMER_SETTINGS);
  const timerStart = useStartTimer();
  const title = getText('today.tabs.Timer');

  function startTimer(): void {
    setIsOpen(false);
    void timerStart.run(settings);
  }

  return (
    <>
      <IconButton variant="header" icon={Timer} label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={title}
          footer={
            <Button
              icon={Play}
              label={getText('gym.bookings.startTimer', { setup: formatRounds(settings) })}
              onPress={startTimer}
            />
          }
          onClose={() => setIsOpen(false)}
        >
          <RowList>
            <RoundSteppers
              setup={settings}
              onChange={(setup) => saveSettings({ ...settings, ...setup })}
            />
          </RowList>
        </Sheet>
      )}
    </>
  );
}
