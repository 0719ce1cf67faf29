import 'react-native-get-random-values';
import settings from './rallykin.config.json';
import {phoneAdapters} from './adapters';
import {registerApp} from './registerApp';

registerApp(settings, phoneAdapters);
