import type { KeyValueStore } from '@goodcheck/client/core/storage';
import { readInviteCode } from '@goodcheck/rules/invite-code';
import { useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { navigationRef } from '../../navigation/routes';
import { useClient, usePlatform } from '../../shell/context';

const KEY = 'held-invite';

/** Stores an invite that is opened while signed out, since fetching the email may close the app. */
export function HoldInvite(): null {
  const { storage } = usePlatform();
  const { notices } = useClient();
  const url = useLinkingURL();
  useEffect(() => {
    const code = url?.includes('/join/') && readInviteCode(url);
    if (!code) return;
    void storage.setItem(KEY, code);
    notices.show({ tone: 'info', text: 'Sign in to use your invite.' });
  }, [url, storage, notices]);
  return null;
}

export async function resumeInvite(storage: KeyValueStore): Promise<void> {
  const code = await storage.getItem(KEY);
  if (!code) return;
  navigationRef.navigate('Join', { code });
  await storage.removeItem(KEY);
}
