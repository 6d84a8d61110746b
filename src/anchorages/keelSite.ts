import { getDraughtM, type Boat } from '@/boat/boat';
import { predictReducedHeight, type LowWaterAllowance } from '@/tides/allowance';
import type { TideCatalogue } from '@/tides/catalogue';
import { predictHeight } from '@/tides/heights';
import type { TideModel } from '@/tides/tideModel';

import type { AnchorageInput, DepthMeasurement } from './anchorage';
import { isBehindDam } from './proposal/basins';

/** Everything that determines the water under one boat's keel at one place. */
export interface KeelSite {
  readonly model: TideModel;
  readonly timeZone: string;
  readonly allowance: LowWaterAllowance | null;
  /** Negative where the bottom dries. */
  readonly bottomBelowDatumM: number;
  readonly draughtM: number;
  readonly marginM: number;
}

export interface KeelSiteContext {
  readonly catalogue: TideCatalogue;
  readonly allowance: LowWaterAllowance | null;
  readonly boat: Boat;
}

export type KeelSiteInput = DepthMeasurement &
  Pick<AnchorageInput, 'referencePointId' | 'draughtChoice'>;

/** Null without tide data, and behind a dam, where no reference point predicts the level. */
export function createAnchorageSite(
  anchorage: AnchorageInput,
  context: KeelSiteContext,
): KeelSite | null {
  return isBehindDam(anchorage) ? null : createKeelSite(anchorage, context);
}

/** Null when the catalogue has no such reference point. */
export function createKeelSite(
  input: KeelSiteInput,
  { catalogue, allowance, boat }: KeelSiteContext,
): KeelSite | null {
  const point = catalogue.getPoint(input.referencePointId);
  const model = catalogue.getModel(input.referencePointId);
  if (!point || !model) return null;
  return {
    model,
    timeZone: point.tz,
    allowance,
    bottomBelowDatumM: computeBottomBelowDatumM(input, model),
    draughtM: getDraughtM(boat, input.draughtChoice),
    marginM: boat.marginM,
  };
}

/** A sounding is reduced by the plain prediction: an allowance would make the bottom deeper. */
export function computeBottomBelowDatumM(measurement: DepthMeasurement, model: TideModel): number {
  const { depthSource, measuredDepthM, sounderOffsetM, measuredAt } = measurement;
  if (depthSource === 'chartedDepth') return measuredDepthM;
  if (depthSource === 'dryingHeight') return 0 - measuredDepthM;
  return measuredDepthM + sounderOffsetM - predictHeight(model, Date.parse(measuredAt));
}

/** The height of tide at which the clearance is zero. */
export function getFloatHeightM(site: KeelSite): number {
  return site.draughtM - site.bottomBelowDatumM;
}

/** While the boat is aground this is negative: the rise of tide that it needs to float. */
export function computeClearanceM(site: KeelSite, timeMs: number): number {
  return predictReducedHeight(site.model, timeMs, site.allowance) - getFloatHeightM(site);
}
