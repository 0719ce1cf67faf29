import {useMemo, useState, type ReactNode} from 'react';
import {
  adherence,
  changeDays,
  chartSeries,
  daysEnding,
  PERIODS,
  type Discipline,
} from '@rallykin/core';
import {Card, EmptyBox, Heading, ListScreen, NotLoaded, Segments} from '../../components';
import {useAccount} from '../../context/Account';
import type {Loadable} from '../../context/hooks';
import type {Rehab} from '../../context/Rehab';
import {DayDialog} from './DayDialog';
import {DisciplineFilter} from './DisciplineFilter';
import {JournalCard} from './JournalCards';
import {AdherenceCard, LinesCard} from './ProgressCharts';

function progressOver(rehab: Rehab, length: number, discipline: Discipline | null) {
  const days = daysEnding(rehab.lastDay, length);
  if (days[0]! < rehab.knownFrom) {
    return undefined;
  }
  const items = rehab.items.filter(item => !discipline || item.discipline === discipline);
  const logs = rehab.logs.filter(
    log => !discipline || items.some(({id}) => id === log.programItemId),
  );
  return {
    days,
    adherence: adherence(items, rehab.done, {...rehab, today: rehab.lastDay, length}),
    series: chartSeries(days, logs, rehab.entries),
    changes: changeDays(items),
    records: [...logs, ...(discipline ? [] : rehab.entries)]
      .filter(({date, undone}) => date >= days[0]! && !undone)
      .sort((a, b) => Date.parse(b.date) - Date.parse(a.date) || b.createdAt - a.createdAt),
  };
}

interface Props {
  header: ReactNode;
  rehab: Loadable<Rehab>;
  /** Stands above the charts. */
  children: ReactNode;
}

/** The charts, over the period's logs and entries. Patient, family and therapists share it. */
export function JournalList({header, rehab: {value: rehab, ...loading}, children}: Props) {
  const {seats} = useAccount().user;
  const [length, setLength] = useState<number>(PERIODS[0]);
  const [discipline, setDiscipline] = useState<Discipline | null>(null);
  const [chosenDay, onChooseDay] = useState<string>();
  const progress = useMemo(
    () => rehab && progressOver(rehab, length, discipline),
    [rehab, length, discipline],
  );
  const list = {
    header,
    ground: 'brand',
    initialNumToRender: 2,
    items: progress?.records ?? [],
  } as const;
  const period = (
    <Segments<number>
      label="Period"
      options={PERIODS}
      labelOf={count => `${count} days`}
      value={length}
      onChange={setLength}
    />
  );
  if (!rehab || !progress) {
    return (
      <ListScreen {...list} rowFor={() => null}>
        {children}
        {rehab && <Card>{period}</Card>}
        <NotLoaded {...loading} />
      </ListScreen>
    );
  }

  const {days, series, records} = progress;
  const forTherapist = seats[rehab.team.id]?.role === 'therapist';
  const chart = {days, marked: forTherapist ? progress.changes : undefined, onChooseDay};
  return (
    <ListScreen {...list} rowFor={record => <JournalCard rehab={rehab} record={record} />}>
      {children}
      <AdherenceCard
        {...chart}
        adherence={progress.adherence}
        hasJoined={rehab.joinedOn !== null}
        forTherapist={forTherapist}>
        {period}
        {forTherapist && (
          <DisciplineFilter rehab={rehab} value={discipline} onChange={setDiscipline} />
        )}
      </AdherenceCard>
      <LinesCard
        {...chart}
        title="Pain and effort"
        ticks={[0, 5, 10]}
        series={{pain: series.pain, effort: series.effort}}
      />
      <LinesCard {...chart} title="Mood" ticks={[1, 3, 5]} series={{mood: series.mood}} />
      <Heading color="onBrand">Logs and entries</Heading>
      {records.length === 0 && (
        <Card>
          <EmptyBox
            icon="book"
            title={`Nothing in the last ${length} days`}
            text="Exercises marked done, and journal entries, show here."
          />
        </Card>
      )}
      {chosenDay && (
        <DayDialog
          {...chart}
          rehab={rehab}
          day={chosenDay}
          records={records}
          onClose={() => onChooseDay(undefined)}
        />
      )}
    </ListScreen>
  );
}
