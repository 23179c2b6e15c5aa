import type { CameraMapping } from '@goodcheck/client/tally/linked-camera';
import { cameraLabel } from '@goodcheck/contracts/tally';
import { useState } from 'react';
import { z } from 'zod';
import { ActionButton, Choice, FormField, Section, Sheet } from '../../design-system';
import { useHub } from '../../shell/context';
import { useCheckedForm } from '../../shell/use-checked-form';
import { channelTitle } from '../../shell/words';

const fields = z.object({ label: cameraLabel });

interface Props {
  title: string;
  saveLabel: string;
  mapping: CameraMapping;
  onSave: (mapping: CameraMapping) => void | Promise<void>;
  onClose: () => void;
}

/** Asks what the crew should know a camera as. */
export function MappingSheet({ title, saveLabel, mapping, onSave, onClose }: Props) {
  const { channels } = useHub();
  const [channelId, setChannelId] = useState(mapping.channelId);
  const { form, submit } = useCheckedForm(fields, { label: mapping.label }, async ({ label }) => {
    await onSave({ label, channelId });
    onClose();
  });
  const options = [
    { value: null, label: 'None' },
    ...channels.map((channel) => ({ value: channel.id, label: channelTitle(channel) })),
  ];

  return (
    <Sheet title={title} onClose={onClose}>
      <FormField
        control={form.control}
        name="label"
        label="Camera label"
        onSubmitEditing={() => submit.run()}
      />
      <Section
        title="Its channel"
        note="The whole hub sees the tally, with this channel beside it."
      >
        <Choice label="Channel" options={options} value={channelId} onChange={setChannelId} />
      </Section>
      <ActionButton label={saveLabel} action={submit} />
    </Sheet>
  );
}
