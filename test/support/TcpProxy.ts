import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/** Stands between a phone and a server on loopback, to delay or hold back all that passes. */
export class TcpProxy {
  held = null;
  sockets = new Set();

  static async to(port, oneWayDelayMs = 0) {
    const proxy = new TcpProxy();
    proxy.oneWayDelayMs = oneWayDelayMs;
    proxy.server = createServer({noDelay: true}, near => {
      const far = connect({port, host: '127.0.0.1', noDelay: true});
      proxy.pipe(near, far);
      proxy.pipe(far, near);
      far.on('data', bytes => proxy.onReply?.(bytes));
    });
    await once(proxy.server.listen(0, '127.0.0.1').unref(), 'listening');
    proxy.port = proxy.server.address().port;
    return proxy;
  }

  stall() {
    this.held ??= [];
  }

  resume() {
    this.held?.forEach(step => step());
    this.held = null;
  }

  /** As when a router forgets them: nothing more arrives, and a phone finds out only if it sends. */
  deafenOpenConnections() {
    for (const socket of this.sockets) {
      socket.removeAllListeners('data').removeAllListeners('close');
      socket.on('data', () => socket.localPort === this.port && socket.resetAndDestroy());
    }
  }

  close() {
    this.server.close();
    this.sockets.forEach(socket => socket.destroy());
  }

  pipe(from, to) {
    const pass = step => {
      if (this.held) {
        this.held.push(step);
      } else if (this.oneWayDelayMs) {
        setTimeout(step, this.oneWayDelayMs);
      } else {
        step();
      }
    };
    this.sockets.add(from.unref());
    from.on('data', bytes => pass(() => to.write(bytes)));
    from.on('close', () => pass(() => to.end()));
    from.on('error', () => {});
  }
}
