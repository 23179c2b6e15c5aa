import { useState } from 'react';
import { Card, Icon, InlineError, Row, Sheet, Text } from '../../design-system';
import { listOutputs, player } from '../../platform/call-media/player.web';
import { useAction } from '../../shell/use-action';
import { CallKey } from './CallKey';

/** A browser has no earpiece to switch from, so this picks among its outputs. */
export function SpeakerKey() {
  const [outputs, setOutputs] = useState<MediaDeviceInfo[]>();
  const close = () => setOutputs(undefined);
  const choose = useAction((deviceId: string) => player.setSinkId(deviceId).then(close));

  return (
    <>
      <CallKey
        label="Speaker"
        icon="volume-high"
        onPress={() => void listOutputs().then(setOutputs)}
      />
      {outputs && (
        <Sheet title="Sound through" onClose={close}>
          {outputs.length === 0 ? (
            <Text colour="quiet">This browser plays calls wherever your device plays sound.</Text>
          ) : (
            <Card rows role="radiogroup" aria-label="Sound through">
              {outputs.map(({ deviceId, label }, at) => {
                const chosen = player.sinkId ? player.sinkId === deviceId : at === 0;
                return (
                  <Row
                    key={deviceId}
                    title={label}
                    role="radio"
                    aria-checked={chosen}
                    trailing={chosen && <Icon name="checkmark-circle" colour="action" />}
                    onPress={() => choose.run(deviceId)}
                  />
                );
              })}
            </Card>
          )}
          <InlineError message={choose.error} />
        </Sheet>
      )}
    </>
  );
}
