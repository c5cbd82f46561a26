import { once } from 'node:events';
import { createServer } from '@arnika/server';
import cors from 'cors';
import express from 'express';
import onHeaders from 'on-headers';

/** Starts the real server behind CORS, which a browser needs and a phone does not. */
export async function listen({ port = 0, host = '127.0.0.1', publicHost = host }, parts) {
  const front = express();
  const listener = front.listen(port, host);
  await once(listener, 'listening');

  const url = `http://${publicHost}:${listener.address().port}`;
  const { app, sweep } = createServer({
    ...parts,
    settings: { ...parts.settings, publicUrl: url },
  });
  // With this header, the page that opened the payment sheet could not close it.
  front.use('/pay', (request, response, next) => {
    onHeaders(response, () => response.removeHeader('Cross-Origin-Opener-Policy'));
    next();
  });
  if (parts.processor) front.use(parts.processor.pagesAt(url));
  front.use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, maxAge: 600 }), app);

  async function stop() {
    listener.close().closeAllConnections();
    await sweep.stop();
  }
  return { url, sweep, stop };
}
