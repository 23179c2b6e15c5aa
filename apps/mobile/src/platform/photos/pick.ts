import { Refusal } from '@goodcheck/contracts/refusals';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { PickPhoto } from './port';
import { redraw } from './redraw';

export const pickPhoto: PickPhoto = async (source) => {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new Refusal('forbidden', 'Camera permission denied. Allow it in the phone’s settings.');
  }
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  try {
    const [picked] = (await launch({ mediaTypes: 'images' })).assets ?? [];
    return picked && (await redraw(picked.uri));
  } catch (error) {
    // Before Android 10, the library asks for storage too as it opens the camera.
    if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') {
      throw new Refusal('forbidden', 'The camera needs Storage. Allow it in the phone’s settings.');
    }
    throw new Refusal(
      'unsupported_type',
      'This device can’t open that picture. Try a JPEG or a PNG.',
    );
  }
};
