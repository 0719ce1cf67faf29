import {addDays, dayInWords, type ExerciseLog, type JournalEntry} from '@rallykin/core';
import {Badge, Button, Dialog, EmptyBox, Row} from '../../components';
import type {Rehab} from '../../context/Rehab';
import type {ChartDays} from './DayChart';
import {JournalCard} from './JournalCards';

interface Props extends ChartDays {
  rehab: Rehab;
  day: string;
  records: (ExerciseLog | JournalEntry)[];
  onClose(): void;
}

/** One day's logs. Its arrows reach the days that are too narrow to tap on a long chart. */
export function DayDialog({rehab, day, days, marked, records, onChooseDay, onClose}: Props) {
  const ofDay = records.filter(({date}) => date === day);
  const step = (by: number) => ({
    kind: 'outlined' as const,
    shape: 'half' as const,
    disabled: !days.includes(addDays(day, by)),
    onPress: () => onChooseDay(addDays(day, by)),
  });
  return (
    <Dialog title={dayInWords(day, 'EEEE d MMMM')} onClose={onClose}>
      {marked?.has(day) && <Badge icon="caret-down" label="The program changed on this day" />}
      {ofDay.map(record => (
        <JournalCard key={record.id} rehab={rehab} record={record} readOnly />
      ))}
      {ofDay.length === 0 && <EmptyBox icon="book" title="Nothing was logged on this day" />}
      <Row spread gap="s">
        <Button label="Earlier" icon="chevron-back" {...step(-1)} />
        <Button label="Later" icon="chevron-forward" {...step(1)} />
      </Row>
      <Button label="Close" onPress={onClose} />
    </Dialog>
  );
}
