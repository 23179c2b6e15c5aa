import { DateTime } from 'luxon';

export const shortDate = (timestamp: string): string =>
  DateTime.fromISO(timestamp).toLocaleString(DateTime.DATE_MED);
