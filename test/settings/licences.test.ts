import licences from '@/settings/licences.json';

import { dependencies } from '../../package.json';

test('the licence list covers every dependency (update it with `npm run licences:build`)', () => {
  const packageNames = licences.flatMap((licence) => licence.packageNames);
  expect(packageNames.sort()).toEqual(Object.keys(dependencies).sort());
});
