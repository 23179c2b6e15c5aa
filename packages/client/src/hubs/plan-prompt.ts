import type { Hub } from '@goodcheck/contracts/hubs';
import { templates } from '@goodcheck/contracts/templates';
import { isAdmin } from '@goodcheck/rules/access';
import { planLimits } from '@goodcheck/rules/plans';
import { z } from 'zod';

const TRIAL_WARNING_DAYS = 3;

export const dismissedPrompts = z.object({ dismissed: z.array(z.string()).catch([]) });

interface PlanPrompt {
  /** Dismissing a prompt hides those with the same key. */
  key: string;
  tone: 'action' | 'warning';
  text: string;
}

/** The template's channels that Free had no room for, and that would still fit on Pro. */
export function cutChannels({ channels, templateId }: Hub): string[] {
  return templates[templateId ?? 'blank'].channels
    .slice(Math.max(channels.length, planLimits.free.channels))
    .filter((wanted) => channels.every(({ name }) => name !== wanted));
}

/** What an admin should know about a hub's plan without looking for it. */
export function planPromptFor(hub: Hub): PlanPrompt | null {
  const { id, role, plan, daysLeft, channels } = hub;
  if (!isAdmin(role)) return null;
  if (plan === 'trial' && daysLeft !== null && daysLeft <= TRIAL_WARNING_DAYS) {
    const when = daysLeft === 1 ? 'within a day' : `in ${daysLeft} days`;
    return { key: `${id} trial ${daysLeft}`, tone: 'warning', text: `Trial ends ${when}.` };
  }
  if (plan !== 'free') return null;
  if (channels.some(({ readOnly }) => readOnly)) {
    return { key: `${id} ended`, tone: 'warning', text: 'On Free, two channels are live.' };
  }
  const more = cutChannels(hub).length;
  if (more === 0) return null;
  return { key: `${id} trimmed`, tone: 'action', text: `Pro adds ${more} more channels.` };
}
