import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fit, JPEG_QUALITY } from './fit';
import type { PickedPhoto } from './port';

/** The system decodes the picture, HEIC included, and turns it upright. Only pixels are saved. */
export async function redraw(source: string): Promise<PickedPhoto> {
  const upright = await ImageManipulator.manipulate(source).renderAsync();
  const fitted = await ImageManipulator.manipulate(upright).resize(fit(upright)).renderAsync();
  const { uri, width, height } = await fitted.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  upright.release();
  fitted.release();
  // The picker's own copy, which still has its location in it.
  new File(source).delete();
  return { uri, width, height, jpeg: await new File(uri).arrayBuffer() };
}
