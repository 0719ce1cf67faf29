import {RTCPeerConnection, type MediaStreamTrack, type RTCRtpSender} from 'react-native-webrtc';
import {cleanUp} from '@rallykin/core';

/**
 * A phone records only while it sends, so measuring the microphone with nobody there takes a link
 * from the phone to itself. It has no ICE server, and its far end is silenced.
 */
export class SoundCheck {
  readonly sender: RTCRtpSender;
  private readonly near = new RTCPeerConnection({iceServers: []});
  private readonly far = new RTCPeerConnection({iceServers: []});

  constructor(microphone: MediaStreamTrack) {
    this.sender = this.near.addTransceiver(microphone, {direction: 'sendonly'}).sender;
    this.far.addEventListener('track', ({track}) => track && (track.enabled = false));
  }

  async start() {
    const {near, far} = this;
    const offer = await near.createOffer();
    await far.setRemoteDescription(offer);
    near.addEventListener('icecandidate', ({candidate}) => {
      far.addIceCandidate(candidate).catch(() => {});
    });
    await near.setLocalDescription(offer);
    const answer = await far.createAnswer();
    await near.setRemoteDescription(answer);
    await far.setLocalDescription(answer);
  }

  close() {
    cleanUp(
      () => this.near.close(),
      () => this.far.close(),
    );
  }
}
