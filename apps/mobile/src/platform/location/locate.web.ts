import type { Locate } from './port';

// expo-location would take a browser's remembered position, however old.
const options = { enableHighAccuracy: true, maximumAge: 0, timeout: 20_000 };

export const locate: Locate = () =>
  new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords: { latitude: lat, longitude: lon, accuracy } }) =>
        resolve({ place: { lat, lon }, accuracyM: accuracy }),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'failed'),
      options,
    ),
  );
