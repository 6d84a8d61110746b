import type { Harbour } from '@/harbours/harbour';
import { createHarbourCalendar } from '@/harbours/harbourCalendar';
import { listHarbours } from '@/harbours/listHarbours';
import type { TideCatalogue } from '@/tides/catalogue';

import { DATA_DIRECTORY, readCalendars, readHarbours } from './readHarbours';

/** The harbours of `dataDirectory` as the app sees them before the user enters any figures. */
export function loadHarbours(catalogue: TideCatalogue, dataDirectory = DATA_DIRECTORY): Harbour[] {
  const calendarsById = new Map(
    readCalendars(dataDirectory).map(({ harbourId, firstDate, lastDate, entries }) => [
      harbourId,
      createHarbourCalendar(firstDate, lastDate, () => entries),
    ]),
  );
  const data = { records: readHarbours(dataDirectory), calendarsById };
  return listHarbours(data, new Map(), new Map(), catalogue);
}
