import {View} from 'react-native';
import {firstName, seatLabel, seatOf, type Roster} from '@rallykin/core';
import {AppText, Column, FileView, Icon, Row, UnsentMark} from '../../components';
import {useAccount} from '../../context/Account';
import {useMember} from '../../context/Team';
import type {OpenedMessage} from '../../services/messages/timeline';
import {radius, softShadow, space, themedStyles} from '../../theme';
import {clockTime} from '../../utils/time';

interface Props {
  message: OpenedMessage;
  roster: Roster;
  isUnsent: boolean;
}

export function Bubble({
  message: {id, senderId, senderKey, body, createdAt},
  roster,
  isUnsent,
}: Props) {
  const styles = useStyles();
  const {user, keyring} = useAccount();
  const sender = useMember(roster, senderId);
  const isOwn = senderId === user.id;
  const ink = isOwn ? 'onBrandDeep' : 'text';
  // The server could pass off any key as an earlier one, so only the present key goes unremarked.
  const hasOtherKey =
    senderKey && sender && senderKey !== sender.publicKey && !(isOwn && keyring.holds(senderKey));
  const footnote = [hasOtherKey && 'From another phone', isOwn && 'Sent', clockTime(createdAt)];
  return (
    <Column
      gap="xs"
      testID="message"
      style={[styles.place, isOwn && styles.ownPlace, body?.file && styles.wide]}>
      <View style={[styles.bubble, isOwn ? styles.own : styles.theirs]}>
        {!isOwn && sender && (
          <AppText variant="small" tint={sender.discipline ?? 'info'} bold>
            {firstName(sender.displayName)} · {seatLabel(seatOf(sender))}
          </AppText>
        )}
        {body?.file && <FileView file={body.file} />}
        {Boolean(body?.text) && (
          <AppText color={ink} selectable>
            {body?.text}
          </AppText>
        )}
        {!body && (
          <Row gap="s">
            <Icon name="lock-closed" color={ink} size={20} />
            <AppText color={ink}>Unreadable on this phone</AppText>
          </Row>
        )}
        {!isUnsent && (
          <AppText variant="small" color={isOwn ? ink : 'textMuted'} style={styles.footnote}>
            {footnote.filter(Boolean).join(' · ')}
          </AppText>
        )}
      </View>
      {isUnsent && <UnsentMark id={id} label="Sending" />}
    </Column>
  );
}

const useStyles = themedStyles(({colors}) => ({
  place: {alignSelf: 'flex-start', maxWidth: '88%'},
  ownPlace: {alignSelf: 'flex-end'},
  wide: {width: '88%'},
  bubble: {
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.s + 2,
    borderRadius: radius.large,
  },
  theirs: {backgroundColor: colors.card, borderBottomLeftRadius: space.xs, ...softShadow},
  own: {backgroundColor: colors.brandDeep, borderBottomRightRadius: space.xs},
  footnote: {textAlign: 'right'},
}));
