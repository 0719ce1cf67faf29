import {cpSync, existsSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {parseEnv} from 'node:util';
import {iceSettingsFrom} from '../../functions/src/calls/relay';
import settings from '../../rallykin.config.json';
import {Advice, command, onExit, run} from '../tools/command';
import {buildFunctions, firebaseTool} from '../tools/emulators';

const LIST_FUNCTIONS = `
  const endpoints = Object.values(require('.')).map(one => one.__endpoint);
  console.log(endpoints.length + ' functions load, in ' + [...new Set(endpoints.flatMap(one => one.region))] + '.');`;

function checkSettings(project: string) {
  if (!/^[a-z]+-[a-z]+\d+$/.test(settings.region)) {
    throw new Advice(
      'Set "region" in rallykin.config.json to a Google Cloud region, such as europe-west2.',
    );
  }
  if (settings.firebase.projectId && settings.firebase.projectId !== project) {
    throw new Advice(
      `rallykin.config.json is for the project ${settings.firebase.projectId}, not ${project}.`,
    );
  }
  const envFiles = ['functions/.env', `functions/.env.${project}`];
  const env = parseEnv(
    envFiles
      .filter(existsSync)
      .map(file => readFileSync(file, 'utf8'))
      .join('\n'),
  );
  try {
    if (iceSettingsFrom(env as NodeJS.ProcessEnv, Date.now()).iceServers.length === 0) {
      console.log(
        `There is no ICE_URLS in ${envFiles[1]}, so most calls between homes will find no route.`,
      );
    }
  } catch (error) {
    throw new Advice(`${envFiles[1]}: ${(error as Error).message}`);
  }
}

/** Does what Cloud Functions will do, away from this workspace's packages. */
async function installAndLoad(project: string) {
  const cwd = mkdtempSync(`${tmpdir()}/rallykin-functions-`);
  onExit(() => rmSync(cwd, {recursive: true}));
  for (const part of ['package.json', 'lib']) {
    cpSync(`functions/${part}`, `${cwd}/${part}`, {recursive: true});
  }
  await run('npm', ['install', '--loglevel=error'], {cwd});
  const env = {...process.env, GCLOUD_PROJECT: project, METADATA_SERVER_DETECTION: 'none'};
  await run(process.execPath, ['--eval', LIST_FUNCTIONS], {cwd, env});
}

command(async ([project = '', ...options]) => {
  if (
    !/^[a-z][a-z0-9-]{4,28}[a-z0-9]$/.test(project) ||
    options.some(option => option !== '--check')
  ) {
    throw new Advice(
      'Usage: npm run deploy -- PROJECT [--check], where PROJECT is a Firebase project id.',
    );
  }
  checkSettings(project);
  await buildFunctions();
  await installAndLoad(project);
  if (!options.includes('--check')) {
    const [tool, ...start] = firebaseTool();
    await run(tool!, [...start, 'deploy', '--only=firestore,functions', `--project=${project}`]);
  }
});
