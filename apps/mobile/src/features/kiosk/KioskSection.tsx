import { useState } from 'react';
import { Card, Row, Section } from '../../design-system';
import { ExitKioskSheet } from './ExitKioskSheet';
import { LockRow } from './LockRow';

/** In a kiosk's Settings, where others have Sign out. */
export function KioskSection() {
  const [exiting, setExiting] = useState(false);
  return (
    <Section title="Kiosk mode">
      <Card rows>
        <LockRow />
        <Row icon="keypad-outline" title="Exit kiosk mode" onPress={() => setExiting(true)} />
      </Card>
      {exiting && <ExitKioskSheet onClose={() => setExiting(false)} />}
    </Section>
  );
}
