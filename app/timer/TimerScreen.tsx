import Bookmark from 'lucide-react-native/icons/bookmark';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { StrapSettingsRow } from '@/components/heart-rate/StrapSettingsRow';
import { getStrapStatusText } from '@/components/heart-rate/strapText';
import { SavedTemplatesCard } from '@/components/templates/SavedTemplatesCard';
import { PresetRow } from '@/components/timer/setup/PresetRow';
import { RestrictionNotices } from '@/components/timer/setup/RestrictionNotices';
import { RoundSteppers } from '@/components/timer/setup/RoundSteppers';
import { SetupCard } from '@/components/timer/setup/SetupCard';
import { SoundButton } from '@/components/timer/setup/SoundButton';
import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/ChipGroup';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Stepper } from '@/components/ui/controls/Stepper';
import { Columns } from '@/components/ui/layout/Columns';
import { ListCard } from '@/components/ui/layout/ListCard';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { useLocalValue } from '@/hooks/data/useLocalValue';
import { useStrap } from '@/hooks/heart-rate/useStrap';
import { useStartTimer, useTimer } from '@/hooks/timer/useTimer';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import { getText } from '@/i18n/getText';
import { TIMER_SETTINGS, type TimerSettings } from '@/lib/db/timer/timerValues';
import { formatClock } from '@/lib/domain/common/duration';
import { ROUND_SESSION_TYPES } from '@/lib/domain/session/session';

const PREPARATION_RANGE_SEC = { min: 0, max: 60 };
const PREPARATION_STEP_SEC = 5;

export function TimerScreen(): ReactElement {
  const [settings = TIMER_SETTINGS.defaultValue, saveSettings] = useLocalValue(TIMER_SETTINGS);
  const isTablet = useIsTablet();
  const updateSettings = (fields: Partial<TimerSettings>): void =>
    saveSettings({ ...settings, ...fields });
  const templates = <SavedTemplatesCard type={settings.type} />;
  return (
    <TimerFrame settings={settings}>
      <Columns
        first={
          <>
            <SetupCard setup={settings} onChange={updateSettings} />
            <RestrictionNotices restrictions={['notifications']} />
            <ChipGroup
              label={getText('history.form.type')}
              layout="scroll"
              options={ROUND_SESSION_TYPES}
              value={settings.type}
              getLabel={(type) => getText(`common.sessionTypes.${type}`)}
              onChange={(type) => updateSettings({ type })}
            />
            {(isTablet || settings.type === 'circuit') && templates}
          </>
        }
        second={
          <>
            <ListCard>
              <RoundSteppers setup={settings} onChange={updateSettings} />
            </ListCard>
            <PresetRow setup={settings} onChange={updateSettings} />
            <ListCard>
              <Stepper
                label={getText('timer.setup.preparationSec')}
                value={settings.preparationSec}
                range={PREPARATION_RANGE_SEC}
                step={PREPARATION_STEP_SEC}
                formatValue={formatClock}
                onChange={(preparationSec) => updateSettings({ preparationSec })}
              />
              <StrapSettingsRow />
            </ListCard>
            {!isTablet && settings.type !== 'circuit' && templates}
          </>
        }
      />
    </TimerFrame>
  );
}

/** Takes the form as `children`, so that a new bpm in the caption does not render it again. */
function TimerFrame({
  settings,
  children,
}: {
  settings: TimerSettings;
  children: ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  const strapText = useStrap((status) => status.pairedStrap && getStrapStatusText(status));
  const isRunning = useTimer((status) => status.run !== null);
  const timerStart = useStartTimer();
  return (
    <TabScreen
      title={getText('timer.title')}
      caption={strapText ?? getText('timer.caption')}
      actions={
        <>
          <IconButton
            variant="header"
            icon={Bookmark}
            label={getText('timer.templates.title')}
            onPress={() => navigation.navigate('Templates')}
          />
          <SoundButton />
        </>
      }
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
      {children}
    </TabScreen>
  );
}
