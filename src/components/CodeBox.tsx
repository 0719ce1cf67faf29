import {radius, space, themedStyles} from '../theme';
import {AppText} from './AppText';
import {Row} from './Stack';

/** A long code, three groups to a line. */
export function CodeBox({groups, testID}: {groups: string[]; testID: string}) {
  const styles = useStyles();
  return (
    <Row accessible testID={testID} gap="none" style={styles.code}>
      {groups.map((group, index) => (
        <AppText
          key={index}
          variant="heading"
          centred
          maxFontSizeMultiplier={1.2}
          style={styles.group}>
          {group}
        </AppText>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  code: {
    flexWrap: 'wrap',
    padding: space.s,
    borderRadius: radius.medium,
    backgroundColor: colors.inset,
  },
  group: {width: '33.3%', paddingVertical: space.xs, fontVariant: ['tabular-nums']},
}));
