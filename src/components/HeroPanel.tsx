import type {ReactNode} from 'react';
import {View} from 'react-native';
import {space, themedStyles} from '../theme';
import {AppText} from './AppText';
import {Column, Row} from './Stack';

interface Props {
  figures: {value: string | number; label: string}[];
  children: ReactNode;
}

/** The top of a home: a panel with one great corner, over a ribbon of figures. */
export function HeroPanel({figures, children}: Props) {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.panel}>{children}</View>
      <Row gap="none" style={styles.ribbon}>
        {figures.map(({value, label}, index) => (
          <Column
            key={label}
            accessible
            gap="none"
            style={[styles.figure, index > 0 && styles.ruled]}>
            <AppText variant="title" color="onRibbon" centred>
              {value}
            </AppText>
            <AppText color="onRibbon" centred maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  panel: {
    backgroundColor: colors.card,
    borderBottomRightRadius: 150,
    padding: space.l,
    paddingRight: 48,
    paddingBottom: 40,
  },
  ribbon: {
    alignSelf: 'flex-start',
    alignItems: 'stretch',
    marginTop: -20,
    paddingVertical: space.s,
    paddingRight: space.xl,
    backgroundColor: colors.ribbon,
    borderTopRightRadius: 48,
  },
  figure: {flexShrink: 1, minWidth: 104, paddingHorizontal: space.l},
  ruled: {borderLeftWidth: 1, borderLeftColor: colors.brand},
}));
