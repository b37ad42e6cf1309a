import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';

interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Builds the preview and serves it on a free loopback port. */
export async function servePreviewBuild(
  mode: 'development' | 'production',
): Promise<PreviewServer> {
  process.env.NODE_ENV = mode;
  const { build, preview } = await import('vite');
  mkdirSync('out', { recursive: true });
  const outDir = mkdtempSync(resolve('out/preview-'));
  const config = {
    mode,
    logLevel: 'error',
    build: { outDir },
    preview: { port: 0 },
  } as const;
  await build(config);
  const server = await preview(config);
  const url = server.resolvedUrls?.local[0];
  if (url === undefined)
    throw new Error('The preview server has no local URL.');
  return {
    url,
    async close() {
      await server.close();
      rmSync(outDir, { recursive: true });
    },
  };
}
