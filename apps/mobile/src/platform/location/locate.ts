import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Locate } from './port';

export const locate: Locate = async () => {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    return { place: { lat: coords.latitude, lon: coords.longitude }, accuracyM: coords.accuracy };
  } catch {
    return 'failed';
  }
};
