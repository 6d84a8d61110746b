import { parseCalendar } from '../../scripts/calendarImport/parseCalendar';

const HEADER = 'Date,Open,Close\n';

function listRows(text, allowsLockings = false) {
  const { entries } = parseCalendar(text, allowsLockings);
  return entries.map(({ date, openMin, closeMin }) => [date, openMin, closeMin]);
}

test.each([
  ['commas and ISO dates', `${HEADER}2027-06-04,08:04,12:30\n2027-06-04,20:37,01:29\n`],
  [
    'French with a title, a byte order mark and empty rows',
    '\ufeffPort, dates, ouverture et fermeture;;\r\n;;\r\nDate;Heure d’ouverture;Heure de fermeture\r\n' +
      '04/06/2027;8h04;12h30\r\n;;\r\n04/06/2027;20h37;1h29\r\n',
  ],
  ['Dutch with tabs', 'Datum\tOpent\tSluit\n4-6-2027\t08.04\t12.30\n4-6-27\t20.37\t01.29'],
  [
    'weekdays, month names and reordered columns',
    'Fermeture;Jour;Date;Ouverture\n12:30;ven;ven. 4 juin 2027;08:04\n01:29;ven;04-Jun-27;20:37:00',
  ],
  [
    'two tides in one row',
    'Date;Open 1;Close 1;Open 2;Close 2\n04.06.2027;08:04;12:30;20:37;01:29',
  ],
  ['a merged date cell', `${HEADER}2027-06-04,08:04,12:30\n,20:37,01:29`],
  ['rows out of order', `${HEADER}2027-06-04,20:37,01:29\n2027-06-04,08:04,12:30`],
  [
    'a column of heights',
    'Date;Opening height;Opening;Closing\n2027-06-04;5.10;08.04;12.30\n2027-06-04;5.10;20.37;01.29',
  ],
  [
    'a month heading, a repeated header and a footnote',
    `${HEADER}June 2027\n2027-06-04,08:04,12:30\n${HEADER}2027-06-04,20:37,01:29\nLocal time`,
  ],
])('reads %s', (_, text) => {
  expect(listRows(text)).toEqual([
    ['2027-06-04', 484, 750],
    ['2027-06-04', 1237, 1529],
  ]);
});

test('a date marked as closed is covered and has no entry', () => {
  const text = `${HEADER}2027-06-04,08:04,12:30\n2027-06-05,Fermé,\n2027-06-06,-,-`;
  expect(parseCalendar(text, false)).toMatchObject({
    dates: ['2027-06-04', '2027-06-05', '2027-06-06'],
    entries: [{ date: '2027-06-04' }],
  });
});

test('rows with no closing time are lockings at a lock', () => {
  expect(listRows(`${HEADER}2027-06-04,13:00,`, true)).toEqual([['2027-06-04', 780, null]]);
});

test.each([
  ['Line 3: unreadable date "31/06/2027"', '31/06/2027,08:00,10:00'],
  ['Line 3: unreadable date "6/15/2027"', '6/15/2027,08:00,10:00'],
  ['Line 3: unreadable date "Mon 5 June 2027"', 'Mon 5 June 2027,08:00,10:00'],
  ['Line 3: unreadable opening time "8.1"', '2027-06-05,8.1,10:00'],
  ['Line 3: unreadable closing time "####"', '2027-06-05,08:00,####'],
  ['Line 3: no closing time', '2027-06-05,08:00,'],
  ['Line 3: no date', ',08:00,10:00'],
  ['Line 3: opens and closes at "08:00"', '2027-06-05,08:00,08:00'],
  ['Line 3: "10:10" to "05:20" is over 12 h across midnight', '2027-06-05,10:10,05:20'],
  ['Line 3: the text is not UTF-8', '2027-06-05,ferm\ufffd,'],
  ['Line 3: overlaps line 2', '2027-06-05,01:00,04:00'],
  ['Line 3: "20:00" is beyond the last column', '2027-06-05,08:00,10:00,20:00'],
  ['Line 3: a quotation mark is not closed', '"2027-06-05,08:00,10:00'],
  ['Line 3: unreadable date "2027-06-05;08:00;10:00"', '2027-06-05;08:00;10:00'],
  ['line 3 (2072-06-05) are more than 731 days apart', '2072-06-05,08:00,10:00'],
])('reports %s', (expectedMessage, row) => {
  expect(() => listRows(`${HEADER}2027-06-04,20:37,01:29\n${row}`, true)).toThrow(expectedMessage);
});

test('line numbers count empty rows and the lines of a quoted cell', () => {
  expect(() => listRows(`"Port\noffice"\n\n${HEADER}2027-06-04,noon,13:00`)).toThrow('Line 5:');
});

test.each([
  ['No header row', ''],
  ['No header row', '2027-06-04,08:04,12:30'],
  ['No opening times', HEADER],
  ['"Open UTC" is not a local clock time', 'Date,Open UTC,Close UTC\n2027-06-04,08:04,12:30'],
  ['"Open" has no closing column', 'Date,Open,Z\n2027-06-04,08:04,12:30'],
])('refuses a file with "%s"', (expectedMessage, text) => {
  expect(() => listRows(text, true)).toThrow(expectedMessage);
});
