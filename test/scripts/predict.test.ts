import { runPredict } from '../../scripts/predict/runPredict';

const BOAT = '--draught 1.5 --margin 0.5';

function listLines(command) {
  return runPredict(command.split(' ')).csv.split('\n');
}

test('windows prints the whole windows of a local date in UTC', () => {
  expect(listLines(`windows dahouet 2027-06-04 ${BOAT}`)).toEqual([
    'open_utc,close_utc,basis',
    '2027-06-04T02:47:00Z,2027-06-04T07:51:00Z,level',
    '2027-06-04T15:05:00Z,2027-06-04T20:17:00Z,level',
  ]);
});

test('windows leaves the unbounded ends of a 24-hour lock empty', () => {
  expect(listLines(`windows hansweert-sluis 2027-06-04 ${BOAT}`).slice(1)).toEqual([',,rule']);
});

test('windows says why a harbour has no times', () => {
  expect(runPredict(`windows plouer-sur-rance 2027-06-04 ${BOAT}`.split(' '))).toEqual({
    csv: 'open_utc,close_utc,basis',
    warning: 'plouer-sur-rance: no times (notTidal)',
  });
});

test('tides alternates high waters, which have a coefficient, and low waters', () => {
  const highWater = expect.stringMatching(/^2027-06-0[45]T\d\d:\d\d:00Z,HW,[67]\.\d\d,[89]\d$/);
  const lowWater = expect.stringMatching(/^2027-06-0[45]T\d\d:\d\d:00Z,LW,1\.\d\d,$/);
  expect(listLines('tides fr-brest 2027-06-04 --days 2')).toEqual([
    'time_utc,kind,height_m,coefficient',
    ...[highWater, lowWater, highWater, lowWater, highWater, lowWater, highWater],
  ]);
});

test('harbours lists the coverage of each harbour', () => {
  const [header, ...rows] = listLines('harbours');
  expect(header).toBe('id,region,type,reference_point_id,has_times,has_phone');
  expect(rows).toContain('binic,channel_fr,gate,fr-binic,true,true');
});

test.each([
  ['forecast', '"forecast"'],
  ['tides atlantis 2027-06-04', '"atlantis"'],
  ['tides fr-brest 2027-02-30', '"2027-02-30"'],
  ['tides fr-brest', '<date>'],
  ['tides fr-brest 2027-06-04 --days 0', '--days "0"'],
  ['tides fr-brest 2027-06-04 --weeks 1', '--weeks'],
  [`windows atlantis 2027-06-04 ${BOAT}`, '"atlantis"'],
  ['windows dahouet 2027-06-04 --draught 9 --margin 0.5', '--draught "9"'],
  ['windows dahouet 2027-06-04 --draught 1.5', '--margin'],
  ['harbours all', '"all"'],
])('"%s" fails and names %s', (command, expectedText) => {
  expect(() => listLines(command)).toThrow(expectedText);
});
