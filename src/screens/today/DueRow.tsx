import {useNavigation} from '@react-navigation/native';
import {doseInWords, type ExerciseLog, type ProgramItem} from '@rallykin/core';
import {Badge, IconDisc, ListRow, seatIcons, useLargeText} from '../../components';
import {useUnsent} from '../../context/Account';
import type {Rehab} from '../../context/Rehab';

const marks = {
  done: {label: 'Done', icon: 'checkmark-circle', tint: 'success'},
  pending: {label: 'Pending', icon: 'time', tint: 'warning'},
  refused: {label: 'Not sent', icon: 'warning', tint: 'warning'},
} as const;

export function DueRow({rehab, item, day}: {rehab: Rehab; item: ProgramItem; day: string}) {
  const navigation = useNavigation();
  const isCramped = useLargeText();
  const job = useUnsent<ExerciseLog>('log').find(
    ({content}) => content.programItemId === item.id && content.date === day,
  );
  const unsent = job && (job.refusal ? 'refused' : 'pending');
  const mark = rehab.done[item.id]?.includes(day) ? marks[unsent ?? 'done'] : undefined;
  return (
    <ListRow
      leading={<IconDisc icon={seatIcons[item.discipline]} tint={item.discipline} size={56} />}
      title={item.title}
      detail={mark && isCramped ? mark.label : doseInWords(item)}
      state={mark?.label}
      trailing={mark && !isCramped ? <Badge {...mark} centred /> : undefined}
      onPress={() => navigation.navigate('Item', {teamId: item.teamId, itemId: item.id, day})}
    />
  );
}
