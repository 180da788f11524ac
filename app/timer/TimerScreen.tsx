import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { PresetRow } from '@/components/timer/setup/PresetRow';
import { RoundSteppers } from '@/components/timer/setup/RoundSteppers';
import { SetupCard } from '@/components/timer/setup/SetupCard';
import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/ChipGroup';
import { Stepper } from '@/components/ui/controls/Stepper';
import { Columns } from '@/components/ui/layout/Columns';
import { ListCard } from '@/components/ui/layout/ListCard';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { useLocalValue } from '@/hooks/data/useLocalValue';
import { useStartTimer, useTimer } from '@/hooks/timer/useTimer';
import { getText } from '@/i18n/getText';
import { TIMER_SETTINGS, type TimerSettings } from '@/lib/db/timer/timerValues';
import { formatClock } from '@/lib/domain/common/duration';
import { ROUND_SESSION_TYPES } from '@/lib/domain/session/session';

const PREPARATION_RANGE_SEC = { min: 0, max: 60 };
const PREPARATION_STEP_SEC = 5;

export function TimerScreen(): ReactElement {
  const [settings = TIMER_SETTINGS.defaultValue, saveSettings] = useLocalValue(TIMER_SETTINGS);
  const isRunning = useTimer((status) => status.run !== null);
  const timerStart = useStartTimer();
  const updateSettings = (fields: Partial<TimerSettings>): void =>
    saveSettings({ ...settings, ...fields });
  return (
    <TabScreen
      title={getText('timer.title')}
      caption={getText('timer.caption')}
      footer={
        <Button
          variant="contrast"
          size="large"
          icon={Play}
          label={getText(isRunning ? 'timer.setup.backToTimer' : 'timer.setup.start')}
          onPress={() => timerStart.run(settings)}
        />
      }
    >
      <Columns
        first={
          <>
            <SetupCard setup={settings} onChange={updateSettings} />
            <ChipGroup
              label={getText('history.form.type')}
              layout="scroll"
              options={ROUND_SESSION_TYPES}
              value={settings.type}
              getLabel={(type) => getText(`common.sessionTypes.${type}`)}
              onChange={(type) => updateSettings({ type })}
            />
          </>
        }
        second={
          <>
            <ListCard>
              <RoundSteppers setup={settings} onChange={updateSettings} />
              <Stepper
                label={getText('timer.setup.preparationSec')}
                value={settings.preparationSec}
                range={PREPARATION_RANGE_SEC}
                step={PREPARATION_STEP_SEC}
                formatValue={formatClock}
                onChange={(preparationSec) => updateSettings({ preparationSec })}
              />
            </ListCard>
            <PresetRow setup={settings} onChange={updateSettings} />
          </>
        }
      />
    </TabScreen>
  );
}
