import {isListening, requireFreePorts, startServer} from './command';
import {requireProgram} from './programs';

// Not 3478, where an installed coturn service may be listening.
const PORT = 3578;

export const relayEnv = {
  ICE_URLS: `turn:127.0.0.1:${PORT}`,
  TURN_SECRET: 'only-for-the-loopback-relay',
};

/** A real coturn that listens, and relays, on loopback only. */
export async function startRelay() {
  await requireFreePorts([PORT]);
  await startServer({
    name: 'relay',
    commandLine: [
      requireProgram('coturn'),
      '-n',
      '--listening-ip=127.0.0.1',
      `--listening-port=${PORT}`,
      '--relay-ip=127.0.0.1',
      '--allow-loopback-peers',
      '--denied-peer-ip=0.0.0.0-255.255.255.255',
      '--allowed-peer-ip=127.0.0.1',
      '--use-auth-secret',
      `--static-auth-secret=${relayEnv.TURN_SECRET}`,
      '--realm=rallykin.test',
      '--no-tls',
      '--no-dtls',
      '--no-cli',
      '--log-file=stdout',
      '--pidfile=out/relay.pid',
      '--userdb=out/relay.db',
    ],
    isReady: () => isListening(PORT),
  });
}
