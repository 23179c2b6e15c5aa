import { useState } from 'react';
import { Card, InlineError, OptionRow, Sheet, Text } from '../../design-system';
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
              {outputs.map(({ deviceId, label }, at) => (
                <OptionRow
                  key={deviceId}
                  title={label}
                  chosen={player.sinkId ? player.sinkId === deviceId : at === 0}
                  onPress={() => choose.run(deviceId)}
                />
              ))}
            </Card>
          )}
          <InlineError message={choose.error} />
        </Sheet>
      )}
    </>
  );
}
