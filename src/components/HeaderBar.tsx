import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {space} from '../theme';
import {AppText, Heading} from './AppText';
import {BrandMark} from './BrandMark';
import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Tappable} from './Tappable';
import {useLargeText} from './useLargeText';

interface Props {
  title: string;
  subtitle?: string;
  /** Controls at the right. */
  children?: ReactNode;
}

function Bar({leading, title, subtitle, children}: Props & {leading: ReactNode}) {
  const least = {flexBasis: useLargeText() ? 220 : 150};
  return (
    <Row gap="s" style={styles.bar}>
      <Row gap="none" style={[styles.titles, least]}>
        {leading}
        <Column grow gap="none">
          <Heading color="onBrand" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {title}
          </Heading>
          {subtitle && (
            <AppText variant="small" color="onBrand" maxFontSizeMultiplier={1.5}>
              {subtitle}
            </AppText>
          )}
        </Column>
      </Row>
      {children}
    </Row>
  );
}

export const BrandBar = ({children}: Pick<Props, 'children'>) => (
  <Bar
    title="Rallykin"
    leading={
      <Column style={styles.mark}>
        <BrandMark size={30} />
      </Column>
    }>
    {children}
  </Bar>
);

export function BackBar({onBack, ...bar}: Props & {onBack?(): void}) {
  const navigation = useNavigation();
  const back = (
    <Tappable name="Back" onPress={onBack ?? navigation.goBack} style={styles.back}>
      <Icon name="chevron-back" color="onBrand" size={28} />
    </Tappable>
  );
  return <Bar leading={back} {...bar} />;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 72,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  titles: {flexGrow: 1, flexShrink: 1},
  mark: {marginRight: space.m},
  back: {alignItems: 'center', marginLeft: -space.m},
});
