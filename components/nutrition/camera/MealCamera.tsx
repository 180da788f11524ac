import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useRef } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { AppText } from '@/components/ui/text/AppText';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';
import type { Photo, ViewfinderHandle } from '@/types/services/nutrition';
import { CameraPreview } from './CameraPreview';

export const MEAL_FRAME_HEIGHT_FRACTION = 0.62;

export function MealCamera({
  onPhoto,
}: {
  onPhoto: (photo: Photo) => Promise<void>;
}): ReactElement {
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const capture = useAction(async () => {
    if (viewfinderRef.current) await onPhoto(await viewfinderRef.current.takePhoto());
  });
  return (
    <CameraPreview
      ref={viewfinderRef}
      heightFraction={MEAL_FRAME_HEIGHT_FRACTION}
      caption={getText('nutrition.scan.hint')}
      controls={
        <>
          <Button
            size="large"
            icon={Camera}
            label={getText('nutrition.scan.shutter')}
            isLoading={capture.isPending}
            onPress={capture.run}
          />
          <AppText variant="caption" color="muted" isCentered>
            {getText('nutrition.scan.privacy')}
          </AppText>
        </>
      }
    />
  );
}
