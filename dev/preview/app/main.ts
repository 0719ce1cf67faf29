import {signInWithEmailAndPassword} from 'firebase/auth';
import {disableNetwork} from 'firebase/firestore';
import {AppRegistry} from 'react-native';
import {phoneAdapters} from '../../../adapters';
import {name} from '../../../app.json';
import {registerApp} from '../../../registerApp';
import {emulatorSettings} from '../../emulatorSettings';
import logins from '../../logins.json';
import {loopbackCalls} from '../../loopback/loopbackCalls';
import {pointAtEmulators} from '../../pointAtEmulators';
import {device} from '../device';

const blankSettings = {firebase: {apiKey: '', projectId: '', appId: ''}, region: ''};
const seededEmail = new URLSearchParams(location.search).get('as');
const login = device.settings.login ?? logins.find(({email}) => email === seededEmail);

registerApp(device.settings.unconfigured ? blankSettings : emulatorSettings, backend => {
  pointAtEmulators(backend, device.settings.ports);
  device.parts.hangUpOnFirestore = () => disableNetwork(backend.db);
  if (login) {
    device.change({login: undefined});
    signInWithEmailAndPassword(backend.auth, login.email, login.password);
  }
  const adapters = phoneAdapters(backend);
  return device.settings.transport === 'loopback' ? {...adapters, calls: loopbackCalls} : adapters;
});

AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
