import type { ReactElement } from 'react';
import {
  type PanelProps,
  PanelSection,
  SelectControl,
  TextControl,
  ToggleControl,
} from '../panel/controls';
import { PHOTO_CONTENTS } from './photo.fake';
import { FOOD_TABLES } from './foodSource.fake';

export function NutritionPanel({ fakes: { camera, foodSource } }: PanelProps): ReactElement {
  const { controls } = camera;
  return (
    <PanelSection title="Camera and food">
      <ToggleControl label="Camera allowed" store={controls} field="isPermitted" />
      <ToggleControl label="Camera fails to start" store={controls} field="isBroken" />
      <TextControl label="Barcode on the packet" store={controls} field="barcode" />
      <button onClick={() => camera.showBarcode(controls.getState().barcode)}>
        Show the barcode to the camera
      </button>
      <SelectControl
        label="Next photo"
        store={controls}
        field="photoContent"
        options={PHOTO_CONTENTS}
      />
      <SelectControl
        label="Food table"
        store={foodSource.controls}
        field="table"
        options={FOOD_TABLES}
      />
    </PanelSection>
  );
}
