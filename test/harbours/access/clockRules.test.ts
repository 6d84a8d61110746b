import {
  createHarbour,
  createLevel,
  createRuleHarbour,
  findWindows,
  formatLocal,
  formatWindows,
} from './fixtures';

describe('service hours', () => {
  const harbour = createRuleHarbour({
    kind: 'serviceHours',
    schedules: [
      { season: ['04-15', '10-14'], weekdays: [1, 2, 3, 4, 5], hours: [['06:00', '21:00']] },
      {
        season: ['04-15', '10-14'],
        weekdays: [6],
        hours: [
          ['08:00', '10:00'],
          ['16:00', '18:00'],
        ],
      },
      { season: ['10-15', '04-14'], hours: [['11:30', '13:30']] },
    ],
  });

  test('follow the weekday, and are shut on a day with no schedule', () => {
    expect(formatWindows(findWindows(harbour, '2027-06-04', 3))).toEqual([
      '06-04 06:00 to 06-04 21:00',
      '06-05 08:00 to 06-05 10:00',
      '06-05 16:00 to 06-05 18:00',
    ]);
  });

  test('follow a season that spans New Year', () => {
    expect(formatWindows(findWindows(harbour, '2028-01-05'))).toEqual([
      '01-05 11:30 to 01-05 13:30',
    ]);
  });

  test('keep their wall-clock times across a clock change', () => {
    const windows = findWindows(harbour, '2027-03-27', 2);
    expect(windows.map(({ startMs }) => new Date(startMs).toISOString())).toEqual([
      '2027-03-27T10:30:00.000Z',
      '2027-03-28T09:30:00.000Z',
    ]);
  });

  test('close at the first occurrence of a repeated hour', () => {
    const rule = { kind: 'serviceHours', schedules: [{ hours: [['00:00', '02:30']] }] };
    const [{ endMs }] = findWindows(createRuleHarbour(rule), '2027-10-31');
    expect(endMs).toBe(Date.parse('2027-10-31T02:30+02:00'));
  });

  test('that run day and night from Monday to Friday are one window', () => {
    const schedules = [{ weekdays: [1, 2, 3, 4, 5], hours: [['00:00', '24:00']] }];
    const windows = findWindows(
      createRuleHarbour({ kind: 'serviceHours', schedules }),
      '2027-06-02',
    );
    expect(formatWindows(windows)).toEqual(['05-31 00:00 to 06-05 00:00']);
  });
});

test('continuous service is one window with no end', () => {
  expect(findWindows(createRuleHarbour({ kind: 'continuousService' }), '2027-06-04')).toMatchObject(
    [{ startMs: -Infinity, endMs: Infinity }],
  );
});

test('a daylight rule opens at sunrise and shuts at sunset', () => {
  const harbour = createRuleHarbour({ kind: 'continuousService' }, { kind: 'daylight' });
  expect(formatWindows(findWindows(harbour, '2027-12-21'))).toEqual([
    expect.stringMatching(/^12-21 08:5\d to 12-21 17:1\d$/),
  ]);
});

test('a closure removes its dates, both included', () => {
  const closure = { kind: 'closure', firstDate: '2027-06-05', lastDate: '2027-06-06' };
  const harbour = createRuleHarbour({ kind: 'continuousService' }, closure);
  const [before, after] = findWindows(harbour, '2027-06-04', 4);
  expect([before.endMs, after.startMs].map(formatLocal)).toEqual(['06-05 00:00', '06-07 00:00']);
});

test('a locking needs its depth until the outbound boat is let out', () => {
  // The ebb at Saint-Malo falls through 7.5 m soon after 10:00.
  const rule = { kind: 'clockLockings', schedules: [{ times: ['10:00'] }] };
  const windowCounts = [rule, { ...rule, outboundDelayMin: 30 }].map(
    (lockings) =>
      findWindows(createHarbour({ sillLevel: createLevel(5.5), rules: [lockings] }), '2027-06-04')
        .length,
  );
  expect(windowCounts).toEqual([1, 0]);
});
