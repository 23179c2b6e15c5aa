import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card, Confirm, Row, Section } from '../../design-system';
import { useClient } from '../../shell/context';
import { useAction } from '../../shell/use-action';

export function AccountSection() {
  const navigation = useNavigation();
  const signOut = useAction(useClient().signOut);
  const [leaving, setLeaving] = useState(false);
  return (
    <Section
      title="Account"
      note="No ads and no tracking. What you say on the radio is never stored."
    >
      <Card rows>
        <Row icon="sparkles-outline" title="Plan" onPress={() => navigation.navigate('Plan')} />
        <Row icon="finger-print" title="Passkeys" onPress={() => navigation.navigate('Passkeys')} />
        <Row
          icon="phone-portrait-outline"
          title="Signed-in devices"
          onPress={() => navigation.navigate('SignedInDevices')}
        />
        <Row icon="log-out-outline" title="Sign out" onPress={() => setLeaving(true)} />
        <Row
          icon="trash-outline"
          colour="danger"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      {leaving && (
        <Confirm
          title="Sign out?"
          text="Your hubs and messages are removed from this device. Any message that has not been sent yet is lost."
          confirmLabel="Sign out"
          action={signOut}
          onClose={() => setLeaving(false)}
        />
      )}
    </Section>
  );
}
