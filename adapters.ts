import {getFirestore} from 'firebase/firestore/lite';
import {FirestoreMedia} from '@rallykin/firestore-media';
import {webRtcCalls} from '@rallykin/webrtc-transport';
import type {Backend} from './src/services/backend/firebase';
import type {Adapters} from './src/types/adapters';

export const phoneAdapters = ({app}: Backend): Adapters => ({
  calls: webRtcCalls,
  media: new FirestoreMedia(getFirestore(app)),
});
