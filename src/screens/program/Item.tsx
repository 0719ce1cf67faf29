import {useNavigation} from '@react-navigation/native';
import {
  addDays,
  doseInWords,
  findMember,
  logId,
  weekdaysInWords,
  type ProgramItem,
} from '@rallykin/core';
import {
  AppText,
  BackBar,
  Badge,
  Button,
  Card,
  Heading,
  IconDisc,
  ListRow,
  Screen,
  seatIcons,
  TeamFiles,
} from '../../components';
import {useAccount} from '../../context/Account';
import type {Rehab} from '../../context/Rehab';
import type {RouteProps} from '../../types/routes';
import {LogCard} from '../journal/JournalCards';
import {ItemControls} from './ItemControls';
import {itemNotes} from './itemWords';
import {WithItem} from './WithRehab';

interface Props {
  rehab: Rehab;
  item: ProgramItem;
  /** The day whose row was tapped. */
  openedFor?: string;
}

function LogButtons({rehab: {today, joinedOn, done, logs}, item, openedFor}: Props) {
  const ownId = useAccount().user.id;
  const navigation = useNavigation();
  const yesterday = addDays(today, -1);
  const isOpen = (day: string) =>
    day >= (joinedOn ?? day) &&
    !logs.some(({id, undone}) => id === logId(item.id, day, ownId) && !undone);
  const log = (day: string) =>
    navigation.navigate('LogExercise', {teamId: item.teamId, itemId: item.id, day});
  const isDone = (day: string) => done[item.id]?.includes(day);
  if (openedFor !== today && openedFor !== yesterday) {
    return (
      <AppText color="textMuted" centred>
        Only today and yesterday can be marked done.
      </AppText>
    );
  }
  return (
    <>
      {openedFor === today &&
        item.startDate <= yesterday &&
        isOpen(yesterday) &&
        !isDone(yesterday) && (
          <Button label="I did this yesterday" kind="plain" onPress={() => log(yesterday)} />
        )}
      {isOpen(openedFor) &&
        (isDone(openedFor) ? (
          <Button label="Add my own log" kind="outlined" onPress={() => log(openedFor)} />
        ) : (
          <Button
            label={openedFor === today ? 'Mark done' : 'Mark done for yesterday'}
            icon="checkmark-circle"
            shape="tall"
            onPress={() => log(openedFor)}
          />
        ))}
    </>
  );
}

function ItemDetails({rehab, item, openedFor}: Props) {
  const {user} = useAccount();
  const {team, today} = rehab;
  const isTherapist = user.seats[team.id]?.role === 'therapist';
  const therapist = findMember(rehab, item.therapistId ?? '');
  const recentLogs = rehab.logs
    .filter(log => log.programItemId === item.id && !log.undone && log.date >= addDays(today, -1))
    .sort((a, b) => b.date.localeCompare(a.date));
  const actions = isTherapist ? (
    item.therapistId === user.id &&
    team.status === 'active' && <ItemControls item={item} today={today} />
  ) : (
    <LogButtons rehab={rehab} item={item} openedFor={openedFor} />
  );
  return (
    <Screen
      header={<BackBar title="Exercise" subtitle={therapist && `From ${therapist.displayName}`} />}
      actions={actions}
      pinActions>
      <Card>
        <Heading variant="title">{item.title}</Heading>
        <ListRow
          leading={<IconDisc icon={seatIcons[item.discipline]} tint={item.discipline} />}
          title={doseInWords(item)}
          detail={weekdaysInWords(item)}
        />
        {itemNotes(item, today).map(note => (
          <Badge key={note} icon="information-circle" tint="warning" label={note} />
        ))}
        {item.instructions !== '' && <AppText>{item.instructions}</AppText>}
        {item.status !== 'ended' && <TeamFiles teamId={team.id} attachments={item.attachments} />}
      </Card>
      {recentLogs.map(log => (
        <LogCard key={log.id} rehab={rehab} log={log} />
      ))}
    </Screen>
  );
}

export const Item = ({route}: RouteProps<'Item'>) => (
  <WithItem {...route.params} title="Exercise">
    {(rehab, item) => <ItemDetails rehab={rehab} item={item} openedFor={route.params.day} />}
  </WithItem>
);
