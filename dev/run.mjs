// Runs one of dev/commands. It is plain JavaScript because it has to work before `npm ci`.
import {spawn, spawnSync} from 'node:child_process';
import {statSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const changedAt = file => statSync(file, {throwIfNoEntry: false})?.mtimeMs ?? 0;

if (changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json')) {
  console.log('Installing the npm packages…');
  const {status} = spawnSync('npm ci --include=dev', {stdio: 'inherit', shell: true});
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

const [command, ...options] = process.argv.slice(2);
const child = spawn(
  process.execPath,
  ['--import', 'tsx', `dev/commands/${command}.ts`, ...options],
  {
    stdio: 'inherit',
  },
);
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => child.kill(signal));
}
child.on('exit', code => process.exit(code ?? 1));
