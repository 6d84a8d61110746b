import { mergeAnchorages } from '@/anchorages/sync/mergeAnchorages';

const EARLIER = '2027-06-04T12:00:00.000Z';
const LATER = '2027-06-04T12:00:00.001Z';

const createEdit = (name, updatedAt) => ({ id: 'a', name, updatedAt, deleted: false });
const createTombstone = (updatedAt) => ({ id: 'a', updatedAt, deleted: true });

test.each([
  ['a later edit beats an earlier one', createEdit('A', LATER), createEdit('B', EARLIER)],
  ['a later deletion beats an edit', createTombstone(LATER), createEdit('A', EARLIER)],
  ['a later edit beats a deletion', createEdit('A', LATER), createTombstone(EARLIER)],
  ['an edit beats a deletion at the same time', createEdit('A', LATER), createTombstone(LATER)],
  [
    'content decides between edits at the same time',
    createEdit('B', LATER),
    createEdit('A', LATER),
  ],
])('%s, in either order', (_title, winner, loser) => {
  expect(mergeAnchorages([winner], [loser]).get('a')).toBe(winner);
  expect(mergeAnchorages([loser], [winner]).get('a')).toBe(winner);
});
