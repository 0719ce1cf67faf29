import type {CallAdapter} from './call';
import type {MediaStore} from './media';

/** What an entry file hands to the app. */
export interface Adapters {
  calls: CallAdapter;
  media: MediaStore;
}
