import {useNavigation} from '@react-navigation/native';
import {
  FAMILY_SEATS,
  findMember,
  firstName,
  inviterRefusal,
  membersWithRole,
  refusalSentences,
  seatLabel,
  seatOf,
  seatRefusal,
  type Role,
  type Roster,
  type TeamMember,
} from '@rallykin/core';
import {
  AppText,
  Avatar,
  Button,
  Card,
  EmptyBox,
  ListRow,
  MemberDisc,
  Problem,
} from '../../components';
import {useAccount} from '../../context/Account';
import {useAction} from '../../context/hooks';
import {createInvite} from '../../services/teams/invites';
import {OpenInvites} from './OpenInvites';

function MemberRows({members}: {members: TeamMember[]}) {
  const navigation = useNavigation();
  const ownId = useAccount().user.id;
  return members.map(member => (
    <ListRow
      key={member.userId}
      leading={<MemberDisc member={member} />}
      title={member.userId === ownId ? `${member.displayName} (you)` : member.displayName}
      detail={member.discipline && seatLabel(seatOf(member))}
      detailTint={member.discipline ?? undefined}
      onPress={() => navigation.navigate('Member', {teamId: member.teamId, userId: member.userId})}
    />
  ));
}

function InviteButton({roster, role, label}: {roster: Roster; role: Role; label: string}) {
  const navigation = useNavigation();
  const seat = {role, discipline: null};
  const refusal = seatRefusal(roster, seat);
  const {run, busy, problem} = useAction(async () => {
    const invite = await createInvite(roster.team.id, seat);
    navigation.navigate('InviteCode', {invite, patientName: roster.team.patientName});
  });
  return (
    <>
      <Button
        label={label}
        icon="person-add"
        kind="outlined"
        disabled={refusal !== null}
        busy={busy}
        onPress={run}
      />
      {refusal ? (
        <AppText centred>{refusalSentences[refusal]}</AppText>
      ) : (
        <Problem text={problem} />
      )}
    </>
  );
}

/** A team's people, with whatever invites the viewer may send. */
export function TeamCards({roster}: {roster: Roster}) {
  const navigation = useNavigation();
  const {team} = roster;
  const me = findMember(roster, useAccount().user.id);
  const isOpen = team.status === 'active';
  const isPatient = me?.memberRole === 'patient';
  const mayInvite = (role: Role) => me && isOpen && !inviterRefusal(roster, me, role);
  const therapists = membersWithRole(roster, 'therapist');
  const family = membersWithRole(roster, 'family');
  return (
    <>
      {!isPatient && isOpen && (
        <Card title="Patient">
          <MemberRows members={membersWithRole(roster, 'patient')} />
          {team.patientJoinedAt === null && (
            <>
              <ListRow
                leading={<Avatar name={team.patientName} />}
                title={team.patientName}
                detail="Not joined yet"
              />
              {mayInvite('patient') && (
                <InviteButton roster={roster} role="patient" label="New patient code" />
              )}
            </>
          )}
        </Card>
      )}
      <Card title={isPatient ? 'Your therapists' : 'Therapists'}>
        <MemberRows members={therapists} />
        {therapists.length === 0 && <EmptyBox icon="medkit" title="No therapist at the moment" />}
        {mayInvite('therapist') && (
          <Button
            label={isPatient ? 'Invite a therapist' : 'Invite a colleague'}
            icon="person-add"
            kind="outlined"
            onPress={() => navigation.navigate('InviteTherapist', {teamId: team.id})}
          />
        )}
      </Card>
      {isOpen && (
        <Card title="Family" aside={`${family.length} of ${FAMILY_SEATS}`}>
          <MemberRows members={family} />
          {family.length === 0 && (
            <EmptyBox
              icon="heart"
              title="No family members yet"
              text={`${isPatient ? 'You' : firstName(team.patientName)} can invite up to three.`}
            />
          )}
          {mayInvite('family') && (
            <InviteButton roster={roster} role="family" label="Invite family member" />
          )}
        </Card>
      )}
      {me && me.memberRole !== 'family' && isOpen && <OpenInvites roster={roster} />}
    </>
  );
}
