import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {counted, matchesSearch} from '@rallykin/core';
import {
  Button,
  Card,
  EmptyBox,
  Heading,
  HeroPanel,
  ListScreen,
  Nameplate,
  NotLoaded,
  Row,
  SearchBox,
  SeatBadge,
} from '../../components';
import {useAccount} from '../../context/Account';
import {useLive, useOnline} from '../../context/hooks';
import {useCurrentTeam} from '../../context/Team';
import {liveTherapistProfile} from '../../services/account/account';
import {OpenCallCards} from '../call/OpenCallCards';
import {HomeBar} from '../team/HomeBar';
import {PatientCard} from './PatientCard';
import {useCaseload} from './useCaseload';

export function Patients() {
  const navigation = useNavigation();
  const {user} = useAccount();
  const online = useOnline();
  const {personalTeamIds} = useCurrentTeam();
  const profile = useLive(liveTherapistProfile(user.id)).value;
  const {teams, caseload, summaries, loggedToday, now, earlier} = useCaseload();
  const [search, setSearch] = useState('');
  const shown = caseload?.filter(team => !search || matchesSearch(team.patientName, search)) ?? [];
  const activeCount = caseload?.filter(({status}) => status === 'active').length;
  const figures = [
    {value: activeCount ?? '–', label: activeCount === 1 ? 'patient' : 'patients'},
    {value: loggedToday ?? '–', label: 'logged today'},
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
      items={shown}
      actions={
        earlier.count > 0 && (
          <Button
            label={`Show ${counted(earlier.count, 'earlier patient')}`}
            icon="archive"
            kind="onBrandOutlined"
            disabled={!online}
            busy={online && earlier.busy}
            onPress={earlier.show}
          />
        )
      }
      rowFor={team => <PatientCard team={team} summary={summaries.get(team.id)} now={now} />}>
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
      {Boolean(caseload?.length) && (
        <SearchBox label="Search by name" value={search} onChange={setSearch} />
      )}
      {caseload && shown.length === 0 && (
        <Card>
          {search ? (
            <EmptyBox
              icon="search"
              title={`No ${earlier.count > 0 ? 'current ' : ''}patient has that name`}
              text="Check the spelling, or clear the search."
            />
          ) : (
            <EmptyBox
              icon="people"
              title={`No patients ${earlier.count > 0 ? 'now' : 'yet'} – Add patient`}
              text="Or join a colleague’s team with their code.">
              <Button
                label="Enter a code"
                icon="ticket"
                kind="outlined"
                onPress={() => navigation.navigate('EnterCode')}
              />
            </EmptyBox>
          )}
        </Card>
      )}
    </ListScreen>
  );
}
