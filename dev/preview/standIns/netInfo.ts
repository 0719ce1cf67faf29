import {device, logged} from '../device';

let type = 'wifi';

function addEventListener(listener: (state: {isConnected: boolean; type: string}) => void) {
  const report = () => listener({isConnected: navigator.onLine && !device.settings.offline, type});
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  device.events.addListener('settings', report);
  device.events.addListener('network', newType => {
    type = newType;
    report();
  });
  report();
}

const configure = ({reachabilityShouldRun}: {reachabilityShouldRun(): boolean}) =>
  logged('netInfo.probes')(reachabilityShouldRun());

export default {addEventListener, configure};
