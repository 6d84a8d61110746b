import type { ReferencePoint, ReferencePointRecord } from './referencePointSchema';
import { createTideModel, type TideModel } from './tideModel';

export interface TideCatalogue {
  readonly points: readonly ReferencePoint[];
  getPoint(id: string): ReferencePoint | null;
  /** Built on first use, then the same object. Null for an unknown `id`. */
  getModel(id: string): TideModel | null;
}

interface CatalogueEntry {
  readonly point: ReferencePoint;
  readHarmonics(): Pick<ReferencePointRecord, 'amplitudesM' | 'phasesDeg'>;
}

export function createTideCatalogue(records: readonly ReferencePointRecord[]): TideCatalogue {
  return createLazyCatalogue(records.map(createCatalogueEntry));
}

export function createCatalogueEntry(record: ReferencePointRecord): CatalogueEntry {
  const { amplitudesM, phasesDeg, ...point } = record;
  return { point, readHarmonics: () => ({ amplitudesM, phasesDeg }) };
}

export function createLazyCatalogue(entries: readonly CatalogueEntry[]): TideCatalogue {
  const entriesById = new Map(entries.map((entry) => [entry.point.id, entry]));
  const modelsById = new Map<string, TideModel>();
  return {
    points: entries.map(({ point }) => point),
    getPoint: (id) => entriesById.get(id)?.point ?? null,
    getModel(id) {
      const entry = entriesById.get(id);
      if (!entry) return null;
      const model =
        modelsById.get(id) ?? createTideModel({ ...entry.point, ...entry.readHarmonics() });
      modelsById.set(id, model);
      return model;
    },
  };
}
