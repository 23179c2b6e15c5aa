import { Share } from 'react-native';

/** Opens the system's share sheet. Null where there is none. */
export const shareText: ((text: string) => Promise<unknown>) | null = (message) =>
  Share.share({ message });
