import {
  createDraftFromAnchorage,
  encodeCalculationParameters,
  parseDraftParameters,
} from '@/anchorages/forms/anchorageDraft';
import {
  createAnchorageFormSchema,
  createAnchorageFormValues,
} from '@/anchorages/forms/anchorageForm';
import { createLocale } from '@/i18n/locale';

import { BOAT, createInput, SOLAR_CATALOGUE } from './fixtures';

const SAVED = { ...createInput({ measuredDepthM: 8.5 }), id: 'saved' };
const CONTEXT = {
  locale: createLocale('en', 'm', 'Europe/Paris'),
  nowMs: Date.parse('2027-06-04T12:00:00Z'),
  boat: BOAT,
  catalogue: SOLAR_CATALOGUE,
  anchorages: [SAVED],
};

function submitForm(fields, draft, context = CONTEXT) {
  const values = { ...createAnchorageFormValues(context, draft), ...fields };
  return createAnchorageFormSchema(context, draft).safeParse(values);
}

function submitNew(fields) {
  return submitForm(
    { name: 'Chausey', depth: '4', ...fields },
    { position: { lat: 49.91, lon: -4 } },
  );
}

function getMessages({ error }) {
  return Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message]));
}

test('typed values become an input, with the proposed point and the current time', () => {
  expect(submitNew({ name: '  Port   Blanc ', depth: ' 4,25' }).data).toEqual(
    createInput({
      name: 'Port Blanc',
      measuredDepthM: 4.25,
      measuredAt: '2027-06-04T12:00:00.000Z',
    }),
  );
});

test.each([
  [{ name: '   ' }, { name: 'Give the anchorage a name.' }],
  [{ name: 'a'.repeat(41) }, { name: 'Use 40 characters or fewer.' }],
  [{ name: 'LES HÉBIHENS' }, { name: 'You already have an anchorage called “Les Hébihens”.' }],
  [
    { name: 'Les He\u0301bihens' },
    { name: 'You already have an anchorage called “Les Hébihens”.' },
  ],
  [{ position: null }, { position: 'Use GPS or drop a pin.' }],
  [{ referencePointId: null }, { referencePointId: 'Choose a reference point.' }],
  [{ referencePointId: 'removed' }, { referencePointId: 'Choose a reference point.' }],
  [{ depth: '' }, { depth: 'Enter a value.' }],
  [{ depth: '1,5,0' }, { depth: 'Enter a number, such as 1.5.' }],
  [{ depth: '100.1' }, { depth: 'Enter 0 to 100.0\u00a0m.' }],
  [{ depth: '-0.1' }, { depth: 'Enter 0 to 100.0\u00a0m.' }],
  [{ depthSource: 'transducer' }, { sounderOffset: 'Enter a value.' }],
  [
    { measuredAtMs: CONTEXT.nowMs + 60_000 },
    { measuredAtMs: expect.stringContaining('in the future') },
  ],
  [{ draughtChoice: 'board' }, { draughtChoice: expect.stringContaining('no board-up draught') }],
])('%j is rejected with its message', (fields, expected) => {
  expect(getMessages(submitNew(fields))).toEqual(expected);
});

test.each([{ name: '⚓'.repeat(39) + '🌊' }, { depth: '0' }, { depth: '100' }])(
  'the limit %j is accepted',
  (fields) => {
    expect(submitNew(fields).success).toBe(true);
  },
);

test('a blank form reports every missing field at once', () => {
  expect(Object.keys(getMessages(submitForm({}, {}))).sort()).toEqual([
    'depth',
    'name',
    'position',
    'referencePointId',
  ]);
});

test('a leftover sounder offset is ignored for a sounding from the surface', () => {
  expect(submitNew({ sounderOffset: '0.4' }).data.sounderOffsetM).toBe(0);
});

test('an anchorage keeps a name that sync has duplicated', () => {
  const context = { ...CONTEXT, anchorages: [SAVED, { ...SAVED, id: 'other' }] };
  expect(submitForm({}, createDraftFromAnchorage(SAVED), context).success).toBe(true);
});

test('saving in feet leaves an untouched depth exactly as it was', () => {
  const context = { ...CONTEXT, locale: createLocale('en', 'ft', 'Europe/Paris') };
  expect(submitForm({}, createDraftFromAnchorage(SAVED), context).data.measuredDepthM).toBe(8.5);
});

test('a calculation survives its route parameters', () => {
  const input = createInput({ depthSource: 'transducer', sounderOffsetM: 0.4 });
  const draft = parseDraftParameters(encodeCalculationParameters(input));
  const position = { lat: input.lat, lon: input.lon };
  expect(submitForm({ name: 'Chausey', position }, draft).data).toEqual({
    ...input,
    name: 'Chausey',
  });
});

test('malformed route parameters give a blank draft', () => {
  expect(parseDraftParameters({ lat: '95', lon: '', depth: 'x', point: ['a', 'b'] })).toEqual({});
});
