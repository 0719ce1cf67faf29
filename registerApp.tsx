import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {
  missingSettings,
  startBackend,
  type Backend,
  type OperatorSettings,
} from './src/services/backend/firebase';
import {watchNetwork} from './src/services/backend/network';
import {registerCallService} from './src/services/calls/callNotifications';
import type {Adapters} from './src/types/adapters';

export function registerApp(
  settings: OperatorSettings,
  adaptersFor: (backend: Backend) => Adapters,
) {
  const missing = missingSettings(settings);
  const adapters = missing.length === 0 ? adaptersFor(startBackend(settings)) : null;
  if (adapters) {
    watchNetwork();
    registerCallService();
  }
  AppRegistry.registerComponent(name, () => () => <App adapters={adapters} missing={missing} />);
}
