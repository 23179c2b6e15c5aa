import { z } from 'zod';

/** Choices that belong to the device, and outlive a sign-out. */
export const preferences = z.object({
  theme: z.enum(['dark', 'light', 'system']).catch('dark'),
  /** `auto` is compact on small screens only. */
  layout: z.enum(['auto', 'compact']).catch('auto'),
  /** Courtesy sounds. Warnings sound regardless. */
  sounds: z.boolean().catch(true),
});
export type Preferences = z.infer<typeof preferences>;
