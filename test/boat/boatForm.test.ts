import { convertBoatFormValues, createBoatFormSchema, createBoatFormValues } from '@/boat/boatForm';
import { createLocale } from '@/i18n/locale';

const metres = createLocale('en', 'm', 'Europe/Paris');
const feet = createLocale('en', 'ft', 'Europe/Paris');

function parseForm(values, locale = metres, savedBoat = null) {
  const initialValues = createBoatFormValues(locale, savedBoat);
  return createBoatFormSchema(locale, savedBoat).safeParse({ ...initialValues, ...values });
}

function listErrors(values) {
  return parseForm(values).error.issues.map(({ path, message }) => [
    path[0],
    message.replaceAll('\u00a0', ' '),
  ]);
}

test('the keel draught is required', () => {
  expect(listErrors({})).toEqual([['keelDraught', 'Enter your boat’s deepest draught.']]);
});

test('the margin defaults to 0.5 m', () => {
  expect(parseForm({ keelDraught: '1.5' }).data).toEqual({
    keelDraughtM: 1.5,
    boardUpDraughtM: null,
    marginM: 0.5,
  });
});

test.each([
  [' 1,45 ', 1.45],
  ['0.3', 0.3],
  ['6', 6],
])('a keel draught of "%s" is %s m', (keelDraught, expectedM) => {
  expect(parseForm({ keelDraught }).data.keelDraughtM).toBe(expectedM);
});

test.each(['0.29', '6.01', '−1.5', '150'])(
  'a keel draught of "%s" is out of range',
  (keelDraught) => {
    expect(listErrors({ keelDraught })).toEqual([['keelDraught', 'Enter 0.3 to 6.0 m.']]);
  },
);

test('a blank margin is an error, not zero', () => {
  expect(listErrors({ keelDraught: '1.5', margin: '' })).toEqual([['margin', 'Enter a value.']]);
});

test('every invalid field is reported at once', () => {
  const errors = listErrors({ keelDraught: '1,5,0', margin: '3.1', hasBoard: true });
  expect(errors.map(([name]) => name)).toEqual(['keelDraught', 'margin', 'boardUpDraught']);
});

test('the board-up draught must be less than the keel draught', () => {
  expect(listErrors({ keelDraught: '1.5', hasBoard: true, boardUpDraught: '1.5' })).toEqual([
    ['boardUpDraught', 'Enter less than the keel draught, 1.5 m.'],
  ]);
});

test('the board-up field is ignored while its switch is off', () => {
  expect(parseForm({ keelDraught: '1.5', boardUpDraught: 'x' }).data.boardUpDraughtM).toBeNull();
});

test('feet are stored as metres', () => {
  expect(parseForm({ keelDraught: '5' }, feet).data.keelDraughtM).toBeCloseTo(1.524, 6);
});

test('saving untouched fields in feet keeps the exact metres', () => {
  const boat = { keelDraughtM: 1.5, boardUpDraughtM: 0.7, marginM: 0.45 };
  expect(parseForm({}, feet, boat).data).toEqual(boat);
});

test('a change of unit converts readable text and keeps the rest', () => {
  const values = { keelDraught: '1,5', margin: 'x', hasBoard: true, boardUpDraught: '' };
  expect(convertBoatFormValues(values, 'm', feet.formatter)).toEqual({
    ...values,
    keelDraught: '4.92',
  });
});
