import { HOST_DIRECTORY } from '../scripts/projectPaths';
import { startDataServer } from './startDataServer';

const port = Number(process.env.PORT ?? 8090);

void startDataServer(HOST_DIRECTORY, port).then(() =>
  console.log(`Data host: http://localhost:${port}/data/version.json`),
);
