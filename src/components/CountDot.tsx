import {View} from 'react-native';
import {radius, space, themedStyles} from '../theme';
import {AppText} from './AppText';

/** A number on the corner of an icon. Its control's name must say it too. */
export function CountDot({count}: {count: number}) {
  const styles = useStyles();
  return (
    count > 0 && (
      <View aria-hidden style={styles.dot}>
        <AppText color="warning" bold centred allowFontScaling={false} style={styles.count}>
          {count > 9 ? '9+' : count}
        </AppText>
      </View>
    )
  );
}

const useStyles = themedStyles(({colors}) => ({
  dot: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 22,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.warningSoft,
  },
  count: {fontSize: 14, lineHeight: 20},
}));
