import type {ReactNode} from 'react';
import {radius, space, themedStyles, type TintName} from '../theme';
import {AppText, Heading} from './AppText';
import {IconDisc} from './Disc';
import type {IconName} from './Icon';
import {Column, Row} from './Stack';
import {useLargeText} from './useLargeText';

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  tint?: TintName;
}

/** A picture, a headline and one sentence: the top of a screen that has one thing to say. */
export const Explanation = ({icon, title, text, tint}: Props) => (
  <Column style={useStyles().explanation}>
    <Column centred>
      <IconDisc icon={icon} tint={tint} size={useLargeText() ? 56 : 104} />
    </Column>
    <Heading variant="title" centred>
      {title}
    </Heading>
    {text && <AppText centred>{text}</AppText>}
  </Column>
);

/** One short sentence with a picture beside it. */
export const Point = ({icon, text, tint}: Omit<Props, 'title'>) => (
  <Row>
    {!useLargeText() && <IconDisc icon={icon} tint={tint} size={44} />}
    <AppText>{text}</AppText>
  </Row>
);

/** Stands where a list would be, and says what to do next. */
export const EmptyBox = ({icon, title, text, tint, children}: Props & {children?: ReactNode}) => (
  <Column gap="s" style={useStyles().empty}>
    <Column centred>
      <IconDisc icon={icon} tint={tint} size={56} />
    </Column>
    <AppText variant="label" centred>
      {title}
    </AppText>
    {text && (
      <AppText color="textMuted" centred>
        {text}
      </AppText>
    )}
    {children}
  </Column>
);

const useStyles = themedStyles(({colors}) => ({
  explanation: {paddingVertical: space.s},
  empty: {
    padding: space.l,
    borderRadius: radius.medium,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
