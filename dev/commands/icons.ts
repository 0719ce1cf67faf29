import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {palettes, type Palette} from '../../src/theme/palette';
import {launchChromium} from '../browser/chromium';
import {command, onExit} from '../tools/command';

const MARK = 'src/assets/mark.svg';
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Rallykin/Images.xcassets';
const LAUNCH_MARK_POINTS = 112;

const {light, dark} = palettes;
const densities = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

interface Picture {
  path: string;
  pixels: number;
  /** The mark's width, from 0 to 1. */
  share: number;
  /** CSS for what lies under the mark. */
  plate?: string;
  white?: boolean;
}

function androidPictures([density, scale]: [string, number]): Picture[] {
  const icon = `${ANDROID}/mipmap-${density}/ic_launcher`;
  // A launcher shows only the middle two thirds of an adaptive icon's layer.
  const layer = {pixels: 108 * scale, share: 0.46};
  const legacy = (corners: string) => ({
    pixels: 48 * scale,
    share: 0.64,
    plate: `inset: 4%; border-radius: ${corners}; background: ${light.brand}`,
  });
  return [
    {path: `${icon}_foreground.png`, ...layer},
    {path: `${icon}_monochrome.png`, ...layer, white: true},
    {path: `${icon}.png`, ...legacy('20%')},
    {path: `${icon}_round.png`, ...legacy('50%')},
    // Android 12 stretches a splash picture to 288 dp, so the margin is part of it.
    {
      path: `${ANDROID}/drawable-${density}/launch_mark.png`,
      pixels: 288 * scale,
      share: LAUNCH_MARK_POINTS / 288,
    },
  ];
}

const iosIcon = (name: string, {brand}: Palette): Picture => ({
  path: `${IOS}/AppIcon.appiconset/${name}.png`,
  pixels: 1024,
  share: 0.7,
  plate: `inset: 0; background: ${brand}`,
});

const iosLaunchMark = (scale: number): Picture => ({
  path: `${IOS}/LaunchMark.imageset/mark@${scale}x.png`,
  pixels: LAUNCH_MARK_POINTS * scale,
  share: 1,
});

const pictures = [
  ...Object.entries(densities).flatMap(androidPictures),
  iosIcon('light', light),
  iosIcon('dark', dark),
  ...[2, 3].map(iosLaunchMark),
];

const pageFor = (mark: string, {share, plate = '', white}: Picture) => `
  <style>
    div {position: fixed; ${plate}}
    svg {position: fixed; inset: 0; width: 100%; height: 100%; scale: ${share}}
    svg {filter: ${white ? 'brightness(0) invert(1)' : 'none'}}
  </style>
  <div></div>${mark}`;

const androidColors = ({brand, action}: Palette) => `<!-- Written by npm run icons. -->
<resources>
    <color name="brand">${brand}</color>
    <color name="action">${action}</color>
</resources>
`;

function iosColor(hex: string) {
  const [red, green, blue] = hex.match(/\w\w/g)!.map(pair => `0x${pair}`);
  const components = {red, green, blue, alpha: '1.000'};
  return {idiom: 'universal', color: {'color-space': 'srgb', components}};
}

const iosBrand = {
  colors: [
    iosColor(light.brand),
    {...iosColor(dark.brand), appearances: [{appearance: 'luminosity', value: 'dark'}]},
  ],
  info: {author: 'xcode', version: 1},
};

function write(path: string, content: string | Uint8Array) {
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, content);
}

command(async () => {
  const mark = readFileSync(MARK, 'utf8');
  const browser = await launchChromium();
  onExit(() => browser.close());
  const page = await browser.newPage();
  for (const picture of pictures) {
    await page.setViewportSize({width: picture.pixels, height: picture.pixels});
    await page.setContent(pageFor(mark, picture));
    // The App Store refuses an icon that has an alpha channel.
    const omitBackground = !picture.path.includes('AppIcon');
    write(picture.path, await page.screenshot({omitBackground}));
  }
  write(`${ANDROID}/values/colors.xml`, androidColors(light));
  write(`${ANDROID}/values-night/colors.xml`, androidColors(dark));
  write(`${IOS}/Brand.colorset/Contents.json`, `${JSON.stringify(iosBrand, null, 2)}\n`);
  console.log(`Drew ${pictures.length} pictures from ${MARK}.`);
});
