import { findMember } from '@goodcheck/rules/access';
import { planLimits } from '@goodcheck/rules/plans';
import { useState } from 'react';
import { Card, Row, Section } from '../../design-system';
import { useHub, useStation } from '../../shell/context';
import { roleNames } from '../hubs/words';
import { Avatar } from '../people/Avatar';
import { byName } from '../people/by-name';
import { MemberSheet } from './MemberSheet';

export function MemberList() {
  const hub = useHub();
  const { userId } = useStation();
  const [chosenId, setChosenId] = useState('');
  const chosen = findMember(hub, chosenId);
  return (
    <Section title={`Members · ${hub.members.length} of ${planLimits[hub.plan].members}`}>
      <Card rows>
        {byName(hub.members).map((member) => {
          const self = member.userId === userId;
          const role = member.shared ? 'Shared device' : roleNames[member.role];
          return (
            <Row
              key={member.userId}
              leading={<Avatar person={member} />}
              title={member.displayName}
              detail={self ? `You · ${role}` : role}
              onPress={
                self || member.role === 'owner' ? undefined : () => setChosenId(member.userId)
              }
            />
          );
        })}
      </Card>
      {chosen && <MemberSheet member={chosen} onClose={() => setChosenId('')} />}
    </Section>
  );
}
