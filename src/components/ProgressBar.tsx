import {View} from 'react-native';
import {radius, themedStyles, useLook, type ColorName} from '../theme';

interface Props {
  /** From 0 to 1. */
  share: number;
  /** Without one, it is decoration beside a figure. */
  label?: string;
  color?: ColorName;
}

export function ProgressBar({share, label, color = 'link'}: Props) {
  const styles = useStyles();
  const backgroundColor = useLook().colors[color];
  const percent = Math.round(share * 100);
  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.track, {width: `${percent}%`, backgroundColor}]} />
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  track: {height: 6, borderRadius: radius.round, backgroundColor: colors.divider},
}));
