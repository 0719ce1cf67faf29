import {onExit, requireFreePorts} from './command';

/** A port for each phone: a browser allows six connections to a host, and keeps storage by port. */
export const PREVIEW_PORTS = [5170, 5171, 5172, 5173];
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORTS[0]}`;

const configFile = 'dev/preview/vite.config.mts';

export async function startPreview() {
  await requireFreePorts(PREVIEW_PORTS);
  const vite = await import('vite');
  await vite.build({configFile});
  for (const port of PREVIEW_PORTS) {
    const server = await vite.preview({
      configFile,
      preview: {host: '127.0.0.1', port, strictPort: true},
    });
    onExit(() => server.close());
  }
}
