import {useNavigation} from '@react-navigation/native';
import {requests, type ReplyOf} from '@rallykin/core';
import {
  AppText,
  Avatar,
  BackBar,
  Button,
  Card,
  Column,
  Heading,
  NameField,
  Problem,
  Screen,
  SeatBadge,
  toast,
  useCheckedForm,
} from '../../components';
import {useAccount} from '../../context/Account';
import {redeemInvite} from '../../services/teams/invites';

export type Offer = ReplyOf<'previewInvite'> & {code: string};

const acceptForm = requests.redeemInvite.pick({displayName: true});

export function AcceptInvite({offer, onBack}: {offer: Offer; onBack(): void}) {
  const navigation = useNavigation();
  const {user} = useAccount();
  const {code, patientName, invitedBy, seat} = offer;
  const isForPatient = seat.role === 'patient';
  const knownName = user.displayName || (isForPatient ? patientName : '');
  const form = useCheckedForm(acceptForm, {displayName: knownName}, async ({displayName}) => {
    await redeemInvite(code, displayName);
    if (user.role) {
      toast('You have joined the team');
      navigation.navigate('Home', undefined, {pop: true});
    }
  });
  const actions = (
    <>
      <Button label="Accept" icon="checkmark" shape="tall" busy={form.busy} onPress={form.submit} />
      <Button
        label={isForPatient ? 'No, that is not me' : 'Not now'}
        kind="outlined"
        onPress={onBack}
      />
    </>
  );
  return (
    <Screen header={<BackBar title="Your invite" onBack={onBack} />} actions={actions}>
      <Card>
        <Column centred>
          <Avatar name={patientName} size={96} />
        </Column>
        <Heading variant="title" centred>
          {isForPatient ? `Are you ${patientName}?` : `Join ${patientName}’s team?`}
        </Heading>
        <AppText centred>{invitedBy} invites you as</AppText>
        <SeatBadge seat={seat} centred />
        {!knownName && (
          <NameField
            control={form.control}
            name="displayName"
            label="Your name"
            autoComplete="name"
          />
        )}
        <Problem text={form.problem} />
      </Card>
    </Screen>
  );
}
