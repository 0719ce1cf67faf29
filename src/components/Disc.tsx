import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {initials} from '@rallykin/core';
import {radius, useLook, type TintName} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface Props {
  tint?: TintName;
  size?: number;
}

function Disc({tint, size, children}: Required<Props> & {children: ReactNode}) {
  const backgroundColor = useLook().tints[tint].soft;
  return (
    <View aria-hidden style={[styles.disc, {width: size, height: size, backgroundColor}]}>
      {children}
    </View>
  );
}

export const IconDisc = ({icon, tint = 'info', size = 48}: Props & {icon: IconName}) => (
  <Disc tint={tint} size={size}>
    <Icon name={icon} tint={tint} size={size / 2} />
  </Disc>
);

export function Avatar({name, tint = 'info', size = 48}: Props & {name: string}) {
  const fontSize = Math.max(14, Math.round(size * 0.37));
  return (
    <Disc tint={tint} size={size}>
      <AppText tint={tint} bold allowFontScaling={false} style={{fontSize, lineHeight: size}}>
        {initials(name)}
      </AppText>
    </Disc>
  );
}

const styles = StyleSheet.create({
  disc: {borderRadius: radius.round, alignItems: 'center', justifyContent: 'center'},
});
