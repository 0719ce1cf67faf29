import {G, Path, Rect} from 'react-native-svg';
import type {Adherence} from '@rallykin/core';
import {useLook} from '../../theme';
import type {Plot} from './DayChart';

export function Bars({plot: {x, y, dayWidth}, days}: {plot: Plot; days: Adherence['days']}) {
  const {colors} = useLook();
  const width = dayWidth * 0.68;
  const bar = (index: number, count: number) => ({
    x: x(index) - width / 2,
    y: y(count),
    width,
    height: y(0) - y(count),
    rx: Math.min(6, width / 2),
  });
  return days.map(
    ({day, due, done}, index) =>
      due > 0 && (
        <G key={day} fill={colors.action}>
          <Rect {...bar(index, due)} opacity={0.18} />
          <Rect {...bar(index, done)} />
        </G>
      ),
  );
}

export type SeriesName = 'pain' | 'effort' | 'mood';

/** The line breaks where a day has no value. Effort is told from pain by its shape as well. */
export function Series({
  plot: {x, y, dayWidth},
  name,
  values,
}: {
  plot: Plot;
  name: SeriesName;
  values: (number | null)[];
}) {
  const color = useLook().colors.series[name];
  const isSquare = name === 'effort';
  const size = Math.max(3.5, Math.min(10, dayWidth * 0.7));
  const line = values.map((value, index) =>
    value === null
      ? ''
      : `${typeof values[index - 1] === 'number' ? 'L' : 'M'}${x(index)} ${y(value)}`,
  );
  return (
    <G fill={color}>
      <Path
        d={line.join('')}
        fill="none"
        stroke={color}
        strokeWidth={size / 4 + 0.25}
        strokeLinejoin="round"
        strokeDasharray={isSquare ? [5, 3] : undefined}
      />
      {values.map(
        (value, index) =>
          value !== null && (
            <Rect
              key={index}
              testID={`${name}:${value}`}
              x={x(index) - size / 2}
              y={y(value) - size / 2}
              width={size}
              height={size}
              rx={isSquare ? 0 : size / 2}
            />
          ),
      )}
    </G>
  );
}
