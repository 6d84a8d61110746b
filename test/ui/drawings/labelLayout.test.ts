import * as fc from 'fast-check';

import { spreadLabels } from '@/ui/drawings/labelLayout';

const WIDTH = 400;
const TOLERANCE = 1e-9;

test('labels that do not touch keep their centres', () => {
  const spans = [50, 200].map((centre) => ({ centre, size: 40 }));
  expect(spreadLabels(spans, 0, WIDTH)).toEqual([50, 200]);
});

test('two overlapping labels move apart equally', () => {
  const spans = [190, 210].map((centre) => ({ centre, size: 40 }));
  expect(spreadLabels(spans, 0, WIDTH)).toEqual([180, 220]);
});

test('spread labels never overlap or leave their bounds', () => {
  const span = fc.record({
    centre: fc.integer({ min: -20, max: 420 }),
    size: fc.integer({ min: 10, max: 50 }),
  });
  fc.assert(
    fc.property(fc.array(span, { maxLength: 8 }), (spans) => {
      spans.sort((a, b) => a.centre - b.centre);
      const labelEdges = spreadLabels(spans, 0, WIDTH).flatMap((centre, index) => [
        centre - spans[index].size / 2,
        centre + spans[index].size / 2,
      ]);
      const edges = [0, ...labelEdges, WIDTH];
      expect(edges.filter((edge, index) => edge < edges[index - 1] - TOLERANCE)).toEqual([]);
    }),
    { seed: 1 },
  );
});
