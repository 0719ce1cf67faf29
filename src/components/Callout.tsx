import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {radius, space, useLook} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Column, Row} from './Stack';
import {useAnnouncement} from './useAnnouncement';
import {useLargeText} from './useLargeText';

const icons = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

interface Props {
  text: string;
  tone?: keyof typeof icons;
  icon?: IconName;
  children?: ReactNode;
}

export function Callout({text, tone = 'info', icon, children}: Props) {
  const backgroundColor = useLook().tints[tone].soft;
  return (
    <Column gap="s" style={[styles.box, {backgroundColor}]}>
      <Row gap="s" role={tone === 'danger' ? 'alert' : undefined}>
        {!useLargeText() && <Icon name={icon ?? icons[tone]} tint={tone} />}
        <AppText>{text}</AppText>
      </Row>
      {children}
    </Column>
  );
}

/** An action's failure, beside its button. It draws nothing while there is none. */
export function Problem({text}: {text: string | null}) {
  useAnnouncement(text);
  return text ? <Callout tone="danger" text={text} /> : null;
}

const styles = StyleSheet.create({box: {borderRadius: radius.medium, padding: space.m}});
