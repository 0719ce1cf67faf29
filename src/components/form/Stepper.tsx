import {radius, themedStyles} from '../../theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Stack';
import {Tappable} from '../Tappable';

interface Props {
  label: string;
  value: number;
  most: number;
  onChange(value: number): void;
}

const BY_FIVES_FROM = 20;

const stepUp = (value: number) => (value < BY_FIVES_FROM ? value + 1 : value + 5 - (value % 5));
const stepDown = (value: number) => (value <= BY_FIVES_FROM ? value - 1 : value - (value % 5 || 5));

/** A number from 1, with no typing. Past 20 it moves in fives. */
export function Stepper({label, value, most, onChange}: Props) {
  const styles = useStyles();
  const step = (verb: string, icon: 'add' | 'remove', next: number) => {
    const disabled = next < 1 || next > most;
    return (
      <Tappable
        name={`${verb} ${label.toLowerCase()}`}
        accessibilityHint={`Now ${value}`}
        disabled={disabled}
        onPress={() => onChange(next)}
        style={[styles.step, disabled && styles.disabled]}>
        <Icon name={icon} size={28} color={disabled ? 'placeholder' : 'link'} />
      </Tappable>
    );
  };
  return (
    <Row spread>
      <AppText variant="label">{label}</AppText>
      <Row gap="xs" style={styles.steps}>
        {step('Fewer', 'remove', stepDown(value))}
        <AppText variant="title" centred testID={`count:${label}`} style={styles.value}>
          {value}
        </AppText>
        {step('More', 'add', stepUp(value))}
      </Row>
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  steps: {marginLeft: 'auto'},
  step: {
    alignItems: 'center',
    borderRadius: radius.medium,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  disabled: {borderColor: colors.divider},
  value: {minWidth: 60},
}));
