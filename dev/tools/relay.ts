import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import {resolve} from 'node:path';
import {isListening, requireFreePorts, startServer} from './command';
import {requireProgram} from './programs';

// Not 3478, where an installed coturn service may be listening.
const PORT = 3578;
const TLS_PORT = 5549;

/** For networks that let no UDP out. */
export const relayUrls = {
  TCP: `turn:127.0.0.1:${PORT}?transport=tcp`,
  TLS: `turns:127.0.0.1:${TLS_PORT}?transport=tcp`,
};

export const relayEnv = {
  ICE_URLS: `turn:127.0.0.1:${PORT}`,
  TURN_SECRET: 'only-for-the-loopback-relay',
};

function makeCertificate() {
  const [certificate, key] = [resolve('out/relay.crt'), resolve('out/relay.key')];
  const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=127.0.0.1'.split(' ');
  mkdirSync('out', {recursive: true});
  const files = ['-out', certificate, '-keyout', key];
  execFileSync(requireProgram('OpenSSL'), [...request, ...files], {stdio: 'pipe'});
  return {certificate, key};
}

/** A real coturn that listens, and relays, on loopback only. */
export async function startRelay() {
  await requireFreePorts([PORT, TLS_PORT]);
  const {certificate, key} = makeCertificate();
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
      `--tls-listening-port=${TLS_PORT}`,
      `--cert=${certificate}`,
      `--pkey=${key}`,
      '--no-dtls',
      '--no-cli',
      '--log-file=stdout',
      '--pidfile=out/relay.pid',
      '--userdb=out/relay.db',
    ],
    isReady: () => isListening(PORT),
  });
}
