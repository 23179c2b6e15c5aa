import {
  channelSettings,
  createChannel,
  deleteChannel,
  unusedColour,
  updateChannel,
  type ChannelSettings,
} from '@goodcheck/contracts/channels';
import { useState } from 'react';
import {
  ActionButton,
  Card,
  Choice,
  Confirm,
  EmptyState,
  FormField,
  Row,
  Section,
} from '../../design-system';
import type { RouteProps } from '../../navigation/routes';
import { useHub, usePlatform, useStation } from '../../shell/context';
import { DiscardGuard } from '../../shell/DiscardGuard';
import { Page } from '../../shell/Page';
import { useAction } from '../../shell/use-action';
import { useCheckedForm } from '../../shell/use-checked-form';
import { ChannelNumber } from '../hubs/ChannelNumber';
import { ChannelAccess } from './ChannelAccess';
import { ColourPicker } from './ColourPicker';

const named = channelSettings.pick({ name: true });

export function ChannelEditorScreen({ navigation, route }: RouteProps<'ChannelEditor'>) {
  const id = route.params?.channelId;
  const { id: hubId, channels } = useHub();
  const { change } = useStation().liveHub;
  const saved = channels.find((channel) => channel.id === id);
  const [clientId] = useState(usePlatform().newId);
  // Only what was touched is sent, so that another admin's changes stand.
  const [edits, setEdits] = useState<Partial<ChannelSettings>>({});
  const [deleting, setDeleting] = useState(false);
  const edit = (more: typeof edits) => setEdits({ ...edits, ...more });

  const { form, submit } = useCheckedForm(named, { name: saved?.name ?? '' }, async ({ name }) => {
    await (id
      ? change(updateChannel, { params: { id }, body: edits })
      : change(createChannel, { params: { id: hubId }, body: { ...edits, name, clientId } }));
    navigation.goBack();
  });
  const remove = useAction(async () => {
    if (id) await change(deleteChannel, { params: { id } });
    navigation.goBack();
  });

  if (id && !saved) {
    return (
      <Page title="Edit channel">
        <EmptyState
          icon="trash-outline"
          title="Channel deleted"
          text="Go back to see the others."
        />
      </Page>
    );
  }

  const last = channels.length + (saved ? 0 : 1);
  const numbers = Array.from({ length: last }, (_, at) => ({ value: at + 1, label: `${at + 1}` }));
  const {
    order = last,
    colour = unusedColour(channels),
    restricted = false,
    memberIds = [],
  } = { ...saved, ...edits };
  const touched = Object.keys(edits).length > 0;

  return (
    <Page
      title={saved ? 'Edit channel' : 'New channel'}
      subtitle={saved?.name}
      actions={<ChannelNumber order={order} colour={colour} />}
      footer={<ActionButton label="Save channel" action={submit} />}
    >
      <FormField
        control={form.control}
        name="name"
        label="Channel name"
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={(name) => edit({ name })}
      />
      <Section title="Colour">
        <ColourPicker value={colour} onChange={(next) => edit({ colour: next })} />
      </Section>
      <Section title="Number on the dial">
        <Choice
          label="Number on the dial"
          options={numbers}
          value={order}
          onChange={(next) => edit({ order: next })}
        />
      </Section>
      <ChannelAccess restricted={restricted} memberIds={memberIds} onChange={edit} />
      {saved && channels.length > 1 && (
        <Card rows>
          <Row
            icon="trash-outline"
            colour="danger"
            title="Delete channel"
            onPress={() => setDeleting(true)}
          />
        </Card>
      )}
      {saved && deleting && (
        <Confirm
          title={`Delete ${saved.name}?`}
          text="Its messages are deleted for everyone, for good. The channels after it move up by one."
          confirmLabel="Delete"
          action={remove}
          onClose={() => setDeleting(false)}
        />
      )}
      <DiscardGuard unsaved={touched && !submit.busy && !remove.busy} />
    </Page>
  );
}
