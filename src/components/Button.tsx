import {ActivityIndicator} from 'react-native';
import {radius, space, TALL_TARGET, themedStyles, useLook, type ColorName} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

const kinds = {
  filled: {ink: 'onAction', ground: 'action'},
  outlined: {ink: 'link', ground: 'card', edge: 'outline'},
  plain: {ink: 'link'},
  danger: {ink: 'onDanger', ground: 'danger'},
  dangerOutlined: {ink: 'danger', ground: 'card', edge: 'danger'},
  onBrand: {ink: 'link', ground: 'card'},
  onBrandOutlined: {ink: 'onBrand', edge: 'onBrand'},
  disabled: {ink: 'textMuted', ground: 'divider'},
} as const;

interface Props {
  label: string;
  /** For screen readers, where the label alone is not enough. */
  name?: string;
  onPress(): void;
  icon?: IconName;
  kind?: Exclude<keyof typeof kinds, 'disabled'>;
  /** `tall` is a screen's one main action, `pill` sits beside a heading, and `half` shares a row. */
  shape?: 'regular' | 'tall' | 'pill' | 'half';
  busy?: boolean;
  disabled?: boolean;
}

export function Button({label, name, onPress, icon, kind, shape, busy, disabled}: Props) {
  const styles = useStyles();
  const {colors} = useLook();
  const {ink, ground, edge}: {ink: ColorName; ground?: ColorName; edge?: ColorName} =
    kinds[disabled ? 'disabled' : (kind ?? 'filled')];
  const paint = {
    backgroundColor: ground && colors[ground],
    borderColor: edge ? colors[edge] : 'transparent',
  };
  return (
    <Tappable
      name={name ?? label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.regular, shape && styles[shape], paint]}>
      {busy && <ActivityIndicator color={colors[ink]} aria-hidden />}
      {!busy && icon && <Icon name={icon} color={ink} size={shape === 'tall' ? 30 : 22} />}
      <AppText variant={shape === 'tall' ? 'heading' : 'label'} color={ink} bold centred>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(() => ({
  regular: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.medium,
    borderWidth: 2,
  },
  tall: {minHeight: TALL_TARGET},
  half: {flexGrow: 1, minWidth: '45%', maxWidth: '100%', paddingHorizontal: space.s},
  pill: {borderRadius: radius.round, paddingVertical: space.xs, maxWidth: '100%'},
}));
