import {seatLabel} from '@rallykin/core';
import {Avatar, BackBar, Card, ChoiceRow, IconDisc, Loaded, Screen} from '../../components';
import {useAccount} from '../../context/Account';
import {useLive} from '../../context/hooks';
import {useCurrentTeam} from '../../context/Team';
import {liveTeams} from '../../services/teams/teams';
import type {RouteProps} from '../../types/routes';

export function SwitchTeam({navigation}: RouteProps<'SwitchTeam'>) {
  const {user} = useAccount();
  const {teamId, personalTeamIds, switchTo} = useCurrentTeam();
  const choiceOf = (id: string | null) => ({
    chosen: id === teamId,
    onChoose: () => {
      switchTo(id);
      navigation.goBack();
    },
  });
  return (
    <Screen header={<BackBar title="Switch team" />}>
      <Loaded data={useLive(liveTeams(user.id))}>
        {teams => (
          <Card>
            {user.role === 'therapist' && (
              <ChoiceRow
                title="My patients"
                detail="Therapist"
                leading={<IconDisc icon="medkit" />}
                {...choiceOf(null)}
              />
            )}
            {teams
              .filter(({id}) => personalTeamIds.includes(id))
              .map(({id, patientName}) => (
                <ChoiceRow
                  key={id}
                  title={patientName}
                  detail={seatLabel(user.seats[id]!)}
                  leading={<Avatar name={patientName} />}
                  {...choiceOf(id)}
                />
              ))}
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
