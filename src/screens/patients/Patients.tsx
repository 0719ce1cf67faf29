import {useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import {counted, type Team} from '@rallykin/core';
import {
  Avatar,
  Badge,
  Button,
  Card,
  EmptyBox,
  Heading,
  HeroPanel,
  ListRow,
  ListScreen,
  Nameplate,
  NotLoaded,
  Row,
  SeatBadge,
} from '../../components';
import {useAccount} from '../../context/Account';
import {useLive} from '../../context/hooks';
import {useCurrentTeam} from '../../context/Team';
import {liveTherapistProfile} from '../../services/account/account';
import {liveTeams} from '../../services/teams/teams';
import {OpenCallCards} from '../call/OpenCallCards';
import {HomeBar} from '../team/HomeBar';

function PatientCard({team}: {team: Team}) {
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        leading={<Avatar name={team.patientName} />}
        title={team.patientName}
        detail={team.conditionTitle}
        onPress={() => navigation.navigate('PatientDetail', {teamId: team.id})}
      />
      {team.patientUserId ? (
        <Badge icon="people" label={counted(team.memberIds.length, 'person', 'people')} />
      ) : (
        <Badge icon="time" tint="warning" label="Not joined yet" />
      )}
    </Card>
  );
}

export function Patients() {
  const navigation = useNavigation();
  const {user} = useAccount();
  const {personalTeamIds} = useCurrentTeam();
  const profile = useLive(liveTherapistProfile(user.id)).value;
  const teams = useLive(liveTeams(user.id));
  const caseload = useMemo(
    () =>
      teams.value
        ?.filter(({id}) => !personalTeamIds.includes(id))
        .sort((a, b) => a.patientName.localeCompare(b.patientName)),
    [teams.value, personalTeamIds],
  );
  const figures = [
    {value: caseload?.length ?? '–', label: caseload?.length === 1 ? 'patient' : 'patients'},
    {value: caseload?.filter(team => !team.patientUserId).length ?? '–', label: 'yet to join'},
  ];
  return (
    <ListScreen
      header={<HomeBar />}
      ground="brand"
      hero={
        <HeroPanel figures={figures}>
          <Nameplate name={user.displayName}>
            {profile && <SeatBadge seat={{role: 'therapist', discipline: profile.discipline}} />}
          </Nameplate>
        </HeroPanel>
      }
      items={caseload ?? []}
      rowFor={team => <PatientCard team={team} />}>
      <OpenCallCards />
      {personalTeamIds.length > 0 && (
        <Button
          label="My family’s teams"
          icon="heart"
          kind="onBrandOutlined"
          onPress={() => navigation.navigate('SwitchTeam')}
        />
      )}
      <Row spread>
        <Heading variant="title" color="onBrand">
          Patients
        </Heading>
        <Button
          label="Add patient"
          icon="add"
          kind="onBrand"
          shape="pill"
          onPress={() => navigation.navigate('AddPatient')}
        />
      </Row>
      {!caseload && <NotLoaded {...teams} />}
      {caseload?.length === 0 && (
        <Card>
          <EmptyBox
            icon="people"
            title="No patients yet – Add patient"
            text="Each patient gets a team, and a code to join it with."
          />
        </Card>
      )}
    </ListScreen>
  );
}
