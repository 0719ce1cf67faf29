import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {
  disciplineFacts,
  DISCIPLINES,
  doseInWords,
  weekdaysInWords,
  type Discipline,
} from '@rallykin/core';
import {Button, Card, EmptyBox, IconDisc, ListRow, seatIcons} from '../../components';
import {useAccount} from '../../context/Account';
import type {Rehab} from '../../context/Rehab';
import {radius, space, themedStyles, useLook} from '../../theme';
import {itemNotes} from './itemWords';

function DisciplineCard({
  rehab,
  discipline,
  isOwn,
}: {
  rehab: Rehab;
  discipline: Discipline;
  isOwn: boolean;
}) {
  const styles = useStyles();
  const {navigate} = useNavigation();
  const backgroundColor = useLook().tints[discipline].soft;
  const {team, members, today} = rehab;
  const isOpen = team.status === 'active';
  const items = rehab.items.filter(
    item => item.discipline === discipline && (item.status !== 'ended' || !isOpen),
  );
  const therapist = members.find(member => member.discipline === discipline);
  if (items.length === 0 && !isOwn) {
    return null;
  }
  return (
    <Card>
      <ListRow
        leading={<IconDisc icon={seatIcons[discipline]} tint={discipline} />}
        title={disciplineFacts[discipline].label}
        detail={therapist?.displayName ?? 'Passes to the next therapist who joins'}
      />
      {items.map(item => (
        <View
          key={item.id}
          style={[styles.item, item.status === 'active' ? {backgroundColor} : styles.resting]}>
          <ListRow
            title={item.title}
            detail={[...itemNotes(item, today), doseInWords(item), weekdaysInWords(item)].join(
              ' · ',
            )}
            onPress={() => navigate('Item', {teamId: team.id, itemId: item.id})}
          />
        </View>
      ))}
      {items.length === 0 && <EmptyBox icon="list" title="No exercises prescribed" />}
      {isOwn && isOpen && (
        <Button
          label="Add exercise"
          icon="add"
          onPress={() => navigate('ChooseExercise', {teamId: team.id})}
        />
      )}
    </Card>
  );
}

/** The program by discipline, the viewer's own first. */
export function ProgramCards({rehab}: {rehab: Rehab}) {
  const own = useAccount().user.seats[rehab.team.id]?.discipline;
  return [...DISCIPLINES]
    .sort((a, b) => Number(b === own) - Number(a === own))
    .map(discipline => (
      <DisciplineCard
        key={discipline}
        rehab={rehab}
        discipline={discipline}
        isOwn={discipline === own}
      />
    ));
}

const useStyles = themedStyles(({colors}) => ({
  item: {paddingHorizontal: space.m, paddingVertical: space.xs, borderRadius: radius.medium},
  resting: {borderWidth: 1, borderStyle: 'dashed', borderColor: colors.placeholder},
}));
