import {readdirSync, readFileSync} from 'node:fs';
import ts from 'typescript';
import {launchChromium} from '../../dev/browser/chromium';
import {Advice, command} from '../../dev/tools/command';
import {OUT, VARIANTS} from './camera';

const PER_SHEET = 12;

function declaredRoutes() {
  const file = 'src/types/routes.ts';
  return ts
    .createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest)
    .statements.filter(({name}) => name?.text.endsWith('Routes'))
    .flatMap(({type}) => type.members.map(({name}) => name.text));
}

const figure = (variant, file) => `<figure style="margin: 0">
  <img style="width: 100%; border-radius: 18px" src="data:image/png;base64,${readFileSync(`${OUT}/${variant}/${file}`, 'base64')}">
  <figcaption>${file.replace('.png', '')}</figcaption></figure>`;

const SHEET_STYLE = `display: grid; grid-template-columns: repeat(6, 1fr); gap: 12px; margin: 12px;
  background: #D5DCE2; font: 16px sans-serif; text-align: center`;

command(async () => {
  const browser = await launchChromium();
  const page = await browser.newPage({viewport: {width: 2000, height: 600}});
  const files = readdirSync(`${OUT}/light`).sort();
  for (const variant of Object.keys(VARIANTS)) {
    for (let sheet = 0; sheet * PER_SHEET < files.length; sheet++) {
      const figures = files
        .slice(sheet * PER_SHEET, (sheet + 1) * PER_SHEET)
        .map(file => figure(variant, file));
      await page.setContent(`<body style="${SHEET_STYLE}">${figures.join('')}</body>`);
      await page.screenshot({path: `${OUT}/${variant}-${sheet + 1}.png`, fullPage: true});
    }
  }
  await browser.close();

  const pictured = readFileSync(`${OUT}/routes.txt`, 'utf8').split('\n');
  const routes = declaredRoutes();
  const missing = routes.filter(route => !pictured.includes(route));
  if (missing.length > 0 || routes.length === 0) {
    throw new Advice(`These routes have no picture: ${missing.join(', ')}`);
  }
  console.log(
    `${files.length} screens and states, covering all ${routes.length} routes, are in ${OUT}/.`,
  );
});
