// Runs in a page before its own scripts. It lists the page's connections, and sends their
// candidates through MediaNetwork.
window.connections = [];

window.RTCPeerConnection = class extends RTCPeerConnection {
  constructor(configuration) {
    super(configuration);
    window.connections.push(this);
    this.addEventListener(
      'icecandidate',
      ({candidate}) => candidate && window.ownPort(candidate.port),
    );
  }

  async addIceCandidate({candidate, sdpMid, sdpMLineIndex}) {
    const routed = await window.routeCandidate(candidate);
    if (routed) {
      await super.addIceCandidate({candidate: routed, sdpMid, sdpMLineIndex});
    }
  }

  setRemoteDescription({type, sdp}) {
    return super.setRemoteDescription({type, sdp: sdp.replace(/^a=candidate:.*\r\n/gm, '')});
  }
};

/** For each open connection, what has really been decoded and sent. */
window.linkStats = () =>
  Promise.all(
    window.connections
      .filter(({signalingState}) => signalingState !== 'closed')
      .map(async connection => {
        const stats = [...(await connection.getStats()).values()];
        const find = (type, kind) =>
          stats.find(one => one.type === type && one.kind === kind) ?? {};
        const pair = stats.find(({id}) => id === find('transport').selectedCandidatePairId);
        const ends = stats.filter(
          ({id}) => id === pair?.localCandidateId || id === pair?.remoteCandidateId,
        );
        const sending = connection.getSenders().filter(({track}) => track);
        const encodings = sending.flatMap(sender => sender.getParameters().encodings);
        return {
          id: window.connections.indexOf(connection),
          state: connection.connectionState,
          frames: find('inbound-rtp', 'video').framesDecoded ?? 0,
          width: find('inbound-rtp', 'video').frameWidth ?? 0,
          height: find('inbound-rtp', 'video').frameHeight ?? 0,
          sound: find('inbound-rtp', 'audio').totalAudioEnergy ?? 0,
          soundPackets: find('inbound-rtp', 'audio').packetsReceived ?? 0,
          payloadSent:
            (find('outbound-rtp', 'video').bytesSent ?? 0) +
            (find('outbound-rtp', 'audio').bytesSent ?? 0),
          bytesSent: find('transport').bytesSent ?? 0,
          caps: encodings.filter(({active}) => active),
          relayProtocol: ends.find(({type}) => type === 'local-candidate')?.relayProtocol,
          relayed: ends.some(
            ({candidateType, relayProtocol}) => candidateType === 'relay' || relayProtocol,
          ),
        };
      }),
  );
