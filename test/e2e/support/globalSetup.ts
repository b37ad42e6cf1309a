import { servePreviewBuild } from '../../../scripts/servePreviewBuild';

// A development build keeps React's warnings, which fail the tests.
export default async function startPreviewServer() {
  const server = await servePreviewBuild('development');
  process.env.SONDA_PREVIEW_URL = server.url;
  return server.close;
}
