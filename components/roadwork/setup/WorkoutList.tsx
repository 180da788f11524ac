import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LockedFeature } from '@/components/account/LockedFeature';
import { ReadOnlyNotice } from '@/components/account/ReadOnlyNotice';
import { IconButton } from '@/components/ui/controls/IconButton';
import { IconTile } from '@/components/ui/layout/IconTile';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useFeatureAccess, useFeatureGuard } from '@/hooks/account/useAccount';
import { useDeleteRecord } from '@/hooks/data/useRecords';
import { useAction } from '@/hooks/ui/useAction';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import { formatEfforts, formatIntervalLength } from '@/lib/stores/roadwork/recordingText';
import type { IntervalPlan } from '@/types/records';

interface WorkoutListProps {
  plans: IntervalPlan[];
  /** Null selects steady roadwork. */
  selectedPlanId: string | null;
  onSelect: (planId: string | null) => void;
}

export function WorkoutList({ plans, selectedPlanId, onSelect }: WorkoutListProps): ReactElement {
  const navigation = useAppNavigation();
  const isAllowed = useFeatureAccess('interval_roadwork') === 'allowed';
  const runGuarded = useFeatureGuard('interval_roadwork');
  const deleteRecord = useDeleteRecord();
  const deletion = useAction((planId: string) =>
    deleteRecord('interval_plan', planId, getText('roadwork.intervals.deleted')),
  );
  if (!isAllowed && plans.length === 0) return <LockedFeature feature="interval_roadwork" />;

  const renderAction = ({ id, name }: IntervalPlan): ReactElement =>
    isAllowed ? (
      <IconButton
        icon={Pencil}
        label={getText('roadwork.intervals.editNamed', { name })}
        onPress={() => navigation.navigate('IntervalPlanForm', { planId: id })}
      />
    ) : (
      <IconButton
        icon={Trash}
        label={getText('roadwork.intervals.deleteNamed', { name })}
        onPress={() => deletion.run(id)}
      />
    );
  return (
    <>
      <ListCard label={getText('roadwork.intervals.workout')}>
        <ListRow
          leading={<SelectionMark isSelected={selectedPlanId === null} />}
          title={getText('roadwork.intervals.steady')}
          subtitle={getText('roadwork.intervals.steadyHint')}
          trailing={false}
          onPress={() => onSelect(null)}
        />
        {plans.map((plan) => (
          <ListRow
            key={plan.id}
            leading={<SelectionMark isSelected={selectedPlanId === plan.id} />}
            title={plan.name}
            subtitle={getText('roadwork.intervals.summary', {
              efforts: formatEfforts(plan),
              recovery: formatIntervalLength(plan.recovery),
            })}
            action={renderAction(plan)}
            onPress={() => runGuarded(() => onSelect(plan.id))}
          />
        ))}
        {isAllowed && (
          <ListRow
            icon={Plus}
            color="red"
            title={getText('roadwork.intervals.new')}
            subtitle={getText('roadwork.intervals.newHint')}
            onPress={() => navigation.navigate('IntervalPlanForm', {})}
          />
        )}
      </ListCard>
      <ReadOnlyNotice feature="interval_roadwork" />
    </>
  );
}

function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  if (!isSelected) return <IconTile icon={Circle} color="slate" />;
  return (
    <View role="img" aria-label={getText('roadwork.intervals.selected')}>
      <IconTile icon={CircleCheck} color="green" />
    </View>
  );
}
