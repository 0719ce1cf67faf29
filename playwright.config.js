const {availableParallelism} = require('node:os');

const part = (name, settings) => ({name, testDir: `test/${name}`, ...settings});

module.exports = {
  outputDir: 'out/test-results',
  reporter: 'list',
  forbidOnly: true,
  retries: Number(process.env.BROWSER_RETRIES ?? 0),
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  timeout: 240_000,
  expect: {timeout: 30_000},
  projects: [
    // These need the machine, or the backend, to themselves.
    part('whole-database', {workers: 1}),
    part('full-house', {workers: 1}),
    part('showcase', {workers: 1, testDir: 'test/screens', testMatch: 'showcase.spec.ts'}),
    part('calls'),
    part('acceptance'),
    part('flows'),
    part('screens', {testIgnore: 'showcase.spec.ts'}),
  ],
};
