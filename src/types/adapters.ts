import type {CallAdapter} from './call';

/** What an entry file hands to the app. */
export interface Adapters {
  calls: CallAdapter;
}
