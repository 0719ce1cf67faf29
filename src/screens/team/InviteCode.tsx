import {Share} from 'react-native';
import {offeredSeat, spacedCode, teamTitle} from '@rallykin/core';
import {
  AppText,
  BackBar,
  Button,
  Card,
  Heading,
  Point,
  Problem,
  Screen,
  SeatBadge,
} from '../../components';
import {useAction} from '../../context/hooks';
import {radius, space, themedStyles} from '../../theme';
import type {RouteProps} from '../../types/routes';
import {weekdayAndDate} from '../../utils/time';

export function InviteCode({navigation, route}: RouteProps<'InviteCode'>) {
  const {invite, patientName} = route.params;
  const code = spacedCode(invite.code!);
  const expiry = `It works once, until ${weekdayAndDate(invite.expiresAt)}.`;
  // It names no patient, because it travels through other apps.
  const message = `Join me on Rallykin. Tap “I have an invite code” and enter ${code}. ${expiry}`;
  const share = useAction(() => Share.share({message}));
  const actions = (
    <>
      <Button label="Share the code" icon="share-social" shape="tall" onPress={share.run} />
      <Button label="Done" kind="outlined" onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen header={<BackBar title="Invite code" />} actions={actions}>
      <Card>
        <Heading centred>
          {invite.offeredRole === 'patient'
            ? `For ${patientName}`
            : `To join ${teamTitle({patientName})}`}
        </Heading>
        <SeatBadge seat={offeredSeat(invite)} centred />
        <AppText testID="inviteCode" variant="hero" centred selectable style={useStyles().code}>
          {code}
        </AppText>
      </Card>
      <Card>
        <Point icon="phone-portrait" text="They open Rallykin and tap “I have an invite code”." />
        <Point icon="time" text={expiry} />
        <Point icon="lock-closed" text="Whoever has the code can join, so give it only to them." />
      </Card>
      <Problem text={share.problem} />
    </Screen>
  );
}

const useStyles = themedStyles(({colors}) => ({
  code: {
    letterSpacing: 4,
    paddingVertical: space.xl,
    borderRadius: radius.medium,
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
}));
