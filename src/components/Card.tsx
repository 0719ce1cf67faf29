import type {ReactNode} from 'react';
import {radius, softShadow, space, themedStyles} from '../theme';
import {AppText, Heading} from './AppText';
import {Column, Row} from './Stack';

interface Props {
  title?: string;
  /** A few words opposite the title, such as "2 of 3". */
  aside?: string;
  /** For a row of a list. */
  dense?: boolean;
  children: ReactNode;
}

export function Card({title, aside, dense, children}: Props) {
  const styles = useStyles();
  return (
    <Column style={[styles.card, dense && styles.dense]}>
      {title && (
        <Row spread gap="xs">
          <Heading>{title}</Heading>
          {aside && <AppText color="textMuted">{aside}</AppText>}
        </Row>
      )}
      {children}
    </Column>
  );
}

const useStyles = themedStyles(({colors}) => ({
  card: {backgroundColor: colors.card, borderRadius: radius.large, padding: space.l, ...softShadow},
  dense: {gap: space.s, paddingVertical: space.m},
}));
