import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import sirv from 'sirv';

/** Serves `hostDirectory` as static files. Port 0 takes a free port. */
export async function startDataServer(hostDirectory: string, port: number): Promise<Server> {
  // `dev` reads the directory on each request and sends no-cache, so a new version shows at once.
  const serveFile = sirv(hostDirectory, { dev: true, etag: true, extensions: [] });
  const server = createServer((request, response) => {
    // The browser preview has another origin, and the data is public.
    response.setHeader('Access-Control-Allow-Origin', '*');
    serveFile(request, response);
  });
  await once(server.listen(port), 'listening');
  return server;
}
