import {device, logged} from '../device';

export const AndroidImportance = {LOW: 2, HIGH: 4};

export const AndroidForegroundServiceType = {
  FOREGROUND_SERVICE_TYPE_CAMERA: 'camera',
  FOREGROUND_SERVICE_TYPE_MICROPHONE: 'microphone',
};

const service = {types: [] as string[], holdsTask: false};
device.parts.foregroundService = service;

let runTask: (() => Promise<void>) | undefined;

export default {
  registerForegroundService: (task: () => Promise<void>) => (runTask = task),
  onBackgroundEvent() {},
  createChannel: async ({id}: {id: string}) => id,
  cancelNotification: logged('notification.cancel'),
  async displayNotification({
    title,
    android,
  }: {
    title: string;
    android: {foregroundServiceTypes?: string[]};
  }) {
    await logged('notification')(title);
    if (android.foregroundServiceTypes) {
      service.types = android.foregroundServiceTypes;
      if (!service.holdsTask && runTask) {
        service.holdsTask = true;
        runTask().then(() => (service.holdsTask = false));
      }
    }
  },
  async stopForegroundService() {
    service.types = [];
  },
};
