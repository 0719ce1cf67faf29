import {useCallback, useState} from 'react';
import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {
  findMember,
  firstName,
  offeredSeat,
  seatLabel,
  type OpenInvite,
  type Roster,
} from '@rallykin/core';
import {Button, Card, ConfirmDialog, IconDisc, ListRow, Row, seatIcons} from '../../components';
import {useLive, useOnline} from '../../context/hooks';
import {openInvites, revokeInvite} from '../../services/teams/invites';
import {weekdayAndDate} from '../../utils/time';

function InviteRow({
  invite,
  roster,
  onRevoked,
}: {
  invite: OpenInvite;
  roster: Roster;
  onRevoked(): void;
}) {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const {id: teamId, patientName} = roster.team;
  const title = `${seatLabel(offeredSeat(invite))} invite`;
  const creator = invite.code
    ? 'you'
    : firstName(findMember(roster, invite.createdBy)?.displayName ?? '');
  return (
    <>
      <ListRow
        leading={
          <IconDisc
            icon={seatIcons[invite.discipline ?? invite.offeredRole]}
            tint={invite.discipline ?? 'info'}
          />
        }
        title={title}
        detail={`From ${creator}, until ${weekdayAndDate(invite.expiresAt)}`}
      />
      <Row spread gap="s">
        <Button
          label="Revoke"
          name={`Revoke ${title}`}
          kind="dangerOutlined"
          shape="half"
          onPress={() => setAsking(true)}
        />
        {invite.code && (
          <Button
            label="Share"
            name={`Share ${title}`}
            kind="outlined"
            shape="half"
            onPress={() => navigation.navigate('InviteCode', {invite, patientName})}
          />
        )}
      </Row>
      {asking && (
        <ConfirmDialog
          title={`Revoke the ${title.toLowerCase()}?`}
          text="Its code stops working at once."
          confirmLabel="Yes, revoke"
          onConfirm={() => revokeInvite(teamId, invite.id).then(onRevoked)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function OpenInvites({roster}: {roster: Roster}) {
  const {id: teamId, epoch} = roster.team;
  const online = useOnline();
  const invites = useLive(openInvites(teamId));
  // A code is made on another screen, and used up when the members change.
  useFocusEffect(
    useCallback(() => {
      if (online && epoch > 0) {
        openInvites(teamId).refresh();
      }
    }, [teamId, epoch, online]),
  );
  if (invites.error) {
    return (
      online && (
        <Button label="Show open invites" icon="refresh" kind="onBrand" onPress={invites.retry} />
      )
    );
  }
  return (
    Boolean(invites.value?.length) && (
      <Card title="Open invites">
        {invites.value!.map(invite => (
          <InviteRow key={invite.id} invite={invite} roster={roster} onRevoked={invites.retry} />
        ))}
      </Card>
    )
  );
}
