import {teamTitle, type Team} from '@rallykin/core';
import {Button} from '../../components';
import {useSwitchboard} from '../../context/Calls';
import type {CallTarget} from '../../services/calls/Caller';

export const teamCall = (team: Team): CallTarget => ({
  teamId: team.id,
  conversationId: team.id,
  title: teamTitle(team),
});

/** A pill for a header or, given a label, a full button. */
export function CallButton({target, label}: {target: CallTarget; label?: string}) {
  const switchboard = useSwitchboard();
  const look = label ? {label} : ({label: 'Call', kind: 'onBrand', shape: 'pill'} as const);
  return <Button icon="videocam" onPress={() => switchboard.call(target)} {...look} />;
}
