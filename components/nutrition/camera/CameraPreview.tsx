import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/controls/IconButton';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Card } from '@/components/ui/layout/Card';
import { SPACING } from '@/constants/layout';
import { useCameraPermission } from '@/hooks/nutrition/useCameraPermission';
import { useServices } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';
import type { ViewfinderProps } from '@/types/services/nutrition';
import { CameraFrame, type CameraFrameProps } from './CameraFrame';

interface CameraPreviewProps extends CameraFrameProps, Pick<ViewfinderProps, 'ref' | 'onBarcode'> {
  /** Shown under the frame once the camera has started. */
  controls?: ReactNode;
}

/** The viewfinder with its torch, or the reason that there is none. */
export function CameraPreview(props: CameraPreviewProps): ReactElement {
  const { appHost } = useServices();
  const permission = useCameraPermission();
  const settings = useAction(appHost.openSystemSettings);
  const [hasFailed, setHasFailed] = useState(false);
  // Only one camera preview can be active, so a covered screen releases its own.
  const isFocused = useIsFocused();
  return (
    <QueryView query={permission}>
      {(isGranted) => {
        if (isGranted && !hasFailed)
          return isFocused && <ActiveCamera {...props} onFailure={() => setHasFailed(true)} />;
        const problem = isGranted ? 'failed' : 'denied';
        return (
          <Card>
            <EmptyState
              icon={CameraOff}
              color="slate"
              title={getText(`nutrition.camera.${problem}Title`)}
              message={getText(`nutrition.camera.${problem}Message`)}
              action={
                isGranted
                  ? { label: getText('common.retry'), onPress: () => setHasFailed(false) }
                  : { label: getText('common.openSettings'), onPress: settings.run }
              }
            />
          </Card>
        );
      }}
    </QueryView>
  );
}

function ActiveCamera({
  ref,
  onBarcode,
  onFailure,
  controls,
  children,
  ...frameProps
}: CameraPreviewProps & Pick<ViewfinderProps, 'onFailure'>): ReactElement {
  const { Viewfinder } = useServices().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isReady, setIsReady] = useState(false);
  return (
    <>
      <CameraFrame {...frameProps}>
        <Viewfinder
          ref={ref}
          isTorchOn={isTorchOn}
          onBarcode={onBarcode}
          onReady={() => setIsReady(true)}
          onFailure={onFailure}
        />
        {children}
        <View style={styles.torch}>
          <IconButton
            icon={Flashlight}
            variant={isTorchOn ? 'contrast' : 'secondary'}
            label={getText(isTorchOn ? 'nutrition.camera.torchOff' : 'nutrition.camera.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </CameraFrame>
      {isReady && controls}
    </>
  );
}

const styles = StyleSheet.create({
  torch: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
