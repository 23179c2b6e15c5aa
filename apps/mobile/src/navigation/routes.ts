import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabName = 'Radio' | 'Messages' | 'Calls' | 'People' | 'Alerts';

export type Routes = {
  Home: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
  HubList: undefined;
  CreateHub: undefined;
  Join: { code?: string } | undefined;
  Invite: undefined;
  HubAdmin: undefined;
  ChannelEditor: { channelId?: string } | undefined;
  /** `reason` is the limit that was met. */
  Plan: { reason?: string } | undefined;
  /** `threadId` is a channel's id or a member's. `seq` is the message to open at. */
  Thread: { threadId: string; seq?: number };
  Search: undefined;
  Radar: undefined;
  HubLocation: undefined;
  Settings: undefined;
  Passkeys: undefined;
  SignedInDevices: undefined;
  DeleteAccount: undefined;
  Headsets: undefined;
  HeadsetWizard: undefined;
  Tally: undefined;
  KioskSetup: undefined;
};

export type ScreenName = Exclude<keyof Routes, 'Home'>;

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const navigationRef = createNavigationContainerRef<Routes>();

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- likewise
    interface RootParamList extends Routes {}
  }
}
