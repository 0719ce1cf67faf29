// What a debug build on a phone loads in place of index.js.
import 'react-native-get-random-values';
import {phoneAdapters} from '../adapters';
import {registerApp} from '../registerApp';
import {emulatorSettings} from './emulatorSettings';
import {pointAtEmulators} from './pointAtEmulators';

registerApp(emulatorSettings, backend => {
  pointAtEmulators(backend);
  return phoneAdapters(backend);
});
