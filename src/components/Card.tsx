import type {ReactNode} from 'react';
import {radius, softShadow, space, themedStyles} from '../theme';
import {AppText, Heading} from './AppText';
import {Column, Row} from './Stack';

interface Props {
  title?: string;
  /** A few words opposite the title, such as "2 of 3". */
  aside?: string;
  children: ReactNode;
}

export function Card({title, aside, children}: Props) {
  return (
    <Column style={useStyles().card}>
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
}));
