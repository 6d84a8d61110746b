import { z } from 'zod';

import { isOnChart } from '@/coastline/viewport';
import type { Position } from '@/geo/position';
import type { Region } from '@/geo/regions';
import type { Locale } from '@/i18n/locale';
import type { TideCatalogue } from '@/tides/catalogue';
import { findNearestPoints } from '@/tides/pointSearch';

import { LEVEL_FIELDS, type Harbour } from '../harbour';
import { createOwnEntry, createOwnRecord, type OwnHarbourIdentity } from '../ownFigures';
import type { OwnFigures } from '../ownFiguresSchema';
import { resolveHarbour } from '../resolveHarbour';
import { createFieldReader, type FieldReader } from './fieldReader';
import { isOwnHarbourForm, selectDatum, type FiguresFormValues } from './formValues';
import { readFigures } from './readFigures';

interface FormContext {
  readonly locale: Locale;
  readonly catalogue: TideCatalogue;
  /** Null for a new harbour. */
  readonly harbour: Harbour | null;
}

export interface FiguresInput {
  readonly figures: OwnFigures;
  /** Set for a harbour of the user's. */
  readonly identity: OwnHarbourIdentity | null;
  /** The harbour as it will be once saved. */
  readonly draft: Harbour;
}

const MAX_NAME_LENGTH = 40;

export function createFiguresFormSchema(
  context: FormContext,
): z.ZodType<FiguresInput, FiguresFormValues> {
  return z.custom<FiguresFormValues>().transform((values, refinementContext) => {
    const reader = createFieldReader(refinementContext);
    const isOwn = isOwnHarbourForm(context.harbour);
    const region = findRegion(values.position, context);
    const identity = isOwn ? readIdentity(values, region, context.locale, reader) : null;
    const datum = selectDatum(values.datum, region);
    const figures = {
      ...readFigures(values, { ...context, ...reader, datum }),
      referencePointId: isOwn ? undefined : (values.referencePointId ?? undefined),
    };
    const draft = createDraft(identity, figures, context);
    if (!draft) return z.NEVER;
    checkReferencePoint(draft, context.locale, reader);
    return { figures, identity, draft };
  });
}

/**
 * A harbour of the user's takes its region, and so its time zone, from its position: its
 * reference point may lie across a border.
 */
export function findRegion(
  position: Position | null,
  { harbour, catalogue }: Omit<FormContext, 'locale'>,
): Region | undefined {
  if (!isOwnHarbourForm(harbour)) return harbour?.region;
  return position ? findNearestPoints(catalogue.points, position, 1)[0]?.region : undefined;
}

function readIdentity(
  { name, type, position, referencePointId }: FiguresFormValues,
  region: Region | undefined,
  locale: Locale,
  { addError }: FieldReader,
): OwnHarbourIdentity | null {
  const t = locale.i18n.getFixedT(null, 'figures');
  const cleanName = name.trim().replace(/\s+/g, ' ');
  if (cleanName === '' || [...cleanName].length > MAX_NAME_LENGTH) {
    addError(['name'], t('identity.invalidName', { max: MAX_NAME_LENGTH }));
  }
  if (!position || !isOnChart(position)) addError(['position'], t('identity.noPosition'));
  if (referencePointId === null) addError(['referencePointId'], t('point.required'));
  return position && region && referencePointId
    ? { name: cleanName, type, region, lat: position.lat, lon: position.lon, referencePointId }
    : null;
}

function createDraft(
  identity: OwnHarbourIdentity | null,
  figures: OwnFigures,
  { harbour, catalogue }: FormContext,
): Harbour | null {
  const base = identity
    ? { record: createOwnRecord('draft', identity), origin: 'own' as const, calendar: null }
    : harbour;
  if (!base) return null;
  const { record, origin, calendar } = base;
  const ownEntry = createOwnEntry(base, figures);
  const berthOffsetM = harbour?.berthOffsetM;
  return resolveHarbour({ record, origin, calendar, ownEntry, berthOffsetM }, catalogue.getPoint);
}

/** A level that cannot be compared with a tide must not be saved as if it were checked. */
function checkReferencePoint(draft: Harbour, locale: Locale, { addError }: FieldReader): void {
  const { governingLevel, noTimesReason, ownFigures, referencePointId } = draft;
  const hasOwnLevel = LEVEL_FIELDS.some((field) => ownFigures[field]);
  const isUnusable =
    (hasOwnLevel && !governingLevel && noTimesReason !== 'notTidal') ||
    (noTimesReason === 'noReferencePoint' && (ownFigures.tideRule || ownFigures.referencePointId));
  if (!isUnusable) return;
  const t = locale.i18n.getFixedT(null, 'figures');
  if (referencePointId === null) addError(['referencePointId'], t('point.required'));
  else addError(['referencePointId'], t('point.noLandDatum'));
}
