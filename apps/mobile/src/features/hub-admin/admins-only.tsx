import { isAdmin } from '@goodcheck/rules/access';
import type { ComponentType } from 'react';
import { EmptyState } from '../../design-system';
import { useHub } from '../../shell/context';
import { Page } from '../../shell/Page';

/** For a screen that a member can reach only by its address, or by losing the role while on it. */
export function adminsOnly<Props extends object>(
  Screen: ComponentType<Props>,
): ComponentType<Props> {
  return function AdminsOnly(props) {
    const { name, role } = useHub();
    if (isAdmin(role)) return <Screen {...props} />;
    return (
      <Page title={name}>
        <EmptyState
          icon="lock-closed-outline"
          title="For admins"
          text="Ask one of this hub’s admins to make the change."
        />
      </Page>
    );
  };
}
