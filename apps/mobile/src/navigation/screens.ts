import type { ComponentType } from 'react';
import { HeadsetsScreen } from '../features/headset/HeadsetsScreen';
import { HeadsetWizardScreen } from '../features/headset/HeadsetWizardScreen';
import { adminsOnly } from '../features/hub-admin/admins-only';
import { ChannelEditorScreen } from '../features/hub-admin/ChannelEditorScreen';
import { HubAdminScreen } from '../features/hub-admin/HubAdminScreen';
import { CreateHubScreen } from '../features/hubs/CreateHubScreen';
import { HubListScreen } from '../features/hubs/HubListScreen';
import { InviteScreen } from '../features/invites/InviteScreen';
import { JoinScreen } from '../features/invites/JoinScreen';
import { KioskSetupScreen } from '../features/kiosk/KioskSetupScreen';
import { SearchScreen } from '../features/messages/search/SearchScreen';
import { ThreadScreen } from '../features/messages/thread/ThreadScreen';
import { HubLocationScreen } from '../features/map/HubLocationScreen';
import { RadarScreen } from '../features/map/RadarScreen';
import { PlanScreen } from '../features/plan/PlanScreen';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen';
import { PasskeysScreen } from '../features/settings/PasskeysScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { SignedInDevicesScreen } from '../features/settings/SignedInDevicesScreen';
import { TallyScreen } from '../features/tally/TallyScreen';
import type { RouteProps, ScreenName } from './routes';

export interface StackScreen<Props> {
  component: ComponentType<Props>;
  /** It calls `useHub`, so it exists only while a hub is live. */
  inHub?: true;
  /** It needs an account, so a kiosk does not have it. */
  personal?: true;
}

/** Every screen that opens over the tabs. With no live hub, the app starts on the first. */
export const screens: { [Name in ScreenName]: StackScreen<RouteProps<Name>> } = {
  HubList: { component: HubListScreen, personal: true },
  CreateHub: { component: CreateHubScreen, personal: true },
  Join: { component: JoinScreen, personal: true },
  Plan: { component: PlanScreen },
  HubAdmin: { component: adminsOnly(HubAdminScreen), inHub: true },
  Invite: { component: adminsOnly(InviteScreen), inHub: true },
  ChannelEditor: { component: adminsOnly(ChannelEditorScreen), inHub: true },
  Thread: { component: ThreadScreen, inHub: true },
  Search: { component: SearchScreen, inHub: true },
  Radar: { component: RadarScreen, inHub: true },
  HubLocation: { component: adminsOnly(HubLocationScreen), inHub: true },
  Settings: { component: SettingsScreen },
  Passkeys: { component: PasskeysScreen, personal: true },
  SignedInDevices: { component: SignedInDevicesScreen, personal: true },
  DeleteAccount: { component: DeleteAccountScreen, personal: true },
  Headsets: { component: HeadsetsScreen, inHub: true },
  HeadsetWizard: { component: HeadsetWizardScreen, inHub: true },
  Tally: { component: TallyScreen, inHub: true },
  KioskSetup: { component: adminsOnly(KioskSetupScreen), inHub: true },
};
