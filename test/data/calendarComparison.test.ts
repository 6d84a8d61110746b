import { resolveHarbour } from '@/harbours/resolveHarbour';
import { createTideCatalogue } from '@/tides/catalogue';
import { MS_PER_MINUTE } from '@/time/durations';

import {
  compareCalendar,
  compareWindows,
  formatComparison,
} from '../../scripts/data/calendarComparison';

const createWindow = (startMin: number, endMin: number) => ({
  startMs: startMin * MS_PER_MINUTE,
  endMs: endMin * MS_PER_MINUTE,
});

describe('compareWindows', () => {
  it.each([
    ['starts early', createWindow(93, 200)],
    ['ends late', createWindow(100, 207)],
  ])('counts a window that %s as open too long', (_, computed) => {
    const { edgeErrors } = compareWindows([createWindow(100, 200)], [computed]);
    expect(edgeErrors?.openTooLongMaxMin).toBe(7);
  });

  it('counts a short window as an error, but not as open too long', () => {
    const { edgeErrors } = compareWindows([createWindow(100, 200)], [createWindow(110, 190)]);
    expect(edgeErrors).toMatchObject({ medianMin: 10, openTooLongMaxMin: 0 });
  });

  it('counts a published window with no computed one as missed', () => {
    expect(compareWindows([createWindow(100, 200)], [])).toEqual({
      publishedCount: 1,
      missedCount: 1,
      extraCount: 0,
      edgeErrors: null,
    });
  });

  it('counts a computed window with no published one as extra', () => {
    const computed = [createWindow(100, 200), createWindow(800, 900)];
    expect(compareWindows([createWindow(100, 200)], computed).extraCount).toBe(1);
  });

  it('leaves the worst edge in twenty out of the 95th percentile', () => {
    const published = Array.from({ length: 10 }, (_, index) =>
      createWindow(index * 700, index * 700 + 100),
    );
    const computed = [createWindow(-2, 160), ...published.slice(1)];
    expect(compareWindows(published, computed).edgeErrors).toEqual({
      medianMin: 0,
      p95Min: 2,
      openTooLongP95Min: 2,
      openTooLongMaxMin: 60,
    });
  });
});

describe('compareCalendar', () => {
  const catalogue = createTideCatalogue([]);
  const lock = resolveHarbour(
    {
      record: {
        id: 'example',
        name: 'Example',
        region: 'netherlands',
        type: 'lock',
        lat: 51.5,
        lon: 3.9,
        referencePointId: null,
        rules: [{ kind: 'serviceHours', schedules: [{ hours: [['08:00', '18:00']] }] }],
        confidence: 'official',
        sources: [],
      },
    },
    catalogue.getPoint,
  );
  const calendarText = 'Date,Open,Close\n2027-06-04,08:10,18:00\n2027-06-06,08:00,18:00';

  it('measures the rule against the local times of a CSV calendar', () => {
    expect(formatComparison(compareCalendar(lock, calendarText, catalogue)).split('\n')).toEqual([
      'Windows: 2 published, 0 missed, 1 extra',
      'Error: median 0 min, p95 10 min',
      'Open too long: p95 10 min, maximum 10 min',
    ]);
  });

  it('rejects a harbour with no times', () => {
    expect(() =>
      compareCalendar({ ...lock, noTimesReason: 'noData' }, calendarText, catalogue),
    ).toThrow('Harbour "example" has no times to compare (noData)');
  });
});
