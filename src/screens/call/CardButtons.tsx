import {CALL_CARDS, type CallCard} from '@rallykin/core';
import {AppText, Icon, Row, Tappable} from '../../components';
import {radius, space, themedStyles} from '../../theme';
import {cardLooks} from './callWords';

/** Four answers that need no speech. */
export function CardButtons({onShow}: {onShow(card: CallCard): void}) {
  const styles = useStyles();

  return (
    <Row gap="s" spread>
      {CALL_CARDS.map(card => {
        const {label, icon, tint} = cardLooks[card];
        return (
          <Tappable key={card} name={label} onPress={() => onShow(card)} style={styles.card}>
            <Icon name={icon} tint={tint} size={26} />
            <AppText variant="label" bold>
              {label}
            </AppText>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  card: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    paddingVertical: space.s,
    borderRadius: radius.medium,
    backgroundColor: colors.card,
  },
}));
