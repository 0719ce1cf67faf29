import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {
  addDays,
  counted,
  dayFrom,
  firstName,
  revisionOn,
  sentenceCase,
  type ExerciseLog,
  type JournalEntry,
} from '@rallykin/core';
import {
  AppText,
  Badge,
  Button,
  Card,
  ConfirmDialog,
  IconDisc,
  ListRow,
  Row,
  seatIcons,
  TeamFiles,
  UnsentMark,
} from '../../components';
import {useAccount} from '../../context/Account';
import type {Rehab} from '../../context/Rehab';
import {useMember} from '../../context/Team';
import {saveEntry, saveLog} from '../../services/journal/journalWrites';
import {useLook} from '../../theme';
import {MoodFace, moodWord} from './MoodFace';

interface ChangeProps {
  thing: 'log' | 'entry';
  onChange(): void;
  onUndo(): Promise<void>;
}

function ChangeOrUndo({thing, onChange, onUndo}: ChangeProps) {
  const [asking, setAsking] = useState(false);
  return (
    <Row spread gap="s">
      <Button
        label="Undo"
        name={`Undo this ${thing}`}
        icon="arrow-undo"
        kind="plain"
        shape="half"
        onPress={() => setAsking(true)}
      />
      <Button
        label="Change"
        name={`Change this ${thing}`}
        icon="pencil"
        kind="plain"
        shape="half"
        onPress={onChange}
      />
      {asking && (
        <ConfirmDialog
          title={`Undo this ${thing}?`}
          text="It is taken out of the journal and its charts."
          confirmLabel="Yes, undo"
          onConfirm={onUndo}
          onClose={() => setAsking(false)}
        />
      )}
    </Row>
  );
}

interface CardProps {
  rehab: Rehab;
  /** Inside a dialog, which must not open another. */
  readOnly?: boolean;
}

export function LogCard({rehab, log, readOnly}: CardProps & {log: ExerciseLog}) {
  const navigation = useNavigation();
  const account = useAccount();
  const author = useMember(rehab, log.loggedBy);
  const {teamId, programItemId: itemId, date, setsDone, repsDone, minutesDone, pain, effort} = log;
  const item = rehab.items.find(({id}) => id === itemId);
  const aim = item && revisionOn(item, date)?.sets;
  const facts = [
    dayFrom(rehab.today, date, 'EEE d MMM'),
    aim && setsDone < aim ? `${setsDone} of ${aim} sets` : counted(setsDone, 'set'),
    repsDone && counted(repsDone, 'rep'),
    minutesDone && counted(minutesDone, 'minute'),
  ];
  const scores = [pain !== null && `pain ${pain}`, effort !== null && `effort ${effort}`];
  const lines = [facts, scores].map(line => sentenceCase(line.filter(Boolean).join(' · ')));
  return (
    <Card dense>
      <ListRow
        leading={
          <IconDisc icon={seatIcons[item?.discipline ?? 'therapist']} tint={item?.discipline} />
        }
        title={item?.title ?? 'An earlier exercise'}
        detail={lines.join('\n').trim()}
      />
      {log.note !== '' && <AppText>{log.note}</AppText>}
      {log.onBehalf && (
        <Badge
          icon="heart"
          label={`${author ? `${firstName(author.displayName)}: ` : ''}logged by family member`}
        />
      )}
      {!readOnly && <UnsentMark id={log.id} />}
      {!readOnly && log.loggedBy === account.user.id && date >= addDays(rehab.today, -1) && (
        <ChangeOrUndo
          thing="log"
          onChange={() => navigation.navigate('LogExercise', {teamId, itemId, day: date})}
          onUndo={() => saveLog(account, {...log, note: '', undone: true}, log)}
        />
      )}
    </Card>
  );
}

export function EntryCard({rehab, entry, readOnly}: CardProps & {entry: JournalEntry}) {
  const navigation = useNavigation();
  const account = useAccount();
  const {colors} = useLook();
  const {teamId, mood, text, photo} = entry;
  return (
    <Card dense>
      <ListRow
        leading={<MoodFace mood={mood} color={colors.series.mood} size={48} />}
        title={`Feeling ${moodWord(mood).toLowerCase()}`}
        detail={sentenceCase(dayFrom(rehab.today, entry.date, 'EEE d MMM'))}
      />
      {text !== '' && <AppText>{text}</AppText>}
      {photo && <TeamFiles teamId={teamId} attachments={[photo]} />}
      {!readOnly && <UnsentMark id={entry.id} />}
      {!readOnly && entry.authorId === account.user.id && (
        <ChangeOrUndo
          thing="entry"
          onChange={() => navigation.navigate('WriteEntry', {teamId, entryId: entry.id})}
          onUndo={() => saveEntry(account, {...entry, text: '', photo: null, undone: true}, entry)}
        />
      )}
    </Card>
  );
}

export const JournalCard = ({record, ...card}: CardProps & {record: ExerciseLog | JournalEntry}) =>
  'mood' in record ? <EntryCard {...card} entry={record} /> : <LogCard {...card} log={record} />;
