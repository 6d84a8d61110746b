export const REGIONS = [
  'channel_fr',
  'atlantic_fr',
  'belgium',
  'netherlands',
  'channel_islands',
] as const;

export type Region = (typeof REGIONS)[number];

/** Jersey and Guernsey keep the same time. */
export const REGION_TIME_ZONES: Record<Region, string> = {
  channel_fr: 'Europe/Paris',
  atlantic_fr: 'Europe/Paris',
  belgium: 'Europe/Brussels',
  netherlands: 'Europe/Amsterdam',
  channel_islands: 'Europe/Guernsey',
};
