import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { Stop } from './service';

export async function listen(handler: RequestListener, port: number, host: string): Promise<Stop> {
  const server = createServer(handler).listen(port, host);
  await once(server, 'listening');
  return async () => {
    const closed = once(server.close(), 'close');
    server.closeAllConnections();
    await closed;
  };
}
