import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { ActivityCard } from '@/components/roadwork/setup/ActivityCard';
import { RoadworkOverview } from '@/components/roadwork/setup/RoadworkOverview';
import { WorkoutList } from '@/components/roadwork/setup/WorkoutList';
import { Button } from '@/components/ui/controls/Button';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Columns } from '@/components/ui/layout/Columns';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { useFeatureAccess } from '@/hooks/account/useAccount';
import { useLocalValue } from '@/hooks/data/useLocalValue';
import { useRecording, useStartRecording } from '@/hooks/roadwork/useRecording';
import { useIntervalPlans, useRoadworkOverview } from '@/hooks/roadwork/useRoadworkQueries';
import { getText } from '@/i18n/getText';
import { ROADWORK_SETTINGS } from '@/lib/db/roadwork/roadworkValues';

export function RunScreen(): ReactElement {
  const [settings = ROADWORK_SETTINGS.defaultValue, saveSettings] =
    useLocalValue(ROADWORK_SETTINGS);
  const { mode, isIndoor, intervalPlanId } = settings;
  const plansQuery = useIntervalPlans();
  const overviewQuery = useRoadworkOverview();
  const isRecording = useRecording((status) => status.recording !== null);
  const recordingStart = useStartRecording();
  const hasIntervals = useFeatureAccess('interval_roadwork') === 'allowed';
  const selectedPlan =
    plansQuery.data?.find(({ id }) => hasIntervals && id === intervalPlanId) ?? null;
  return (
    <TabScreen
      title={getText('roadwork.title')}
      caption={getText('roadwork.caption')}
      footer={
        <Button
          variant="contrast"
          size="large"
          icon={Play}
          label={getText(
            isRecording
              ? 'roadwork.setup.backToRecording'
              : `roadwork.setup.start.${selectedPlan ? 'intervals' : mode}`,
          )}
          onPress={() => recordingStart.run({ mode, isIndoor, intervalSetup: selectedPlan })}
        />
      }
    >
      <Columns
        first={
          <>
            <ActivityCard
              settings={settings}
              onChange={(fields) => saveSettings({ ...settings, ...fields })}
            />
            <QueryView query={plansQuery}>
              {(plans) => (
                <WorkoutList
                  plans={plans}
                  selectedPlanId={selectedPlan?.id ?? null}
                  onSelect={(planId) => saveSettings({ ...settings, intervalPlanId: planId })}
                />
              )}
            </QueryView>
          </>
        }
        second={
          <QueryView query={overviewQuery}>
            {(overview) => <RoadworkOverview {...overview} />}
          </QueryView>
        }
      />
    </TabScreen>
  );
}
