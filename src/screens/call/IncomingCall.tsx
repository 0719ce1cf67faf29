import {useWindowDimensions, View} from 'react-native';
import {firstName, seatOf} from '@rallykin/core';
import {
  AppText,
  Avatar,
  Button,
  Column,
  Heading,
  Icon,
  Pulse,
  Row,
  SeatBadge,
  useAnnouncement,
} from '../../components';
import {useSwitchboard} from '../../context/Calls';
import type {OpenCall} from '../../services/calls/Switchboard';
import {LookScope, radius, space, themedStyles} from '../../theme';
import {CallLayout} from './CallLayout';
import {useHardwareBack} from './useHardwareBack';

function Halo({name, size}: {name: string; size: number}) {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <Pulse style={styles.ring} />
      <View style={[styles.ring, styles.innerRing]} />
      <Avatar name={name} size={size} />
    </View>
  );
}

export function IncomingCall({call}: {call: OpenCall}) {
  const styles = useStyles();
  const switchboard = useSwitchboard();
  const {height} = useWindowDimensions();
  const decline = () => switchboard.decline(call);
  const headline = `${firstName(call.caller.displayName)} is calling`;
  useAnnouncement(headline);
  useHardwareBack(decline);

  const who = (
    <Column gap="s" style={styles.who}>
      <Halo name={call.caller.displayName} size={height > 720 ? 132 : 64} />
      <Heading variant="hero" color="onBrandDeep" centred>
        {headline}
      </Heading>
      <SeatBadge seat={seatOf(call.caller)} centred />
      <AppText color="onBrandDeep" centred>
        {call.kind === 'group' ? call.teamTitle : 'Just the two of you'}
      </AppText>
      <Row gap="s" style={styles.centred}>
        <Icon name="lock-closed" color="onBrandDeep" size={18} />
        <AppText variant="small" color="onBrandDeep">
          End-to-end encrypted
        </AppText>
      </Row>
    </Column>
  );
  return (
    <CallLayout
      ground="brandDeep"
      header={
        <View style={styles.decline}>
          <Button label="Not now" icon="close" kind="onBrandOutlined" onPress={decline} />
        </View>
      }
      stage={who}>
      {/* Above where Join will be, so that a second tap cannot skip the preview. */}
      <View style={styles.answer}>
        <LookScope scheme="light">
          <Button
            label="Answer"
            icon="videocam"
            kind="onBrand"
            shape="tall"
            onPress={() => switchboard.call(call)}
          />
        </LookScope>
      </View>
    </CallLayout>
  );
}

const useStyles = themedStyles(({colors}) => ({
  decline: {padding: space.m, paddingTop: space.l},
  who: {flexGrow: 1, justifyContent: 'center'},
  centred: {justifyContent: 'center'},
  halo: {alignSelf: 'center', padding: 44, marginBottom: space.m},
  ring: {position: 'absolute', inset: 0, borderRadius: radius.round, backgroundColor: colors.halo},
  innerRing: {inset: 22},
  answer: {marginBottom: 112},
}));
