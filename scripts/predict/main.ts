import { runPredict } from './runPredict';

try {
  const { csv, warning } = runPredict(process.argv.slice(2));
  if (warning) console.error(warning);
  console.log(csv);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
