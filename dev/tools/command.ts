import {spawn, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, openSync, readFileSync} from 'node:fs';
import {connect} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';

/** Something that the person at the keyboard can put right. It is printed without a stack. */
export class Advice extends Error {}

const undoSteps: (() => unknown)[] = [];

export const onExit = (undo: () => unknown) => undoSteps.push(undo);

let exiting: Promise<never> | undefined;

function exit(code: number) {
  exiting ??= Promise.allSettled(undoSteps.map(async undo => undo())).then(() =>
    process.exit(code),
  );
}

/** Runs a command's work, and stops all that it started however it ends. */
export function command(work: (options: string[]) => Promise<unknown>) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exit(130));
  }
  work(process.argv.slice(2)).then(
    () => exit(0),
    error => {
      console.error(error instanceof Advice ? error.message : error);
      exit(1);
    },
  );
}

export const untilInterrupted = () => new Promise(() => {});

export async function run(program: string, options: string[], settings: SpawnOptions = {}) {
  const child = spawn(program, options, {stdio: 'inherit', ...settings});
  onExit(() => child.kill());
  const [code] = await once(child, 'exit');
  if (code !== 0) {
    throw new Advice(`Failed: ${program} ${options.join(' ')}`);
  }
}

export const runTool = (tool: string, ...options: string[]) =>
  run(`node_modules/.bin/${tool}`, options);

export function isListening(port: number) {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

async function untilFree(port: number) {
  const deadline = Date.now() + 60_000;
  while ((await isListening(port)) && Date.now() < deadline) {
    await sleep(200);
  }
}

/** The ports must be free now, and the command does not end until they are free again. */
export async function requireFreePorts(ports: number[]) {
  for (const port of ports) {
    if (await isListening(port)) {
      throw new Advice(`Port ${port} is in use. Stop the demo, or whatever else holds it.`);
    }
  }
  onExit(() => Promise.all(ports.map(untilFree)));
}

interface Server {
  name: string;
  commandLine: string[];
  env?: Record<string, string>;
  isReady(log: string): boolean | Promise<boolean>;
}

/** Starts a server that logs to out/NAME.log and lives until the command ends. */
export async function startServer({
  name,
  commandLine: [program, ...options],
  env,
  isReady,
}: Server) {
  mkdirSync('out', {recursive: true});
  const logFile = `out/${name}.log`;
  const log = openSync(logFile, 'w');
  const child = spawn(program!, options, {
    env: {...process.env, ...env},
    stdio: ['ignore', log, log],
    // Its own group, so that Ctrl-C reaches it once and it has time to stop its own children.
    detached: true,
  });
  const exited = once(child, 'exit');
  onExit(() => {
    process.kill(-child.pid!, 'SIGINT');
    return Promise.race([exited, sleep(20_000)]);
  });
  const deadline = Date.now() + 600_000;
  while (!(await isReady(readFileSync(logFile, 'utf8')))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      throw new Advice(`${readFileSync(logFile, 'utf8').slice(-2000)}\nThe ${name} did not start.`);
    }
    await sleep(200);
  }
}
