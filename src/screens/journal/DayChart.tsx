import {useRef, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Line, Path, Text as SvgText} from 'react-native-svg';
import {dayInWords} from '@rallykin/core';
import {Tappable} from '../../components';
import {useLook} from '../../theme';

const HEIGHT = 148;
const MARGIN = {left: 26, top: 14, bottom: 28};
const FLOOR = HEIGHT - MARGIN.bottom;

/** Where a day and a value are drawn. */
export interface Plot {
  x(dayIndex: number): number;
  y(value: number): number;
  dayWidth: number;
}

export interface ChartDays {
  days: string[];
  /** Days on which the program changed. */
  marked?: Set<string>;
  onChooseDay(day: string): void;
}

interface Props extends ChartDays {
  /** Read out in place of the picture. */
  summary: string;
  /** The values that get a line across, lowest first. */
  ticks: number[];
  children(plot: Plot): ReactNode;
}

function dayLabels(days: string[], {x}: Plot, width: number) {
  if (days.length <= 7) {
    const pattern = width < 300 ? 'EEEEEE' : 'EEE';
    return days.map((day, index) => ({
      text: dayInWords(day, pattern),
      x: x(index),
      anchor: 'middle' as const,
    }));
  }
  const middle = days.length / 2;
  const label = (index: number) => dayInWords(days[index]!, 'd MMM');
  return [
    {text: label(0), x: MARGIN.left, anchor: 'start' as const},
    {text: label(middle), x: x(middle), anchor: 'middle' as const},
    {text: label(days.length - 1), x: width, anchor: 'end' as const},
  ];
}

/** The frame of every chart: days across, a scale up, and a tap that picks a day. */
export function DayChart({days, marked, onChooseDay, summary, ticks, children}: Props) {
  const {colors} = useLook();
  const [width, setWidth] = useState(0);
  const touchedAt = useRef<number | undefined>(undefined);
  const [lowest, highest] = [ticks[0]!, ticks[ticks.length - 1]!];
  const dayWidth = (width - MARGIN.left) / days.length;
  const plot: Plot = {
    dayWidth,
    x: index => MARGIN.left + (index + 0.5) * dayWidth,
    y: value => FLOOR - ((value - lowest) / (highest - lowest)) * (FLOOR - MARGIN.top),
  };
  // A screen reader's tap has no place, and opens the latest day.
  const chooseDay = () => {
    const index = Math.floor(((touchedAt.current ?? width) - MARGIN.left) / dayWidth);
    touchedAt.current = undefined;
    onChooseDay(days[Math.max(0, Math.min(index, days.length - 1))]!);
  };

  return (
    <Tappable
      name={`${summary} Show a day.`}
      onPressIn={({nativeEvent}) => (touchedAt.current = nativeEvent.locationX)}
      onPress={chooseDay}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}>
      {width > 0 && (
        <View aria-hidden style={styles.drawing}>
          <Svg width={width} height={HEIGHT}>
            {ticks.map(tick => (
              <G key={tick}>
                <Line
                  x1={MARGIN.left}
                  x2={width}
                  y1={plot.y(tick)}
                  y2={plot.y(tick)}
                  stroke={colors.divider}
                />
                <SvgText
                  x={MARGIN.left - 8}
                  y={plot.y(tick) + 5}
                  fontSize={14}
                  textAnchor="end"
                  fill={colors.textMuted}>
                  {tick}
                </SvgText>
              </G>
            ))}
            {dayLabels(days, plot, width).map(({text, x, anchor}) => (
              <SvgText
                key={x}
                x={x}
                y={HEIGHT - 6}
                fontSize={14}
                textAnchor={anchor}
                fill={colors.textMuted}>
                {text}
              </SvgText>
            ))}
            {children(plot)}
            {days.map(
              (day, index) =>
                marked?.has(day) && (
                  <Path
                    key={day}
                    testID={`change:${day}`}
                    d={`M${plot.x(index) - 5} 1h10l-5 9z`}
                    fill={colors.textMuted}
                  />
                ),
            )}
          </Svg>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chart: {height: HEIGHT},
  drawing: {position: 'absolute', pointerEvents: 'none'},
});
