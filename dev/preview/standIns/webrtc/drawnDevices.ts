import {portraitUrl} from '../../../portraits';
import {device} from '../../device';

interface Size {
  width: number;
  height: number;
  frameRate: number;
}

/** A drawn person who sways a little, upright as a phone's camera would give them. */
export async function drawnCamera({width, height, frameRate}: Size) {
  const canvas = Object.assign(document.createElement('canvas'), {width: height, height: width});
  const drawing = Object.assign(new Image(), {src: portraitUrl(device.settings.portrait)});
  await drawing.decode();
  const picture = await createImageBitmap(drawing);
  const pen = canvas.getContext('2d')!;
  const track = canvas.captureStream().getVideoTracks()[0]!;
  const painter = setInterval(() => {
    const margin = canvas.width / 30;
    const sway = Math.sin(performance.now() / 700) * margin;
    pen.drawImage(picture, sway - margin, 0, canvas.width + 2 * margin, canvas.height + 2 * margin);
    if (track.readyState === 'ended') {
      clearInterval(painter);
    }
  }, 1000 / frameRate);
  return track;
}

/** Silent, until the device's `speak` event turns a tone on. */
export function drawnMicrophone() {
  const audio = new AudioContext();
  const output = audio.createMediaStreamDestination();
  const volume = new GainNode(audio, {gain: 0});
  const tone = new OscillatorNode(audio, {frequency: 220});
  tone.connect(volume).connect(output);
  tone.start();
  device.events.addListener('speak', on => (volume.gain.value = on ? 0.3 : 0));
  return output.stream.getAudioTracks()[0]!;
}
