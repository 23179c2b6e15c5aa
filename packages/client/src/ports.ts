import type { Clock } from '@goodcheck/rules/clock';
import type { Bluetooth } from './bluetooth/port';
import type { BackgroundService } from './background/duty';
import type { CallMedia } from './calls/port';
import type { Listen } from './core/signal';
import type { DeviceStorage, KeyValueStore } from './core/storage';
import type { Keys, Overlay } from './keys/port';
import type { TaskLock } from './kiosk/port';
import type { Lan } from './local/ports';
import type { PhotoFiles } from './messages/photos';
import type { Chime, Notifier } from './push/notifier';
import type { PushService } from './push/push-service';
import type { SoundDevices, Transceiver } from './voice/ports';

/** All that the client needs from the device it runs on. */
export interface ClientPorts {
  /** The server's origin, with no trailing slash. */
  serverUrl: string;
  /** How this device is listed among the user's signed-in devices. */
  deviceName: string;
  clock: Clock;
  /** A new random UUID. */
  newId: () => string;
  /** From a cryptographic source. */
  randomBytes: (length: number) => Uint8Array;
  storage: DeviceStorage;
  secrets: KeyValueStore;
  photoFiles: PhotoFiles;
  /** Fires when another tab of a browser changes what is stored. */
  onOtherTab?: Listen<void>;
  isInFront: () => boolean;
  /** Fires with true when the app comes to the front, and false when it leaves. */
  onForeground: Listen<boolean>;
  /** Milliseconds on, off, on, and so forth. */
  vibrate: (pattern: number[]) => void;
  transceiver: Transceiver;
  sound: SoundDevices;
  chime: Chime;
  push: PushService;
  notifier: Notifier;
  callMedia: CallMedia;
  /** Lets Android show the app over its lock screen. */
  showWhenLocked?: (on: boolean) => void;
  createPeerConnection: (configuration: RTCConfiguration) => RTCPeerConnection;
  /** Fires when the network may have changed. On a phone, the first report comes on listening. */
  onNetwork: Listen<{ wifi: boolean }>;
  /** Absent in a browser. */
  lan?: Lan;
  /** Only Android needs one. */
  backgroundService?: BackgroundService;
  keys: Keys;
  /** Absent in Safari and Firefox. */
  bluetooth?: Bluetooth;
  /** Android's alone, as is `taskLock`. */
  overlay?: Overlay;
  taskLock?: TaskLock;
}
