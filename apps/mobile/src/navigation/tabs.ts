import type { ComponentType } from 'react';
import type { IconName } from '../design-system';
import { AlertsScreen } from '../features/alerts/AlertsScreen';
import { useAlertCount } from '../features/alerts/use-hub-alerts';
import { CallsScreen } from '../features/calls/CallsScreen';
import { useMissedCount } from '../features/calls/use-missed-count';
import { MessagesScreen } from '../features/messages/MessagesScreen';
import { useUnreadCount } from '../features/messages/use-unread-count';
import { PeopleScreen } from '../features/people/PeopleScreen';
import { RadioScreen } from '../features/radio/RadioScreen';
import type { TabName } from './routes';

export interface Tab {
  name: TabName;
  component: ComponentType;
  icon: IconName;
  activeIcon: IconName;
  /** How many things on it want attention. */
  useCount?: () => number;
}

export const tabs: Tab[] = [
  { name: 'Radio', component: RadioScreen, icon: 'radio-outline', activeIcon: 'radio' },
  {
    name: 'Messages',
    component: MessagesScreen,
    icon: 'chatbubble-outline',
    activeIcon: 'chatbubble',
    useCount: useUnreadCount,
  },
  {
    name: 'Calls',
    component: CallsScreen,
    icon: 'call-outline',
    activeIcon: 'call',
    useCount: useMissedCount,
  },
  { name: 'People', component: PeopleScreen, icon: 'people-outline', activeIcon: 'people' },
  {
    name: 'Alerts',
    component: AlertsScreen,
    icon: 'thunderstorm-outline',
    activeIcon: 'thunderstorm',
    useCount: useAlertCount,
  },
];
