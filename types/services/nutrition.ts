import type { ComponentType, Ref } from 'react';
import type { Food } from '@/lib/domain/nutrition/food';

export interface FoodSource {
  /** Returns the product that has a valid barcode, or the matches of any other text, best first. */
  find(queryOrBarcode: string): Promise<Food[]>;
  findById(id: string): Promise<Food | null>;
}

export interface ScannedBarcode {
  digits: string;
  isUpcE: boolean;
}

/** A JPEG that is already resized for upload. */
export interface Photo {
  uri: string;
  file: Blob;
  deleteFile(): void;
}

export interface ViewfinderHandle {
  /** Call it only after `onReady`. */
  takePhoto(): Promise<Photo>;
}

export interface ViewfinderProps {
  ref?: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  /** Called for every frame that shows a barcode. Without it, no barcodes are read. */
  onBarcode?: (barcode: ScannedBarcode) => void;
  onReady?: () => void;
  /** Called when the camera cannot start. */
  onFailure: () => void;
}

export interface Camera {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface NutritionServices {
  camera: Camera;
  foodSource: FoodSource;
}
