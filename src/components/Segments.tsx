import {radius, space, themedStyles} from '../theme';
import {AppText} from './AppText';
import {Row} from './Stack';
import {Tappable} from './Tappable';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf?(option: Value): string;
  value: Value;
  onChange(option: Value): void;
}

/** One of a few, side by side. They wrap when they do not fit. */
export function Segments<Value>({label, options, labelOf = String, value, onChange}: Props<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" style={styles.track}>
      {options.map(option => (
        <Tappable
          key={String(option)}
          role="radio"
          name={labelOf(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}>
          <AppText
            variant="label"
            color={option === value ? 'onAction' : 'textMuted'}
            maxFontSizeMultiplier={1.25}
            centred>
            {labelOf(option)}
          </AppText>
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  track: {
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: radius.medium,
    backgroundColor: colors.field,
  },
  segment: {flexGrow: 1, minWidth: '25%', paddingHorizontal: space.s, borderRadius: radius.small},
  chosen: {backgroundColor: colors.action},
}));
