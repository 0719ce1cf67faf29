import {chromium} from '@playwright/test';
import {requireProgram} from '../tools/programs';

const unwantedFeatures = [
  // Each window would load these pages of Chromium's own, at about a second of processor time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's, so it repeats those that matter here.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
  'HttpsUpgrades',
  'MediaRouter',
  'OptimizationHints',
  'NetworkTimeServiceQuerying',
  'LensOverlay',
  'AimEnabled',
];

export const launchChromium = () =>
  chromium.launch({
    executablePath: requireProgram('Chromium'),
    args: [
      '--use-fake-device-for-media-stream=fps=30',
      '--autoplay-policy=no-user-gesture-required',
      '--allow-loopback-in-peer-connection',
      // The loopback relay signs its own certificate.
      '--ignore-certificate-errors',
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${unwantedFeatures}`,
      // No name resolves, so nothing can leave this machine by name.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
