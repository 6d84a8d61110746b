/** `key` names the source's description under `sources` in the settings namespace. */
export const TIDE_SOURCES = [
  {
    key: 'ticon',
    name: 'TICON-4',
    credit: 'Hart-Davis, Dettmering, Seitz (2025) · doi:10.17882/109129 · CC BY 4.0',
  },
  {
    key: 'eot',
    name: 'EOT20',
    credit: 'Hart-Davis et al. (2021) · doi:10.17882/79489 · CC BY 4.0',
  },
  {
    key: 'shom',
    name: 'Shom',
    credit: 'Références Altimétriques Maritimes, REFMAR · Licence Ouverte 2.0',
  },
  { key: 'rijkswaterstaat', name: 'Rijkswaterstaat', credit: 'CC0' },
  { key: 'nsgi', name: 'NSGI', credit: 'NLGEO2018, NLLAT2018 · CC BY 4.0' },
] as const;

export const CHART_SOURCES = [
  {
    key: 'openStreetMap',
    name: '© OpenStreetMap contributors',
    credit: 'Open Database License 1.0 · openstreetmap.org/copyright',
  },
  { key: 'cbs', name: 'CBS', credit: 'Centraal Bureau voor de Statistiek' },
  {
    key: 'ign',
    name: 'IGN',
    credit: 'Institut national de l’information géographique et forestière',
  },
  { key: 'geoNames', name: 'GeoNames', credit: 'geonames.org · CC BY 4.0' },
  { key: 'naturalEarth', name: 'Natural Earth', credit: 'naturalearthdata.com' },
] as const;

export type DataSource = (typeof TIDE_SOURCES | typeof CHART_SOURCES)[number];
