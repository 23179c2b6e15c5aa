import type { ChannelSettings } from '@goodcheck/contracts/channels';
import { isAdmin } from '@goodcheck/rules/access';
import { Card, Section, SwitchRow } from '../../design-system';
import { useHub } from '../../shell/context';
import { Avatar } from '../people/Avatar';
import { byName } from '../people/by-name';

type Access = Pick<ChannelSettings, 'restricted' | 'memberIds'>;

export function ChannelAccess({
  restricted,
  memberIds,
  onChange,
}: Access & { onChange: (change: Partial<Access>) => void }) {
  const listable = byName(useHub().members).filter(({ role, shared }) => !isAdmin(role) && !shared);
  const allow = (userId: string, on: boolean) =>
    onChange({
      memberIds: listable
        .map((member) => member.userId)
        .filter((id) => (id === userId ? on : memberIds.includes(id))),
    });

  return (
    <Section
      title="Access"
      note={
        restricted
          ? 'Admins can always open a restricted channel. Shared devices never can.'
          : undefined
      }
    >
      <Card rows>
        <SwitchRow
          icon="lock-closed-outline"
          title="Restricted"
          detail="Only admins and those you choose"
          on={restricted}
          onChange={(on) => onChange({ restricted: on })}
        />
        {restricted &&
          listable.map((member) => (
            <SwitchRow
              key={member.userId}
              leading={<Avatar person={member} />}
              title={member.displayName}
              on={memberIds.includes(member.userId)}
              onChange={(on) => allow(member.userId, on)}
            />
          ))}
      </Card>
    </Section>
  );
}
