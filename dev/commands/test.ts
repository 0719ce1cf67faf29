import {rmSync} from 'node:fs';
import {Advice, command, run, runTool, untilInterrupted} from '../tools/command';
import {needBackend, needPhones} from '../tools/testServers';

// Java's optimising compiler would take half of a short-lived emulator's processor time.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

const runCommand = (...words: string[]) => run(process.execPath, ['dev/run.mjs', ...words]);

const inJest = (part: string, options: string[]) =>
  runTool('jest', ...options, '--selectProjects', part);

const onBackend = (part: string) => async (options: string[]) => {
  await needBackend();
  await inJest(part, options);
};

const inBrowser =
  (...projects: string[]) =>
  async (options: string[]) => {
    await needPhones();
    // A filter may leave one of a part's projects with nothing to run.
    const filters = options.length > 0 ? [...options, '--pass-with-no-tests'] : [];
    for (const project of projects) {
      await runTool('playwright', 'test', ...filters, `--project=${project}`);
    }
  };

const parts: Record<string, (options: string[]) => Promise<unknown>> = {
  format: () => runTool('prettier', '--check', '.'),
  lint: () => runTool('eslint', '.', '--ext=.js,.mjs,.ts,.mts,.tsx', '--max-warnings=0'),
  types: () => Promise.all(['.', 'functions', 'dev'].map(folder => runTool('tsc', '-p', folder))),
  unit: options => inJest('unit', options),
  demo: () => runCommand('demo', '--check'),
  calls: inBrowser('calls', 'full-house'),
  screens: async options => {
    rmSync('out/screens', {recursive: true, force: true});
    await inBrowser('showcase', 'screens')(options);
    await runTool('tsx', 'test/screens/contactSheets.ts');
  },
  rules: onBackend('rules'),
  functions: onBackend('functions'),
  acceptance: inBrowser('whole-database', 'acceptance'),
  flows: inBrowser('flows'),
  bundle: () => runCommand('bundle'),
};

// The Firestore emulator slows as closed listeners pile up, so these get servers of their own.
// Like the demo, they must come before the parts that share one set.
const RUN_ALONE = ['calls', 'screens'];

async function runEveryPart() {
  process.env.BROWSER_RETRIES ??= '1';
  const failed: string[] = [];
  for (const [name, part] of Object.entries(parts)) {
    const start = Date.now();
    await (RUN_ALONE.includes(name) ? runCommand('test', name) : part([])).catch(error => {
      console.error(error.message);
      failed.push(name);
    });
    console.log(
      `${failed.includes(name) ? '✘' : '✔'} ${name} (${Math.round((Date.now() - start) / 1000)} s)\n`,
    );
  }
  if (failed.length > 0) {
    throw new Advice(`These parts failed: ${failed.join(', ')}.`);
  }
}

command(async ([only, ...options]) => {
  if (!only) {
    return runEveryPart();
  }
  if (only === 'servers') {
    await needPhones();
    console.log('Ready for "npx jest" and "npx playwright test". Ctrl-C stops the servers.');
    await untilInterrupted();
  }
  const part = parts[only];
  if (!part) {
    throw new Advice(
      `There is no test part "${only}". Choose from: ${Object.keys(parts).join(', ')}.`,
    );
  }
  await part(options);
});
