import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  adherenceInWords,
  counted,
  mean,
  percentInWords,
  sentenceCase,
  type Adherence,
} from '@rallykin/core';
import {AppText, Card, Column, Heading, Icon, Row} from '../../components';
import {useLook} from '../../theme';
import {Bars, Series, type SeriesName} from './chartMarks';
import {DayChart, type ChartDays} from './DayChart';

interface AdherenceProps extends ChartDays {
  adherence: Adherence;
  hasJoined: boolean;
  /** Patients and family see counts, never a mark out of a hundred. */
  forTherapist: boolean;
  /** The period's and discipline's controls. */
  children: ReactNode;
}

export function AdherenceCard({
  adherence,
  hasJoined,
  forTherapist,
  children,
  ...chart
}: AdherenceProps) {
  const title = forTherapist ? 'Adherence' : 'Exercises done';
  const nothing = hasJoined ? 'Nothing was due' : 'Not joined yet';
  const count = adherence.due === 0 ? nothing : adherenceInWords(adherence);
  const mostDue = Math.max(1, ...adherence.days.map(({due}) => due));
  return (
    <Card>
      {children}
      <Row spread gap="xs">
        <Column gap="none" style={styles.titles}>
          <Heading>{title}</Heading>
          <AppText color="textMuted">{count}</AppText>
        </Column>
        {forTherapist && (
          <AppText variant="hero" color="link" testID="adherence" unbroken>
            {percentInWords(adherence)}
          </AppText>
        )}
      </Row>
      <DayChart {...chart} summary={`${title} chart: ${count}.`} ticks={[0, mostDue]}>
        {plot => <Bars plot={plot} days={adherence.days} />}
      </DayChart>
      {chart.days.some(day => chart.marked?.has(day)) && (
        <Row gap="xs">
          <Icon name="caret-down" color="textMuted" size={16} />
          <AppText variant="small" color="textMuted">
            Program changed
          </AppText>
        </Row>
      )}
    </Card>
  );
}

function seriesInWords(name: SeriesName, byDay: (number | null)[]) {
  const values = byDay.filter(value => value !== null);
  const rounded = (value: number) => Math.round(value * 10) / 10;
  const latest = values[values.length - 1];
  const average =
    values.length > 1
      ? `, average ${rounded(mean(values))} over ${counted(values.length, 'day')}`
      : '';
  return `${sentenceCase(name)}: ${latest === undefined ? 'none recorded' : `latest ${rounded(latest)}${average}`}.`;
}

interface LinesProps extends ChartDays {
  title: string;
  ticks: number[];
  series: Partial<Record<SeriesName, (number | null)[]>>;
}

export function LinesCard({title, ticks, series, ...chart}: LinesProps) {
  const {colors} = useLook();
  const lines = Object.entries(series) as [SeriesName, (number | null)[]][];
  return (
    <Card title={title}>
      <DayChart {...chart} summary={`${title} chart.`} ticks={ticks}>
        {plot =>
          [...lines]
            .reverse()
            .map(([name, values]) => <Series key={name} plot={plot} name={name} values={values} />)
        }
      </DayChart>
      <Column gap="xs">
        {lines.map(([name, values]) => (
          <Row key={name} gap="s">
            <View
              style={[
                styles.key,
                name !== 'effort' && styles.round,
                {backgroundColor: colors.series[name]},
              ]}
            />
            <AppText variant="small">{seriesInWords(name, values)}</AppText>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: {flexShrink: 1},
  key: {width: 12, height: 12},
  round: {borderRadius: 6},
});
