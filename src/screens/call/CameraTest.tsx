import {useEffect, useState} from 'react';
import {Button} from '../../components';
import {useAdapters} from '../../context/Adapters';
import {CallHardware} from '../../services/calls/CallHardware';
import {LookScope} from '../../theme';
import type {RouteProps} from '../../types/routes';
import {DeviceGate} from './DeviceGate';
import {Mirror} from './Preview';

const TITLE = 'Camera and sound';

function noChannel(): never {
  throw new Error('A camera test calls nobody');
}

export function CameraTest({navigation}: RouteProps<'CameraTest'>) {
  const {calls} = useAdapters();
  const [hardware, setHardware] = useState<CallHardware>();
  useEffect(() => {
    const opened = new CallHardware(calls.createTransport(noChannel), 'test');
    setHardware(opened);
    return () => opened.release();
  }, [calls]);

  return (
    hardware && (
      <LookScope density="roomy">
        <DeviceGate
          access={hardware.access}
          title={TITLE}
          verb="Carry on"
          onBack={navigation.goBack}>
          <LookScope scheme="dark">
            <Mirror
              hardware={hardware}
              title={TITLE}
              headline="This is only a test"
              reassurance="Nobody can see or hear you"
              onBack={navigation.goBack}>
              <Button
                label="Play a sound"
                icon="musical-notes"
                kind="outlined"
                onPress={hardware.audio.playTestTone}
              />
              <Button label="Done" onPress={navigation.goBack} />
            </Mirror>
          </LookScope>
        </DeviceGate>
      </LookScope>
    )
  );
}
