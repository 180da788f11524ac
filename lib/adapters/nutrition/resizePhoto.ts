import type { CameraCapturedPicture } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Photo } from '@/types/services/nutrition';

const MAX_SIDE_PX = 1280;
const JPEG_QUALITY = 0.7;

/** Writes a smaller JPEG to the cache directory and deletes `picture`. */
export async function resizePhoto({ uri, width, height }: CameraCapturedPicture): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > MAX_SIDE_PX)
      context.resize(width > height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
    const image = await context.renderAsync();
    const resized = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    // expo/fetch accepts a File in FormData, and throws for React Native's { uri } form.
    const file = new File(resized.uri);
    return { uri: resized.uri, file, deleteFile: () => deleteCachedFile(file) };
  } finally {
    context.release();
    deleteCachedFile(new File(uri));
  }
}

function deleteCachedFile(file: File): void {
  if (file.exists) file.delete();
}
