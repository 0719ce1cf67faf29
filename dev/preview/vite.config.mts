import {resolve} from 'node:path';
import {defineConfig, type Plugin} from 'vite';

const here = (path: string) => resolve(import.meta.dirname, path);

const standIns = {
  '@dr.pogodin/react-native-fs': 'files/fs.ts',
  '@react-native-community/datetimepicker': 'DatePicker.tsx',
  '@react-native-community/netinfo': 'netInfo.ts',
  '@react-native-documents/picker': 'files/pickers.ts',
  '@react-native-documents/viewer': 'files/viewers.tsx',
  'react-native-blob-util': 'files/fs.ts',
  'react-native-image-picker': 'files/pickers.ts',
  'react-native-quick-base64': 'nativeCodecs.ts',
  'react-native-quick-crypto': 'nativeCodecs.ts',
  'react-native-video': 'files/viewers.tsx',
  'react-native-keyboard-controller': 'keyboardController.tsx',
  'react-native-keychain': 'keychain.ts',
  'react-native-notify-kit': 'notifyKit.ts',
  'react-native-permissions': 'permissions.ts',
  'react-native/Libraries/vendor/emitter/EventEmitter': 'EventEmitter.ts',
};

const RUNS_AS_ON_A_PHONE = /node_modules\/react-native-(webrtc|incall-manager)\//;

/**
 * The app, and the call libraries' own JavaScript, get a React Native that says it is a phone.
 * Libraries with a web build of their own get plain react-native-web.
 */
const phoneInABrowser: Plugin = {
  name: 'phone-in-a-browser',
  enforce: 'pre',
  resolveId: {
    filter: {id: /^(react-native|firebase\/auth)$/},
    handler(id, importer = '') {
      if (id === 'firebase/auth') {
        return importer.endsWith('backend/firebase.ts') ? here('standIns/firebaseAuth.ts') : null;
      }
      return importer.includes('node_modules') && !RUNS_AS_ON_A_PHONE.test(importer)
        ? this.resolve('react-native-web', importer)
        : here('standIns/reactNative.tsx');
    },
  },
};

const extensions = ['.tsx', '.ts', '.mjs', '.js'];

export default defineConfig({
  root: here('.'),
  appType: 'mpa',
  logLevel: 'error',
  plugins: [phoneInABrowser],
  define: {__DEV__: 'false', global: 'globalThis'},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    extensions: [...extensions.map(ending => `.web${ending}`), ...extensions, '.json'],
    alias: Object.entries(standIns).map(([find, file]) => ({
      find,
      replacement: here(`standIns/${file}`),
    })),
  },
  build: {
    outDir: here('../../out/preview'),
    emptyOutDir: true,
    minify: false,
    rolldownOptions: {
      input: [here('index.html'), here('app/index.html')],
      moduleTypes: {'.js': 'jsx'},
    },
  },
});
