import { isAdmin } from '@goodcheck/rules/access';
import { useNavigation } from '@react-navigation/native';
import { Button, target, useTheme } from '../../design-system';
import { useHub } from '../../shell/context';

/** For an admin who has nobody to talk to yet. */
export function InviteNudge() {
  const navigation = useNavigation();
  const { role, members } = useHub();
  const { crowded } = useTheme();
  if (!isAdmin(role) || members.length > 1) return null;
  return (
    <Button
      look="inverse"
      icon={crowded ? undefined : 'person-add'}
      label="Invite crew"
      style={{ flex: 1, minHeight: target.usual }}
      onPress={() => navigation.navigate('Invite')}
    />
  );
}
