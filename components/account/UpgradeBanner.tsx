import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { SectionLabel } from '@/components/ui/text/SectionLabel';
import { FEATURE_STYLES } from '@/constants/paidFeatures';
import { useFeatureAccess } from '@/hooks/account/useAccount';
import { useProfile } from '@/hooks/account/useProfile';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { DARK_THEME, ThemeContext } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import { isMinor } from '@/lib/domain/account/profile';

/** The free tier's ad. Minors never see it. */
export function UpgradeBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const { dob } = useProfile();
  const today = useToday();
  if (useFeatureAccess('no_ads') === 'allowed' || isMinor(dob, today)) return null;
  return (
    <ThemeContext value={DARK_THEME}>
      <ListCard>
        <ListRow
          {...FEATURE_STYLES.no_ads}
          title={getText('account.banner.title')}
          subtitle={getText('account.banner.message')}
          trailing={<SectionLabel>{getText('account.banner.label')}</SectionLabel>}
          onPress={() => navigation.navigate('Paywall')}
        />
      </ListCard>
    </ThemeContext>
  );
}
