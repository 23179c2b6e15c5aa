import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Card, IconButton, Row, Sheet } from '../../design-system';
import { useHub, usePlatform } from '../../shell/context';
import { useMe } from '../../shell/use-endpoint';
import { RouteList } from '../phone/RoutePicker';

/** What a compact Radio has no room for. */
export function MoreMenu({ style }: { style: StyleProp<ViewStyle> }) {
  const navigation = useNavigation();
  const { name } = useHub();
  const { shared } = useMe();
  const { audioRoutes } = usePlatform();
  const [open, setOpen] = useState(false);
  function go(to: 'HubList' | 'Settings') {
    setOpen(false);
    navigation.navigate(to);
  }
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More"
        style={style}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          {audioRoutes && <RouteList audioRoutes={audioRoutes} onChosen={() => setOpen(false)} />}
          <Card rows>
            {!shared && (
              <Row icon="swap-horizontal" title="Switch hub" onPress={() => go('HubList')} />
            )}
            <Row icon="settings-outline" title="Settings" onPress={() => go('Settings')} />
          </Card>
        </Sheet>
      )}
    </>
  );
}
