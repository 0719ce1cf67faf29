import {createSocket, type Socket} from 'node:dgram';
import {once} from 'node:events';
import type {BrowserContext} from '@playwright/test';

const LOOPBACK = '127.0.0.1';

/** Carries one phone's packets to one candidate of another, and the replies back. */
interface Wire {
  from: string;
  toPort: number;
  isCut: boolean;
}

// RTP and RTCP share a first byte of 128 to 191. RTCP's second is 192 to 223 (RFC 7983, RFC 5761).
const isRtp = ([first = 0, second = 0]: Buffer) =>
  first >= 128 && first <= 191 && (second < 192 || second > 223);

/**
 * The network between browsers' real WebRTC stacks. Each candidate that a page is given is swapped
 * for a UDP proxy on loopback, so packets can be counted, delayed and dropped without privileges.
 */
export class MediaNetwork {
  oneWayDelayMs = 0;
  allows = {direct: true, relay: false};
  rtpPackets = 0;
  private isDark: (one: string, other: string) => boolean = () => false;
  private readonly ownersByPort = new Map<number, string>();
  private readonly wires: Wire[] = [];
  private readonly sockets = new Set<Socket>();

  async attach(context: BrowserContext, name: string) {
    await context.exposeFunction(
      'ownPort',
      (port: number) => this.ownersByPort.set(port, name).size,
    );
    await context.exposeFunction('routeCandidate', (line: string) => this.route(name, line));
    await context.addInitScript({path: 'dev/browser/watchConnections.js'});
  }

  /** Drops every packet between the two named phones or, with no names, between all. */
  blackOut(...pair: string[]) {
    this.isDark = (one, other) => pair.every(name => name === one || name === other);
  }

  restore() {
    this.isDark = () => false;
  }

  /** Only candidates that are gathered from now on will work. */
  cutExistingPaths() {
    this.wires.forEach(wire => (wire.isCut = true));
  }

  close() {
    this.sockets.forEach(socket => socket.close());
    this.sockets.clear();
  }

  private async route(from: string, line: string) {
    const fields = line.split(' ');
    const [, , protocol, , address, port, , type] = fields;
    if (
      protocol !== 'udp' ||
      address !== LOOPBACK ||
      !this.allows[type === 'relay' ? 'relay' : 'direct']
    ) {
      return null;
    }
    const wire = {from, toPort: Number(port), isCut: false};
    this.wires.push(wire);
    const exitsBySender = new Map<number, Socket>();
    const entrance = this.openSocket((packet, sender) => {
      if (!exitsBySender.has(sender)) {
        exitsBySender.set(
          sender,
          this.openSocket(reply => this.carry(wire, reply, entrance, sender)),
        );
      }
      this.carry(wire, packet, exitsBySender.get(sender)!, wire.toPort);
    });
    await once(entrance, 'listening');
    return fields.with(5, String(entrance.address().port)).join(' ');
  }

  private carry(wire: Wire, packet: Buffer, socket: Socket, port: number) {
    if (wire.isCut || this.isDark(wire.from, this.ownersByPort.get(wire.toPort) ?? '')) {
      return;
    }
    this.rtpPackets += Number(isRtp(packet));
    const send = () => this.sockets.has(socket) && socket.send(packet, port, LOOPBACK);
    if (this.oneWayDelayMs > 0) {
      setTimeout(send, this.oneWayDelayMs);
    } else {
      send();
    }
  }

  private openSocket(onPacket: (packet: Buffer, senderPort: number) => void) {
    const socket = createSocket('udp4', (packet, {address, port}) => {
      if (address === LOOPBACK) {
        onPacket(packet, port);
      }
    });
    this.sockets.add(socket.bind(0, LOOPBACK).unref());
    return socket;
  }
}
