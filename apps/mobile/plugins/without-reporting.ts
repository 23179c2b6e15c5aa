import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const { ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const TRANSPORT = 'com.google.android.datatransport.runtime';
const removed = (name: string) => ({
  $: { 'android:name': `${TRANSPORT}.${name}`, 'tools:node': 'remove' },
});

/**
 * ML Kit reads QR codes for expo-camera, and hands usage reports to Google's Data Transport library.
 * With no backend to discover, that library drops each report unsent. Scanning needs none of it.
 */
const withoutReporting: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    const app = getMainApplicationOrThrow(ensureToolsAvailable(android.modResults));
    (app.service ??= []).push(
      removed('backends.TransportBackendDiscovery'),
      removed('scheduling.jobscheduling.JobInfoSchedulerService'),
    );
    (app.receiver ??= []).push(
      removed('scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'),
    );
    return android;
  });

export default withoutReporting;
