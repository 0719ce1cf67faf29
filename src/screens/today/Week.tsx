import {dayFrom, dayInWords, isDue, sentenceCase, weekOf} from '@rallykin/core';
import {AppText, BackBar, Card, ListScreen} from '../../components';
import type {Rehab} from '../../context/Rehab';
import type {RouteProps} from '../../types/routes';
import {WithRehab} from '../program/WithRehab';
import {DueRow} from './DueRow';

const TITLE = 'This week';

function DayCard({rehab, day}: {rehab: Rehab; day: string}) {
  const due = rehab.items.filter(item => isDue(item, day));
  return (
    <Card title={dayInWords(day, 'EEEE')} aside={sentenceCase(dayFrom(rehab.today, day))}>
      {due.map(item => (
        <DueRow key={item.id} rehab={rehab} item={item} day={day} />
      ))}
      {due.length === 0 && <AppText color="textMuted">Rest day</AppText>}
    </Card>
  );
}

export const Week = ({route}: RouteProps<'Week'>) => (
  <WithRehab teamId={route.params.teamId} title={TITLE}>
    {rehab => (
      <ListScreen
        header={<BackBar title={TITLE} />}
        items={weekOf(rehab.today).map(day => ({id: day}))}
        initialNumToRender={2}
        rowFor={({id}) => <DayCard rehab={rehab} day={id} />}
      />
    )}
  </WithRehab>
);
