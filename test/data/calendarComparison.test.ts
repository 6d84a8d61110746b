import { MS_PER_MINUTE } from '@/time/durations';

import { compareWindows } from '../../scripts/data/calendarComparison';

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
