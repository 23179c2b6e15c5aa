/** UUIDs here are whole and in lower case. This makes them so, from a 16-bit one too. */
export const fullUuid = (uuid: string): string =>
  (uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid).toLowerCase();

/** What a family of Bluetooth LE devices is known by. */
export interface DeviceFamily {
  service: string;
  /** For devices that advertise their maker and not their service. */
  companyId?: number;
}

export interface NearbyDevice {
  id: string;
  name: string;
}

/** An open connection to a device. */
export interface Gatt {
  services: string[];
  /** Pairs with the system. Absent where the system does so by itself when a device demands it. */
  bond?: () => Promise<void>;
  subscribe: (
    service: string,
    characteristic: string,
    listener: (bytes: Uint8Array) => void,
  ) => Promise<void>;
  write: (service: string, characteristic: string, bytes: number[]) => Promise<void>;
  close: () => void;
}

/** Without it, Android keeps a speaker microphone's talk key from the app. */
export interface BluetoothPermission {
  read: () => Promise<boolean>;
  /** Asks the user, or opens the system's settings where asking would not help. */
  request: () => Promise<void>;
}

export interface Bluetooth {
  /** Absent in a browser, which asks for each device by itself. */
  permission?: BluetoothPermission;
  /**
   * Reports devices of these families until it resolves, asking for permission if need be. A browser
   * shows a list of its own, and reports the one that the user picks.
   */
  scan: (families: DeviceFamily[], onFound: (device: NearbyDevice) => void) => Promise<void>;
  /** Rejects if the device is out of reach. `onLost` is not called after `close`. */
  connect: (deviceId: string, onLost: () => void) => Promise<Gatt>;
}
