import type { DevServices } from './createDevServices';
import { applyScenario, type Scenario } from './scenario';

declare global {
  /** Set by the browser driver before the page loads. */
  var halftideScenario: Scenario | undefined;
  /** Lets the browser driver move the clock and set failure modes. */
  var halftideServices: DevServices | undefined;
}

export function isAutomated(): boolean {
  return globalThis.halftideScenario !== undefined;
}

export async function prepareAutomation(services: DevServices): Promise<void> {
  const scenario = globalThis.halftideScenario;
  if (scenario === undefined) return;
  globalThis.halftideServices = services;
  await applyScenario(services, scenario);
}
