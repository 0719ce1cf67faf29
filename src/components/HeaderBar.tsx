import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {space} from '../theme';
import {AppText, Heading, TextGrowthLimit} from './AppText';
import {BrandMark} from './BrandMark';
import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Tappable} from './Tappable';

interface Props {
  title: string;
  subtitle?: string;
  /** Controls at the right. */
  children?: ReactNode;
}

function Bar({leading, title, subtitle, children}: Props & {leading: ReactNode}) {
  return (
    <TextGrowthLimit value={children ? 1.15 : 1.5}>
      <Row gap="xs" style={styles.bar}>
        <Row gap="none" grow>
          {leading}
          <Column grow gap="none">
            <Heading color="onBrand" numberOfLines={2}>
              {title}
            </Heading>
            {subtitle && (
              <AppText variant="small" color="onBrand">
                {subtitle}
              </AppText>
            )}
          </Column>
        </Row>
        {children}
      </Row>
    </TextGrowthLimit>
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

    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },

  mark: {marginRight: space.m},
  back: {alignItems: 'center', marginLeft: -space.m},
});
