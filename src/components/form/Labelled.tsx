import type {ReactNode} from 'react';
import {View} from 'react-native';
import {radius, space, themedStyles} from '../../theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Column, Row} from '../Stack';
import {useAnnouncement} from '../useAnnouncement';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above a field, and its error or hint below. */
export function Labelled({label, hint, error, children}: Props) {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      {children}
      {error && (
        <Row gap="xs" role="alert">
          <Icon name="alert-circle" color="danger" size={20} />
          <AppText variant="small" color="danger" bold>
            {error}
          </AppText>
        </Row>
      )}
      {!error && hint && (
        <AppText variant="small" color="textMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

interface BoxProps {
  invalid?: boolean;
  focused?: boolean;
  children: ReactNode;
}

export function FieldBox({invalid, focused, children}: BoxProps) {
  const styles = useStyles();
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  focused: {boxShadow: `0 0 0 2px ${colors.outline}`},
  invalid: {borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}`},
}));
