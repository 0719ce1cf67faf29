import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {delimiter, resolve} from 'node:path';
import {Advice} from './command';

const programs = {
  Chromium: {
    names: [
      process.env.CHROMIUM_PATH ?? 'chromium',
      'chromium-browser',
      'google-chrome',
      '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    ],
    apt: 'chromium',
    brew: '--cask google-chrome',
  },
  Java: {names: ['java'], apt: 'default-jre-headless', brew: '--cask temurin'},
  coturn: {names: ['turnserver'], apt: 'coturn', brew: 'coturn'},
  OpenSSL: {names: ['openssl'], apt: 'openssl', brew: 'openssl', versionWord: 'version'},
};

export const findOnPath = (name: string) =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .map(folder => resolve(folder, name))
    .find(existsSync);

// macOS has a `java` even with no Java, so being on the path is not enough.
const answers = (word: string) => (path?: string) => path && spawnSync(path, [word]).status === 0;

function installCommand({apt, brew}: {apt: string; brew: string}) {
  if (findOnPath('apt-get')) {
    const asRoot = process.getuid?.() === 0 ? '' : 'sudo -n ';
    const aptGet = `${asRoot}env DEBIAN_FRONTEND=noninteractive apt-get -qq`;
    return `${aptGet} update && ${aptGet} install -y --no-install-recommends ${apt}`;
  }
  return findOnPath('brew') && `brew install ${brew}`;
}

/** The program's path. It is installed first if it is missing and that needs no password. */
export function requireProgram(name: keyof typeof programs) {
  const program = {versionWord: '--version', ...programs[name]};
  const find = () => program.names.map(findOnPath).find(answers(program.versionWord));
  let path = find();
  const install = installCommand(program);
  if (!path && install) {
    console.log(`Installing ${name}…`);
    spawnSync(install, {shell: true, stdio: 'ignore'});
    path = find();
  }
  if (!path) {
    throw new Advice(
      `Install ${name}: "sudo apt-get install ${program.apt}" or "brew install ${program.brew}".`,
    );
  }
  return path;
}
