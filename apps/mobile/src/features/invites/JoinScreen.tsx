import { explain } from '@goodcheck/client/core/notices';
import { INVITE_LENGTH, previewInvite } from '@goodcheck/contracts/invites';
import { readInviteCode } from '@goodcheck/rules/invite-code';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Button, TextField } from '../../design-system';
import type { RouteProps } from '../../navigation/routes';
import { useStation } from '../../shell/context';
import { Page } from '../../shell/Page';
import { Invitation } from './Invitation';
import { Scanner } from './Scanner';

const NO_CODE = `Enter the invite’s link, or its code of ${INVITE_LENGTH} letters and digits.`;

export function JoinScreen({ navigation, route }: RouteProps<'Join'>) {
  const code = route.params?.code ?? '';
  /** What has been typed since the last look-up. */
  const [draft, setDraft] = useState<{ text: string; error?: string }>();
  const invite = useQuery({
    ...useStation().queries.of(previewInvite, { params: { code } }),
    enabled: code !== '',
    gcTime: 0,
    meta: { saved: false },
    // A wrong code would count as another guess each time.
    refetchOnWindowFocus: false,
  });

  function lookUp(text: string) {
    const found = readInviteCode(text);
    setDraft(found ? undefined : { text, error: NO_CODE });
    if (found === code) void invite.refetch();
    else if (found) navigation.setParams({ code: found });
  }

  if (invite.isSuccess) {
    return (
      <Invitation
        code={code}
        hub={invite.data}
        onDecline={() => navigation.setParams({ code: undefined })}
      />
    );
  }
  const { text, error } = draft ?? { text: code, error: invite.error && explain(invite.error) };
  return (
    <Page
      title="Join a hub"
      subtitle="Joining is always free"
      footer={<Button label="Continue" busy={invite.isFetching} onPress={() => lookUp(text)} />}
    >
      <Scanner onCode={lookUp} />
      <TextField
        label="Invite code or link"
        placeholder="Type or paste it"
        value={text}
        error={error ?? undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={(typed) => setDraft({ text: typed })}
        onSubmitEditing={() => lookUp(text)}
      />
    </Page>
  );
}
