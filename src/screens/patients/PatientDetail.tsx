import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {dayInWords, type Team} from '@rallykin/core';
import {
  BackBar,
  Callout,
  Card,
  IconDisc,
  ListRow,
  Loaded,
  Screen,
  Segments,
} from '../../components';
import {useRehab} from '../../context/Rehab';
import {useRoster} from '../../context/Team';
import type {RouteProps} from '../../types/routes';
import {CallButton, teamCall} from '../call/CallButton';
import {OpenCallCards} from '../call/OpenCallCards';
import {JournalList} from '../journal/JournalList';
import {ProgramCards} from '../program/ProgramCards';
import {FileKeyRequests} from '../team/FileKeyRequests';
import {TeamCards} from '../team/TeamCards';

const PARTS = ['Program', 'Journal', 'Team'] as const;

function TeamLinks({team}: {team: Team}) {
  const {navigate} = useNavigation();
  const teamId = team.id;
  return (
    <Card>
      <ListRow
        leading={<IconDisc icon="chatbubbles" />}
        title="Team conversation"
        onPress={() => navigate('Conversation', {teamId, conversationId: teamId})}
      />
      {team.status === 'active' && (
        <ListRow
          leading={<IconDisc icon="pencil" />}
          title="Correct details"
          detail={team.conditionTitle}
          onPress={() => navigate('CorrectPatient', {teamId, team})}
        />
      )}
    </Card>
  );
}

export function PatientDetail({route}: RouteProps<'PatientDetail'>) {
  const {teamId} = route.params;
  const [part, setPart] = useState<(typeof PARTS)[number]>('Program');
  const roster = useRoster(teamId);
  const rehab = useRehab(teamId);
  const team = roster.value?.team;
  const header = (
    <BackBar
      title={team?.patientName ?? 'Patient'}
      subtitle={team && `Born ${dayInWords(team.dateOfBirth)}`}>
      {team?.status === 'active' && team.memberIds.length > 1 && (
        <CallButton target={teamCall(team)} />
      )}
    </BackBar>
  );
  const top = (
    <>
      <Segments label="Part of the record" options={PARTS} value={part} onChange={setPart} />
      {team?.status === 'archived' && (
        <Callout
          tone="warning"
          icon="archive"
          text={`Patient left on ${dayInWords(team.endedOn)}. This record ends there, and can only be read.`}
        />
      )}
      <OpenCallCards conversationId={teamId} />
      <FileKeyRequests teamId={teamId} />
    </>
  );

  return part === 'Journal' ? (
    <JournalList header={header} rehab={rehab}>
      {top}
    </JournalList>
  ) : (
    <Screen header={header} ground="brand" pullsToRefresh>
      {top}
      {part === 'Program' ? (
        <Loaded data={rehab}>{loaded => <ProgramCards rehab={loaded} />}</Loaded>
      ) : (
        <Loaded data={roster}>
          {loaded => (
            <>
              <TeamLinks team={loaded.team} />
              <TeamCards roster={loaded} />
            </>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
