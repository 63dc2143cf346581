import { once } from 'node:events';
import { createServer } from 'node:http';
import express from 'express';
import { getLoopbackUrl, LOOPBACK_HOST } from './ports';
import {
  SAMPLE_TICKETS_PATH,
  type SampleTickets,
} from './preview/preview-routes';
import { createViteConfig } from './vite-config';

interface PreviewOptions {
  port: number;
  serverUrl: string;
  cacheDirectory: string;
  getSampleTickets(): SampleTickets;
}

/** Serves the browser preview, and resolves to its URL. */
export async function startPreview({
  port,
  serverUrl,
  cacheDirectory,
  getSampleTickets,
}: PreviewOptions): Promise<string> {
  const app = express();
  const httpServer = createServer(app);
  // Vite is an ES module, and this file runs as CommonJS.
  const vite = await import('vite');
  const viteServer = await vite.createServer(
    createViteConfig({ httpServer, serverUrl, cacheDirectory }),
  );

  app.get(SAMPLE_TICKETS_PATH, (_request, response) => {
    response.json(getSampleTickets());
  });
  app.use(viteServer.middlewares);
  await once(httpServer.listen(port, LOOPBACK_HOST), 'listening');
  return getLoopbackUrl(port);
}
