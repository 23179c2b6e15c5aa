import { createHub } from '@goodcheck/contracts/hubs';
import { ActionButton, FormField, Section } from '../../design-system';
import { usePlatform, useStation } from '../../shell/context';
import { DiscardGuard } from '../../shell/DiscardGuard';
import { Page } from '../../shell/Page';
import { useCheckedForm } from '../../shell/use-checked-form';
import { TemplatePicker } from './TemplatePicker';
import { TemplatePreview } from './TemplatePreview';
import { useEnterHub } from './use-enter-hub';

export function CreateHubScreen() {
  const { api } = useStation();
  const enter = useEnterHub();
  const { form, submit } = useCheckedForm(
    createHub.body,
    { clientId: usePlatform().newId(), name: '' },
    async (body) => enter(await api.call(createHub, { body })),
  );
  const name = form.watch('name');
  const templateId = form.watch('templateId') ?? 'blank';

  return (
    <Page
      title="Create a hub"
      subtitle="For a production, event or site"
      footer={<ActionButton label="Create hub" action={submit} />}
    >
      <FormField
        control={form.control}
        name="name"
        label="Hub name"
        placeholder="The job’s name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Section title="Template">
        <TemplatePicker value={templateId} onChange={(id) => form.setValue('templateId', id)} />
      </Section>
      <TemplatePreview id={templateId} />
      <DiscardGuard unsaved={name !== '' && !submit.busy} />
    </Page>
  );
}
