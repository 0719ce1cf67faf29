import {setGlobalOptions} from 'firebase-functions/options';
import {region} from '../../rallykin.config.json';

setGlobalOptions({region});
