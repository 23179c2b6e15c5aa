import { hubName, updateHub } from '@goodcheck/contracts/hubs';
import { useState } from 'react';
import { z } from 'zod';
import { ActionButton, FormField, Row, Sheet } from '../../design-system';
import { useHub, useStation } from '../../shell/context';
import { useCheckedForm } from '../../shell/use-checked-form';

const named = z.object({ name: hubName });

function RenameSheet({ onClose }: { onClose: () => void }) {
  const { id, name } = useHub();
  const { liveHub } = useStation();
  const { form, submit } = useCheckedForm(named, { name }, (body) =>
    liveHub.change(updateHub, { params: { id }, body }).then(onClose),
  );
  return (
    <Sheet title="Rename hub" onClose={onClose}>
      <FormField
        control={form.control}
        name="name"
        label="Hub name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={() => submit.run()}
      />
      <ActionButton label="Save" action={submit} />
    </Sheet>
  );
}

export function RenameRow() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row icon="pencil-outline" title="Rename hub" onPress={() => setOpen(true)} />
      {open && <RenameSheet onClose={() => setOpen(false)} />}
    </>
  );
}
