import { resolve } from 'node:path';

/** Builds the preview once and serves it to every worker. */
export default async function servePreview(): Promise<() => Promise<void>> {
  const { build, preview } = await import('vite');
  const config = {
    configFile: resolve(__dirname, '../../dev/preview/vite.config.mts'),
    logLevel: 'error',
  } as const;
  await build(config);
  const server = await preview({ ...config, preview: { port: 0 } });
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return () => server.close();
}
