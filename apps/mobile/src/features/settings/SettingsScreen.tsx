import { use } from 'react';
import { useStore } from 'zustand';
import { Card, Choice, Section, SwitchRow } from '../../design-system';
import { HubContext, useClient, usePlatform } from '../../shell/context';
import { Page } from '../../shell/Page';
import { useMe } from '../../shell/use-endpoint';
import { TalkKeyRows } from '../headset/TalkKeyRows';
import { KioskSection } from '../kiosk/KioskSection';
import { TallyRow } from '../tally/TallyRow';
import { BackgroundRow } from '../phone/BackgroundRow';
import { NotificationsRow } from '../phone/NotificationsRow';
import { AccountSection } from './AccountSection';
import { HubSection } from './HubSection';
import { ProfileCard } from './ProfileCard';
import { UpdateBanner } from './UpdateBanner';

const themes = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'Match device' },
] as const;

/** A table of contents: each feature keeps its own rows, and is listed here. */
export function SettingsScreen() {
  const { preferences } = useClient();
  const { notificationPermission, releases } = usePlatform();
  const { theme, layout, sounds } = useStore(preferences);
  const hub = use(HubContext);
  const { shared } = useMe();
  return (
    <Page title="Settings">
      {releases && <UpdateBanner releases={releases} />}
      <ProfileCard />
      {hub && !shared && <HubSection hub={hub} />}

      <Section title="Theme">
        <Choice
          label="Theme"
          options={themes}
          value={theme}
          onChange={(theme) => preferences.setState({ theme })}
        />
      </Section>

      <Section title="This device">
        <Card rows>
          {hub && <TalkKeyRows />}
          {hub && <TallyRow />}
          <SwitchRow
            icon="contract-outline"
            title="Compact layout"
            detail="Small screens always use it"
            on={layout === 'compact'}
            onChange={(on) => preferences.setState({ layout: on ? 'compact' : 'auto' })}
          />
          <SwitchRow
            icon="musical-notes-outline"
            title="Sounds"
            detail="Warnings sound regardless"
            on={sounds}
            onChange={(sounds) => preferences.setState({ sounds })}
          />
          {hub && <BackgroundRow />}
          {notificationPermission && <NotificationsRow permission={notificationPermission} />}
        </Card>
      </Section>

      {shared ? <KioskSection /> : <AccountSection />}
    </Page>
  );
}
