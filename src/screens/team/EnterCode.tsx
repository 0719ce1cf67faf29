import {useState} from 'react';
import {requests} from '@rallykin/core';
import {
  Button,
  Card,
  Explanation,
  Problem,
  Screen,
  CodeField,
  useDraftedForm,
} from '../../components';
import {refusalIn} from '../../services/backend/problems';
import {previewInvite} from '../../services/teams/invites';
import type {RouteProps} from '../../types/routes';
import {SetUpOrBackBar} from '../account/SetUpBar';
import {AcceptInvite, type Offer} from './AcceptInvite';

export function EnterCode({navigation}: RouteProps<'EnterCode'>) {
  const [offer, setOffer] = useState<Offer | null>(null);
  const form = useDraftedForm(
    {name: 'invite code'},
    requests.previewInvite,
    {code: ''},
    async ({code}) => setOffer({code, ...(await previewInvite(code))}),
  );
  if (offer) {
    return <AcceptInvite offer={offer} onBack={() => setOffer(null)} />;
  }
  const mayBeTherapist =
    !navigation.canGoBack() || refusalIn(form.error)?.reason === 'needsTherapistProfile';
  const actions = (
    <>
      <Button
        label="Continue"
        icon="arrow-forward"
        shape="tall"
        busy={form.busy}
        onPress={form.submit}
      />
      {mayBeTherapist && (
        <Button
          label="Register as a therapist"
          kind="plain"
          onPress={() => navigation.navigate('TherapistRegistration')}
        />
      )}
    </>
  );
  return (
    <Screen header={<SetUpOrBackBar title="Join a team" />} actions={actions}>
      <Explanation icon="ticket" title="Enter your code" text="It has 8 letters and numbers." />
      <Card>
        <CodeField
          control={form.control}
          name="code"
          label="Invite code"
          onSubmitEditing={form.submit}
        />
        <Problem text={form.problem} />
      </Card>
    </Screen>
  );
}
