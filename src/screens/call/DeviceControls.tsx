import {View} from 'react-native';
import {AppText, Icon, Row, Tappable, toast, type IconName} from '../../components';
import {useUnhurried, useStoreField} from '../../context/hooks';
import type {CallHardware} from '../../services/calls/CallHardware';
import {radius, space, themedStyles} from '../../theme';

interface ControlProps {
  label: string;
  name?: string;
  icon: IconName;
  /** Marks a control that is away from its usual state. */
  lit?: boolean;
  onPress(): void;
}

function RoundControl({label, name = label, icon, lit, onPress}: ControlProps) {
  const styles = useStyles();
  return (
    <Tappable name={name} onPress={onPress} style={styles.control}>
      <View style={[styles.disc, lit && styles.lit]}>
        <Icon name={icon} color={lit ? 'page' : 'text'} size={28} />
      </View>
      <AppText centred style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const outputs = {
  speaker: {label: 'Speaker', icon: 'volume-high'},
  earpiece: {label: 'Earpiece', icon: 'ear'},
  headset: {label: 'Headset', icon: 'headset'},
} as const;

export function DeviceControls({hardware}: {hardware: CallHardware}) {
  const {transport, audio, access} = hardware;
  const media = useUnhurried(transport.media);
  const {output} = useUnhurried(audio);
  // Until the devices have opened, show them as they are about to be.
  const isStarting = useStoreField(access, 'step') === 'checking';
  const muted = media.muted && !isStarting;
  const cameraOn = media.cameraOn || isStarting;
  const ifItWorks = (works: boolean, use: () => void) =>
    works || isStarting ? use : access.showTrouble;
  const switchCamera = () =>
    transport.switchCamera().catch(() => toast('The other camera did not open'));
  return (
    <Row gap="none" style={useStyles().controls}>
      <RoundControl
        label={muted ? 'Unmute' : 'Mute'}
        icon={muted ? 'mic-off' : 'mic'}
        lit={muted}
        onPress={ifItWorks(media.hasMicrophone, () => transport.setMuted(!muted))}
      />
      <RoundControl
        label={cameraOn ? 'Camera off' : 'Camera on'}
        icon={cameraOn ? 'videocam' : 'videocam-off'}
        lit={!cameraOn}
        onPress={ifItWorks(media.hasCamera, () => transport.setCameraOn(!cameraOn))}
      />
      <RoundControl
        label="Switch"
        name="Switch camera"
        icon="camera-reverse"
        onPress={ifItWorks(media.hasCamera, switchCamera)}
      />
      <RoundControl
        {...outputs[output]}
        lit={output === 'earpiece'}
        onPress={audio.toggleSpeaker}
      />
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  controls: {flexWrap: 'wrap', alignItems: 'flex-start'},
  control: {width: '25%', alignItems: 'center', paddingTop: space.xs, gap: space.xs},

  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  lit: {backgroundColor: colors.text},
  label: {fontSize: 15, lineHeight: 20},
}));
