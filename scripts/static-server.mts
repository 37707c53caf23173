import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Serves `directory` on localhost with an `index.html` fallback. Port 0 selects a free port. */
export async function startStaticServer(
  directory: string,
  port = 0,
): Promise<{ server: Server; origin: string }> {
  const server = createServer(sirv(directory, { single: true, dev: true, etag: true })).listen(
    port,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return { server, origin: `http://localhost:${(server.address() as AddressInfo).port}` };
}
