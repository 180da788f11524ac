import type { ReactElement } from 'react';
import { ActionTile } from '@/components/ui/controls/ActionTile';
import { Row } from '@/components/ui/layout/Stack';
import { NUTRITION_STYLES } from '@/constants/nutrition';
import { useScanUpgrade, useScanUsage } from '@/hooks/nutrition/useMealScan';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import type { LocalDate } from '@/lib/domain/common/dates';
import { countScansLeft } from '@/lib/domain/nutrition/scans';

export function AddFoodTiles({ localDate }: { localDate: LocalDate }): ReactElement {
  const navigation = useAppNavigation();
  const openUpgrade = useScanUpgrade();
  const usage = useScanUsage().data;
  const scansLeft = usage?.isAvailable ? countScansLeft(usage) : null;

  function openScan(): void {
    if (scansLeft === 0 && openUpgrade) openUpgrade();
    else navigation.navigate('MealScan', { localDate });
  }

  return (
    <Row gap="sm">
      <ActionTile
        {...NUTRITION_STYLES.search}
        label={getText('common.search')}
        onPress={() => navigation.navigate('FoodSearch', { localDate })}
      />
      <ActionTile
        {...NUTRITION_STYLES.barcode}
        label={getText('nutrition.barcode.title')}
        onPress={() => navigation.navigate('Barcode', { localDate })}
      />
      <ActionTile
        {...NUTRITION_STYLES.scan}
        label={
          scansLeft === null
            ? getText('nutrition.scan.tile')
            : getText('nutrition.scan.tileWithCount', { count: scansLeft })
        }
        onPress={openScan}
      />
    </Row>
  );
}
