import type {ReactNode} from 'react';
import {Linking} from 'react-native';
import {listInWords} from '@rallykin/core';
import {BackBar, Button, Card, Explanation, Point, Screen} from '../../components';
import {useStore} from '../../context/hooks';
import {DEVICES, type DeviceAccess, type DeviceState} from '../../services/calls/DeviceAccess';
import {useHardwareBack} from './useHardwareBack';

interface Props {
  access: DeviceAccess;
  title: string;
  /** Starts the label of the way on, as in "Join with sound only". */
  verb: string;
  onGoOn?(): void;
  onBack(): void;
}

const deviceWords = {
  camera: {setting: 'Camera', sense: 'see'},
  microphone: {setting: 'Microphone', sense: 'hear'},
};

function Reason({access, title, onBack}: Props) {
  const busy = useStore(access).step === 'asking';
  useHardwareBack(onBack);
  return (
    <Screen
      header={<BackBar title={title} onBack={onBack} />}
      pinActions
      actions={
        <Button
          label="Continue"
          icon="arrow-forward"
          shape="tall"
          busy={busy}
          onPress={access.ask}
        />
      }>
      <Explanation
        icon="videocam"
        title="Calls need your camera and microphone"
        text="Your phone will ask you next. Choose to allow them."
      />
      <Card>
        <Point icon="eye" text="The camera lets your team see you." />
        <Point icon="mic" text="The microphone lets them hear you." />
        <Point icon="lock-closed" text="Rallykin never records a call." />
      </Card>
    </Screen>
  );
}

function Trouble({access, title, verb, onGoOn, onBack}: Props) {
  const states = useStore(access);
  useHardwareBack(onBack);
  const devicesThatAre = (state: DeviceState) => DEVICES.filter(device => states[device] === state);
  const lacking = DEVICES.filter(device => states[device] !== 'working');
  const forbidden = lacking.filter(device => states[device] !== 'missing');
  const senses = listInWords(lacking.map(device => deviceWords[device].sense));
  const settings = listInWords(forbidden.map(device => deviceWords[device].setting));
  const wayOn = {
    microphone: {label: `${verb} with sound only`, icon: 'mic'},
    camera: {label: `${verb} with picture only`, icon: 'videocam'},
    none: {label: `${verb} to watch and listen`, icon: 'eye'},
  } as const;

  const actions = (
    <>
      {forbidden.length > 0 ? (
        <Button
          label="Open settings"
          icon="settings"
          shape="tall"
          onPress={() => Linking.openSettings()}
        />
      ) : (
        <Button label="Try again" icon="refresh" shape="tall" onPress={access.checkAgain} />
      )}
      {devicesThatAre('refused').length > 0 && (
        <Button label="Ask me again" kind="outlined" onPress={access.ask} />
      )}
      <Button
        {...wayOn[devicesThatAre('working')[0] ?? 'none']}
        kind="outlined"
        onPress={() => {
          access.goOnWithWhatWorks();
          onGoOn?.();
        }}
      />
    </>
  );
  return (
    <Screen header={<BackBar title={title} onBack={onBack} />} actions={actions}>
      <Explanation
        icon={lacking.includes('camera') ? 'videocam-off' : 'mic-off'}
        tint="warning"
        title={`Rallykin cannot ${forbidden.length > 0 ? 'use' : 'find'} your ${lacking.join(' or ')}`}
        text={`Your team needs ${lacking.length > 1 ? 'them' : 'it'} to ${senses} you.`}
      />
      {forbidden.length > 0 ? (
        <Card>
          <Point icon="settings" text="Tap “Open settings”" />
          <Point icon="toggle" text={`Turn on ${settings}`} />
          <Point icon="arrow-undo" text="Come back to Rallykin" />
        </Card>
      ) : (
        <Card>
          <Point icon="apps" text="Close any other app that is on a call or recording." />
        </Card>
      )}
    </Screen>
  );
}

/** Shows its children unless the person must first be asked for, or told about, their devices. */
export function DeviceGate({children, ...props}: Props & {children: ReactNode}) {
  const {step} = useStore(props.access);
  if (step === 'reason' || step === 'asking') {
    return <Reason {...props} />;
  }
  return step === 'trouble' ? <Trouble {...props} /> : children;
}
