import './reading';
import './serverOnly';
import './accounts';
import './files';
import './program';
import './journal';
import './conversations';
import './calls';

export {cases} from './attempts';
