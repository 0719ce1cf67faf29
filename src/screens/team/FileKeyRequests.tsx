import {useEffect} from 'react';
import {firstName, unawaited, type Roster} from '@rallykin/core';
import {Button, Callout, Problem} from '../../components';
import {useAccount} from '../../context/Account';
import {useAction, useLive, useStore} from '../../context/hooks';
import {forwardToNewcomers} from '../../services/files/keyRounds';
import {forwardKeys, keysOwed, liveTeamKeys} from '../../services/files/teamFiles';

function Request({roster, debt}: {roster: Roster; debt: ReturnType<typeof keysOwed>[number]}) {
  const account = useAccount();
  const name = firstName(debt.member.displayName);
  const {run, busy, problem} = useAction(() => forwardKeys(account, roster, [debt]));
  return (
    <Callout
      icon="key"
      text={`${name}’s new phone cannot open the team’s files yet. Unlock them if you know it is ${name}’s.`}>
      <Problem text={problem} />
      <Button label={`Unlock for ${name}`} icon="lock-open" busy={busy} onPress={run} />
    </Callout>
  );
}

/** While it shows, newcomers get the team's file keys. For a new phone, it asks first. */
export function FileKeyRequests({teamId}: {teamId: string}) {
  const account = useAccount();
  const teamKeys = useLive(liveTeamKeys(teamId)).value;
  useStore(account.pins);
  const owed = teamKeys ? keysOwed(account, teamKeys) : [];
  const newcomers = owed.flatMap(({member, needsTap}) => (needsTap ? [] : member.userId)).join();
  useEffect(() => {
    if (newcomers) {
      unawaited(forwardToNewcomers(account, teamId));
    }
  }, [account, teamId, newcomers]);
  return owed
    .filter(({needsTap}) => needsTap)
    .map(debt => <Request key={debt.member.userId} roster={teamKeys!.roster} debt={debt} />);
}
