import type {ComponentProps} from 'react';
import {radius, space, themedStyles} from '../../theme';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import {Tappable} from '../Tappable';
import {useLargeText} from '../useLargeText';

interface Props extends Pick<ComponentProps<typeof ListRow>, 'title' | 'detail' | 'leading'> {
  chosen: boolean;
  onChoose(): void;
}

export function ChoiceRow({chosen, onChoose, ...row}: Props) {
  const styles = useStyles();
  const isCramped = useLargeText();
  return (
    <Tappable
      role="radio"
      name={row.detail ? `${row.title}, ${row.detail}` : row.title}
      aria-checked={chosen}
      onPress={onChoose}
      style={[styles.choice, isCramped && styles.cramped, chosen && styles.chosen]}>
      <ListRow
        {...row}
        trailing={<Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} size={28} />}
      />
    </Tappable>
  );
}

const useStyles = themedStyles(({colors}) => ({
  choice: {
    paddingHorizontal: space.s,
    borderRadius: radius.medium,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  cramped: {paddingHorizontal: space.xs, marginHorizontal: -space.s},
  chosen: {borderColor: colors.outline},
}));
