import type {ReactNode} from 'react';
import type {TeamMember} from '@rallykin/core';
import {BackBar, Button, Card, Explanation, Point, Screen, useAnnouncement} from '../../components';
import type {CallVisit} from '../../services/calls/CallVisit';
import {namesOf} from './callWords';
import {useHardwareBack} from './useHardwareBack';

function WithRetry({visit, children}: {visit: CallVisit; children: ReactNode}) {
  useHardwareBack(visit.leave);
  const actions = (
    <>
      <Button label="Retry" icon="refresh" shape="tall" onPress={visit.retry} />
      <Button label="Leave the call" kind="outlined" onPress={visit.leave} />
    </>
  );
  return (
    <Screen header={<BackBar title={visit.target.title} onBack={visit.leave} />} actions={actions}>
      {children}
    </Screen>
  );
}

export function JoinFailed({visit, problem}: {visit: CallVisit; problem: string}) {
  useAnnouncement(problem);
  return (
    <WithRetry visit={visit}>
      <Explanation
        icon="cloud-offline"
        tint="warning"
        title="Could not join the call"
        text={problem}
      />
    </WithRetry>
  );
}

export function NoRoute({visit, members}: {visit: CallVisit; members: TeamMember[]}) {
  const title = `No route to ${namesOf(members)}`;
  useAnnouncement(title);
  return (
    <WithRetry visit={visit}>
      <Explanation
        icon="git-network"
        tint="warning"
        title={title}
        text="A network between your phones is blocking the call."
      />
      <Card>
        <Point icon="cellular" text="Change between Wi-Fi and mobile data, then tap Retry." />
        <Point
          icon="business"
          text="If it keeps happening, ask your clinic to check its call relay."
        />
      </Card>
    </WithRetry>
  );
}
