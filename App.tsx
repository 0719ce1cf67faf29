import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {ToastHost} from './src/components';
import {AdaptersContext} from './src/context/Adapters';
import {Entrance} from './src/navigation/Entrance';
import {CrashGuard} from './src/screens/account/CrashGuard';
import {SettingsMissing} from './src/screens/account/SettingsMissing';
import {LookScope} from './src/theme';
import type {Adapters} from './src/types/adapters';

/** There are no adapters while any of the operator's settings are `missing`. */
export const App = ({adapters, missing}: {adapters: Adapters | null; missing: string[]}) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <LookScope>
          <StatusBar barStyle="light-content" />
          <CrashGuard>
            <AdaptersContext value={adapters}>
              {adapters ? <Entrance /> : <SettingsMissing missing={missing} />}
            </AdaptersContext>
          </CrashGuard>
          <ToastHost />
        </LookScope>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
