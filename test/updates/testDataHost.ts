import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { bundledData } from '@/adapters/bundledData';
import { DATA_FILE_NAMES } from '@/updates/manifest';

export const UPDATE_VERSION = '9999.1';

export const UPDATE_CALENDAR = {
  harbourId: 'morlaix',
  firstDate: '2027-06-01',
  lastDate: '2027-06-30',
  entries: [{ date: '2027-06-04', openMin: 540, closeMin: 600 }],
};

/** Returns the response bodies of a newer version by URL path. `editFiles` runs before hashing. */
export function createUpdateBodies(editFiles = (files) => files, manifestFields = {}) {
  const bundledFiles = Object.fromEntries(
    DATA_FILE_NAMES.map((name) => [name, bundledData.readFile(name)]),
  );
  const files = editFiles({ ...bundledFiles, 'calendars.json': [UPDATE_CALENDAR] });
  const texts = Object.entries(files).map(([name, records]) => [name, JSON.stringify(records)]);
  const manifest = {
    formatVersion: 1,
    version: UPDATE_VERSION,
    publishedAt: '2027-06-01T00:00:00Z',
    files: texts.map(([name, text]) => ({
      name,
      sha256: createHash('sha256').update(text).digest('hex'),
    })),
    ...manifestFields,
  };
  return {
    '/data/version.json': JSON.stringify(manifest),
    ...Object.fromEntries(texts.map(([name, text]) => [`/data/${manifest.version}/${name}`, text])),
  };
}

/** A real HTTP server on loopback. A route is a body, or a function that writes the response. */
export async function startTestDataHost(routes) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    const route = routes[request.url];
    if (typeof route === 'function') route(response);
    else response.writeHead(route === undefined ? 404 : 200).end(route);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
