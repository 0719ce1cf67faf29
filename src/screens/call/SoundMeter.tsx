import {View} from 'react-native';
import {Button, Icon, Problem, Row} from '../../components';
import {useAction, useStoreField} from '../../context/hooks';
import {radius, themedStyles} from '../../theme';
import type {CallTransport} from '../../types/call';

const BARS = 8;

/** "Check my sound", and then the microphone's level. */
export function SoundMeter({transport}: {transport: CallTransport}) {
  const styles = useStyles();
  const level = useStoreField(transport.media, 'soundLevel');
  const check = useAction(() => transport.checkSound());
  if (!useStoreField(transport.media, 'hasMicrophone')) {
    return <View style={styles.meter} />;
  }
  if (check.problem) {
    return <Problem text="The sound check did not start." />;
  }
  if (level === null) {
    return <Button label="Check my sound" icon="mic" kind="plain" onPress={check.run} />;
  }
  // Loudness is heard by ratio, so a quiet voice should still move the bars.
  const lit = Math.min(BARS, Math.round(Math.sqrt(level * 2) * BARS));
  return (
    <Row
      gap="xs"
      accessible
      role="progressbar"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={BARS}
      aria-valuenow={lit}
      style={styles.meter}>
      <Icon name="mic" color="success" size={22} />
      {Array.from({length: BARS}, (_, bar) => (
        <View key={bar} style={[styles.bar, bar < lit && styles.lit]} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({colors, target}) => ({
  meter: {minHeight: target, justifyContent: 'center'},
  bar: {width: 20, height: 10, borderRadius: radius.round, backgroundColor: colors.divider},
  lit: {backgroundColor: colors.success},
}));
