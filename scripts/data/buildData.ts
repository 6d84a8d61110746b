import { GENERATED_DATA_DIRECTORY, HOST_DIRECTORY } from '../projectPaths';
import { createDataRelease, writeHostDirectory, writeRelease } from './dataRelease';
import { readDataBundle, readDataVersion } from './readDataDirectory';

try {
  const release = createDataRelease(readDataVersion(), readDataBundle());
  writeRelease(release, GENERATED_DATA_DIRECTORY, GENERATED_DATA_DIRECTORY);
  writeHostDirectory(release, HOST_DIRECTORY);
  console.log(`Built data version ${release.manifest.version} in generated/data and build/host`);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
