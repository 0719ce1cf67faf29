import type {ReactNode} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {Modal, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAction} from '../context/hooks';
import {radius, readableColumn, space, themedStyles} from '../theme';
import {AppText, Heading} from './AppText';
import {Button} from './Button';
import {Problem} from './Callout';
import type {IconName} from './Icon';
import {Column} from './Stack';

interface Props {
  title: string;
  onClose(): void;
  /** iOS cannot close a dialog from under a system picker that it opened. */
  holdsPicker?: boolean;
  children?: ReactNode;
}

/** A card low on the screen, within a thumb's reach. It steps aside while a call rings. */
export function Dialog({title, onClose, holdsPicker = false, children}: Props) {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Modal
      transparent
      visible={useIsFocused() || holdsPicker}
      aria-label={title}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <View style={[styles.scrim, {paddingTop: top, paddingBottom: Math.max(bottom, space.xl)}]}>
        <ScrollView contentContainerStyle={styles.scrolled} keyboardShouldPersistTaps="handled">
          <Column style={styles.card}>
            <Heading variant="title">{title}</Heading>
            {children}
          </Column>
        </ScrollView>
      </View>
    </Modal>
  );
}

interface ConfirmProps extends Props {
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  onConfirm(): unknown;
}

/** Asks before something that cannot be undone. A failure shows inside it. */
export function ConfirmDialog(props: ConfirmProps) {
  const {title, text, confirmLabel, cancelLabel = 'Cancel', icon, onConfirm, onClose} = props;
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Dialog title={title} onClose={onClose}>
      <AppText>{text}</AppText>
      {props.children}
      <Problem text={confirm.problem} />
      <Button
        label={confirmLabel}
        icon={icon}
        kind="danger"
        busy={confirm.busy}
        onPress={confirm.run}
      />
      <Button label={cancelLabel} kind="outlined" onPress={onClose} />
    </Dialog>
  );
}

const useStyles = themedStyles(({colors}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  scrolled: {flexGrow: 1, justifyContent: 'flex-end', padding: space.m},
  card: {
    ...readableColumn,
    maxWidth: 440,
    padding: space.l + space.xs,
    borderRadius: radius.huge,
    backgroundColor: colors.card,
  },
}));
