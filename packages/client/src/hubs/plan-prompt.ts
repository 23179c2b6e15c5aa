import type { Hub } from '@goodcheck/contracts/hubs';
import { templates } from '@goodcheck/contracts/templates';
import { isAdmin } from '@goodcheck/rules/access';
import { z } from 'zod';

const TRIAL_WARNING_DAYS = 3;

export const dismissedPrompts = z.object({ dismissed: z.array(z.string()).catch([]) });

interface PlanPrompt {
  /** Dismissing a prompt hides those with the same key. */
  key: string;
  tone: 'action' | 'warning';
  text: string;
}

/** What an admin should know about a hub's plan without looking for it. */
export function planPromptFor({
  id,
  role,
  plan,
  daysLeft,
  channels,
  templateId,
}: Hub): PlanPrompt | null {
  if (!isAdmin(role)) return null;
  if (plan === 'trial' && daysLeft !== null && daysLeft <= TRIAL_WARNING_DAYS) {
    const when = daysLeft === 1 ? 'within a day' : `in ${daysLeft} days`;
    return { key: `${id} trial ${daysLeft}`, tone: 'warning', text: `Trial ends ${when}.` };
  }
  if (plan !== 'free') return null;
  if (channels.some(({ readOnly }) => readOnly)) {
    return { key: `${id} ended`, tone: 'warning', text: 'On Free, two channels are live.' };
  }
  const more = templates[templateId ?? 'blank'].channels.length - channels.length;
  if (more <= 0) return null;
  return { key: `${id} trimmed`, tone: 'action', text: `Pro adds ${more} more channels.` };
}
