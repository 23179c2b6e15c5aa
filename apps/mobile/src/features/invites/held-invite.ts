import type { KeyValueStore } from '@goodcheck/client/core/storage';
import { readInviteCode } from '@goodcheck/rules/invite-code';
import { useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { navigationRef } from '../../navigation/routes';
import { usePlatform } from '../../shell/context';

const KEY = 'held-invite';

/** The code in the link that opened the app, if that was an invite. */
export function useLinkedInvite(): string | undefined {
  const url = useLinkingURL();
  return (url?.includes('/join/') && readInviteCode(url)) || undefined;
}

/** Stores an invite that is opened while signed out, since fetching the email may close the app. */
export function HoldInvite(): null {
  const { storage } = usePlatform();
  const code = useLinkedInvite();
  useEffect(() => {
    if (code) void storage.setItem(KEY, code);
  }, [code, storage]);
  return null;
}

export async function resumeInvite(storage: KeyValueStore): Promise<void> {
  const code = await storage.getItem(KEY);
  if (!code) return;
  navigationRef.navigate('Join', { code });
  await storage.removeItem(KEY);
}
