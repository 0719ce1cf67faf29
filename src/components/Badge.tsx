import {StyleSheet} from 'react-native';
import {radius, space, useLook, type TintName} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Stack';

interface Props {
  label: string;
  icon: IconName;
  tint?: TintName;
  centred?: boolean;
}

export function Badge({label, icon, tint = 'info', centred}: Props) {
  const backgroundColor = useLook().tints[tint].soft;
  return (
    <Row gap="s" style={[styles.badge, centred && styles.centred, {backgroundColor}]}>
      <Icon name={icon} tint={tint} size={16} />
      <AppText variant="small" tint={tint} bold>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    borderRadius: radius.large,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
  },
  centred: {alignSelf: 'center'},
});
