import {useNavigation} from '@react-navigation/native';
import {adherence, dayFrom, dayInWords, firstName, isDue, nextDueDay} from '@rallykin/core';
import {
  AppText,
  Button,
  Card,
  EmptyBox,
  Heading,
  HeroPanel,
  Loaded,
  Screen,
} from '../../components';
import {useAccount} from '../../context/Account';
import {useFilesKeptOffline} from '../../context/housekeeping';
import {useClock, useRehab, type Rehab} from '../../context/Rehab';
import {useCurrentTeam} from '../../context/Team';
import {greetingAt} from '../../utils/time';
import {OpenCallCards} from '../call/OpenCallCards';
import {FileKeyRequests} from '../team/FileKeyRequests';
import {HomeBar} from '../team/HomeBar';
import {DueRow} from './DueRow';
import {UnreadNotices} from './Notices';

function Greeting({rehab}: {rehab?: Rehab}) {
  const {displayName} = useAccount().user;
  const week = rehab && adherence(rehab.items, rehab.done, {...rehab, length: 7});
  const today = week?.days[6];
  const figures = [
    {value: today?.due ? `${today.done} of ${today.due}` : '–', label: 'done today'},
    {value: week?.done ?? '–', label: 'in 7 days'},
  ];
  return (
    <HeroPanel figures={figures}>
      <Heading variant="title">
        {greetingAt(useClock())}, {firstName(displayName)}
      </Heading>
      <AppText color="textMuted">{rehab ? dayInWords(rehab.today, 'EEEE d MMMM') : ' '}</AppText>
    </HeroPanel>
  );
}

function DueToday({rehab}: {rehab: Rehab}) {
  const navigation = useNavigation();
  const {items, today, team} = rehab;
  const due = items.filter(item => isDue(item, today));
  const next = nextDueDay(items, today);
  return (
    <>
      {due.map(item => (
        <Card key={item.id} dense>
          <DueRow rehab={rehab} item={item} day={today} />
        </Card>
      ))}
      {due.length === 0 && (
        <Card>
          {next ? (
            <EmptyBox
              icon="cafe"
              title="Today is a rest day"
              text={`Next exercises: ${dayFrom(today, next, 'EEEE d MMMM')}.`}
            />
          ) : (
            <EmptyBox
              icon="list"
              title="No exercises yet"
              text="They will show here when a therapist adds them."
            />
          )}
        </Card>
      )}
      {items.length > 0 && (
        <Button
          label="See the whole week"
          icon="calendar"
          kind="onBrand"
          onPress={() => navigation.navigate('Week', {teamId: team.id})}
        />
      )}
    </>
  );
}

export function Today() {
  const teamId = useCurrentTeam().teamId!;
  const rehab = useRehab(teamId);
  useFilesKeptOffline(rehab.value);
  return (
    <Screen
      header={<HomeBar />}
      ground="brand"
      pullsToRefresh
      hero={<Greeting rehab={rehab.value} />}>
      <OpenCallCards />
      <FileKeyRequests teamId={teamId} />
      <UnreadNotices teamId={teamId} />
      <Heading variant="title" color="onBrand">
        Today’s exercises
      </Heading>
      <Loaded data={rehab}>{loaded => <DueToday rehab={loaded} />}</Loaded>
    </Screen>
  );
}
