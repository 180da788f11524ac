import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { CampCards } from '@/components/camp/CampCards';
import { formatCampProgress } from '@/components/camp/campText';
import { IconButton } from '@/components/ui/controls/IconButton';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { FEATURE_STYLES } from '@/constants/paidFeatures';
import { useCampOverview } from '@/hooks/camp/useCamps';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import { selectCurrentCamp } from '@/lib/domain/camp/camp';

export function CampScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const query = useCampOverview();
  const camp = selectCurrentCamp(query.data?.camps ?? [], today);

  return (
    <TabScreen
      title={getText('today.tabs.Camp')}
      caption={camp ? formatCampProgress(camp, today) : getText('camp.empty.caption')}
      actions={
        camp && (
          <>
            <IconButton
              variant="header"
              icon={FEATURE_STYLES.camp_comparison.icon}
              label={getText('camp.tools.camp_comparison')}
              onPress={() => navigation.navigate('CampComparison', { campId: camp.id })}
            />
            <IconButton
              variant="header"
              icon={Pencil}
              label={getText('camp.form.edit')}
              onPress={() => navigation.navigate('CampForm', { campId: camp.id })}
            />
          </>
        )
      }
    >
      <QueryView query={query}>
        {(overview) => <CampCards {...overview} currentCamp={camp} />}
      </QueryView>
    </TabScreen>
  );
}
