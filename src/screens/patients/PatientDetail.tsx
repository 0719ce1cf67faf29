import {dayInWords} from '@rallykin/core';
import {BackBar, Card, IconDisc, ListRow, Loaded, Screen} from '../../components';
import {useRoster} from '../../context/Team';
import type {RouteProps} from '../../types/routes';
import {CallButton, teamCall} from '../call/CallButton';
import {OpenCallCards} from '../call/OpenCallCards';
import {TeamCards} from '../team/TeamCards';

export function PatientDetail({navigation, route}: RouteProps<'PatientDetail'>) {
  const {teamId} = route.params;
  const data = useRoster(teamId);
  const team = data.value?.team;
  const header = (
    <BackBar
      title={team?.patientName ?? 'Patient'}
      subtitle={team && `Born ${dayInWords(team.dateOfBirth)}`}>
      {team && team.memberIds.length > 1 && <CallButton target={teamCall(team)} />}
    </BackBar>
  );
  return (
    <Screen header={header} ground="brand">
      <OpenCallCards conversationId={teamId} />
      <Loaded data={data}>
        {roster => (
          <>
            <Card>
              <ListRow
                leading={<IconDisc icon="chatbubbles" />}
                title="Team conversation"
                onPress={() =>
                  navigation.navigate('Conversation', {teamId, conversationId: teamId})
                }
              />
            </Card>
            <TeamCards roster={roster} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
