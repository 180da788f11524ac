import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { DISABLED_OPACITY } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { getErrorText } from '@/i18n/getErrorText';
import { getText } from '@/i18n/getText';
import { hasErrorCode, isPermanentRefusal, NetworkError } from '@/lib/api/errors';
import { CameraFrame } from './CameraFrame';
import { MEAL_FRAME_HEIGHT_FRACTION } from './MealCamera';

const FAILED_FRAME_HEIGHT_FRACTION = 0.36;

interface ScanAttemptViewProps {
  photoUri: string;
  /** Undefined while the scan runs. */
  error: unknown;
  onRetry: () => void;
  onRetake: () => void;
  onSearch: () => void;
}

export function ScanAttemptView({
  photoUri,
  error,
  onRetry,
  onRetake,
  onSearch,
}: ScanAttemptViewProps): ReactElement {
  const { colors } = useTheme();
  const photo = <Image aria-hidden source={{ uri: photoUri }} style={styles.photo} />;
  if (error === undefined)
    return (
      <CameraFrame
        heightFraction={MEAL_FRAME_HEIGHT_FRACTION}
        caption={getText('nutrition.scan.scanning')}
      >
        {photo}
        <ActivityIndicator aria-hidden size="large" color={colors.onAccent} />
      </CameraFrame>
    );
  const canRetry = !isPermanentRefusal(error);
  return (
    <>
      <CameraFrame heightFraction={FAILED_FRAME_HEIGHT_FRACTION}>{photo}</CameraFrame>
      {error instanceof NetworkError ? (
        <Notice
          tone="danger"
          icon={WifiOff}
          title={getText('nutrition.scan.offlineTitle')}
          message={getText('nutrition.scan.offlineMessage')}
        />
      ) : (
        <Notice
          tone="danger"
          title={getText(
            hasErrorCode(error, 'meal_not_recognized')
              ? 'nutrition.scan.notRecognizedTitle'
              : 'nutrition.scan.failedTitle',
          )}
          message={getErrorText(error)}
        />
      )}
      {canRetry && <Button label={getText('common.retry')} onPress={onRetry} />}
      <Button
        variant={canRetry ? 'secondary' : 'primary'}
        label={getText('nutrition.scan.retake')}
        onPress={onRetake}
      />
      <Button variant="plain" label={getText('nutrition.scan.searchInstead')} onPress={onSearch} />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', width: '100%', height: '100%', opacity: DISABLED_OPACITY },
});
