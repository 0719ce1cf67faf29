import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {relative} from 'node:path';
import {PROJECT_ID} from '../emulatorSettings';
import logins from '../logins.json';
import {Advice, command, run, runTool} from '../tools/command';

const hermescFolder = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const hermesc = `node_modules/hermes-compiler/hermesc/${hermescFolder}/hermesc`;

function devCodeIn(bundle: string) {
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const files = sources.map(source => relative('.', source));
  if (!files.includes('App.tsx')) {
    throw new Advice(`${bundle}.map does not list the app's own files, so it cannot be checked.`);
  }
  const code = readFileSync(bundle, 'utf8');
  const devWords = [PROJECT_ID, ...logins.flatMap(({email, password}) => [email, password])];
  return [
    ...files.filter(file => /^(dev|test|bench)\//.test(file)),
    ...devWords.filter(word => code.includes(word)),
  ];
}

async function compile(bundle: string) {
  await run(hermesc, ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  console.log(`${bundle}.hbc: ${megabytes} MB of Hermes bytecode, with no dev code.`);
}

command(async () => {
  mkdirSync('out/bundle', {recursive: true});
  const bundles = [];
  for (const platform of ['android', 'ios']) {
    const bundle = `out/bundle/${platform}.bundle`;
    await runTool(
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      // On two cores Metro would use only one.
      `--max-workers=${Math.min(4, availableParallelism())}`,
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
      `--assets-dest=out/bundle/${platform}`,
    );
    const found = devCodeIn(bundle);
    if (found.length > 0) {
      throw new Advice(`The ${platform} release holds dev code: ${found.join(', ')}`);
    }
    bundles.push(bundle);
  }
  await Promise.all(bundles.map(compile));
});
