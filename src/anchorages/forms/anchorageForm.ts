import { z } from 'zod';

import { DRAUGHT_CHOICES, type Boat, type DraughtChoice } from '@/boat/boat';
import type { Position } from '@/geo/position';
import type { Locale } from '@/i18n/locale';
import type { TideCatalogue } from '@/tides/catalogue';

import {
  isSameName,
  MAX_NAME_LENGTH,
  normalizeName,
  type Anchorage,
  type AnchorageInput,
} from '../anchorage';
import { anchorageNameSchema } from '../anchorageSchema';
import { proposeReferencePoint, selectProposedPointId } from '../proposal/proposeReferencePoint';
import type { AnchorageDraft } from './anchorageDraft';
import {
  createBlankMeasurementValues,
  createMeasurementSchema,
  createMeasurementValues,
  type MeasurementFormValues,
} from './measurementForm';

interface AnchorageFormValues extends MeasurementFormValues {
  name: string;
  position: Position | null;
  referencePointId: string | null;
  draughtChoice: DraughtChoice;
}

interface AnchorageFormContext {
  readonly locale: Locale;
  readonly nowMs: number;
  readonly boat: Boat;
  readonly catalogue: TideCatalogue;
  readonly anchorages: readonly Anchorage[];
}

export function createAnchorageFormValues(
  { locale, nowMs, boat, catalogue }: AnchorageFormContext,
  { name = '', position, referencePointId, measurement, draughtChoice = 'keel' }: AnchorageDraft,
): AnchorageFormValues {
  const proposedPointId = position
    ? selectProposedPointId(proposeReferencePoint(position, catalogue), null)
    : null;
  return {
    ...(measurement
      ? createMeasurementValues(locale, measurement)
      : createBlankMeasurementValues('surface', nowMs)),
    name,
    position: position ?? null,
    referencePointId: referencePointId ?? proposedPointId,
    draughtChoice: boat.boardUpDraughtM === null ? 'keel' : draughtChoice,
  };
}

export function createAnchorageFormSchema(
  context: AnchorageFormContext,
  draft: AnchorageDraft,
): z.ZodType<AnchorageInput, AnchorageFormValues> {
  const { locale, nowMs, boat } = context;
  const t = locale.i18n.getFixedT(null, 'anchorages');
  const placeSchema = z
    .object({
      name: createNameSchema(context, draft.name),
      position: z
        .custom<Position | null>()
        .pipe(z.object({ lat: z.number(), lon: z.number() }, t('position.required'))),
      referencePointId: createPointIdSchema(context),
      draughtChoice: z
        .enum(DRAUGHT_CHOICES)
        .refine(
          (choice) => choice === 'keel' || boat.boardUpDraughtM !== null,
          t('draught.boardMissing'),
        ),
    })
    .transform(({ position, ...fields }) => ({ ...fields, ...position }));
  return placeSchema.and(createMeasurementSchema(locale, nowMs, draft.measurement ?? null));
}

function createPointIdSchema({
  locale,
  catalogue,
}: AnchorageFormContext): z.ZodType<string, string | null> {
  const message = locale.i18n.getFixedT(null, 'anchorages')('point.required');
  return z
    .custom<string | null>()
    .pipe(z.string(message).refine((id) => catalogue.getPoint(id) !== null, message));
}

/** `savedName` stays valid, because sync keeps both anchorages when two devices pick one name. */
function createNameSchema(
  { locale, anchorages }: AnchorageFormContext,
  savedName: string | undefined,
): z.ZodType<string, string> {
  const t = locale.i18n.getFixedT(null, 'anchorages');

  function findProblem(name: string): string | undefined {
    if (name === '') return t('editor.nameRequired');
    if (!anchorageNameSchema.safeParse(name).success) {
      return t('editor.nameTooLong', { max: MAX_NAME_LENGTH });
    }
    if (savedName !== undefined && isSameName(name, savedName)) return undefined;
    const duplicate = anchorages.find((anchorage) => isSameName(anchorage.name, name));
    return duplicate && t('editor.nameTaken', { name: duplicate.name });
  }

  return z
    .string()
    .overwrite(normalizeName)
    .superRefine((name, context) => {
      const message = findProblem(name);
      if (message !== undefined) context.addIssue({ code: 'custom', message });
    });
}
