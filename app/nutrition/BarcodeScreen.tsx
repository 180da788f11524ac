import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraPreview } from '@/components/nutrition/camera/CameraPreview';
import { Button } from '@/components/ui/controls/Button';
import { TextField } from '@/components/ui/fields/TextField';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { RADIUS } from '@/constants/layout';
import { useFoodForms } from '@/hooks/nutrition/useFoodForms';
import { useSelectedDate } from '@/hooks/nutrition/useSelectedDate';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import { findFoodByBarcode } from '@/lib/db/nutrition/foods';
import { type BarcodeResult, normalizeBarcode } from '@/lib/domain/nutrition/barcode';
import { suggestFood } from '@/lib/domain/nutrition/suggestions';
import type { ScreenProps } from '@/types/navigation/root';
import type { ScannedBarcode } from '@/types/services/nutrition';

const FRAME_HEIGHT_FRACTION = 0.58;

export function BarcodeScreen({ navigation, route }: ScreenProps<'Barcode'>): ReactElement {
  const { database, services } = useUserRuntime();
  const { colors } = useTheme();
  const [localDate] = useSelectedDate(route.params.localDate);
  const forms = useFoodForms(localDate);
  const [typedText, setTypedText] = useState('');
  const [typedError, setTypedError] = useState<BarcodeResult['error']>();

  const lookup = useAction(async (barcode: string) => {
    const food = await database.read((db) => findFoodByBarcode(db, services.foodSource, barcode));
    // The camera keeps reporting frames while the screen slides out.
    if (!navigation.isFocused()) return;
    services.haptics.playHaptic('success');
    if (food)
      navigation.replace(
        'FoodAmount',
        forms.getAmountParams(suggestFood(food), { source: 'barcode' }),
      );
    else navigation.replace('ManualFood', forms.getManualParams({ barcode }));
  });

  /** A misread is ignored, because the next frame usually reads correctly. */
  function lookUpScannedBarcode({ digits, isUpcE }: ScannedBarcode): void {
    const { barcode } = normalizeBarcode(digits, isUpcE);
    if (barcode) void lookup.run(barcode);
  }

  function lookUpTypedBarcode(): void {
    const { barcode, error } = normalizeBarcode(typedText);
    setTypedError(error);
    if (barcode) void lookup.run(barcode);
  }

  return (
    <DetailScreen
      title={getText('nutrition.barcode.title')}
      footer={
        <>
          <TextField
            label={getText('nutrition.barcode.label')}
            placeholder={getText('nutrition.barcode.placeholder')}
            inputMode="numeric"
            value={typedText}
            error={typedError && getText(`nutrition.barcode.errors.${typedError}`)}
            onChangeText={(text) => {
              setTypedText(text);
              setTypedError(undefined);
            }}
            onSubmitEditing={lookUpTypedBarcode}
          />
          <Button label={getText('nutrition.barcode.submit')} onPress={lookUpTypedBarcode} />
        </>
      }
    >
      <CameraPreview
        heightFraction={FRAME_HEIGHT_FRACTION}
        caption={getText('nutrition.barcode.hint')}
        onBarcode={lookUpScannedBarcode}
      >
        <View style={[styles.guide, { borderColor: colors.onAccent }]} />
      </CameraPreview>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  guide: { width: '78%', height: '34%', borderWidth: 3, borderRadius: RADIUS.button },
});
