import {browserLocalPersistence} from 'firebase/auth';

export {initializeAuth} from 'firebase/auth';

export const getReactNativePersistence = () => browserLocalPersistence;
