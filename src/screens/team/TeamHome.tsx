import {Card, Loaded, Screen} from '../../components';
import {useCurrentTeam, useRoster} from '../../context/Team';
import {CallButton, teamCall} from '../call/CallButton';
import {OpenCallCards} from '../call/OpenCallCards';
import {HomeBar} from './HomeBar';
import {TeamCards} from './TeamCards';

export function TeamHome() {
  const teamId = useCurrentTeam().teamId!;
  return (
    <Screen header={<HomeBar />} ground="brand" pullsToRefresh>
      <OpenCallCards />
      <Loaded data={useRoster(teamId)}>
        {roster => (
          <>
            <Card>
              <CallButton target={teamCall(roster.team)} label="Call the team" />
            </Card>
            <TeamCards roster={roster} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
