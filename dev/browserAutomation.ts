import { Dimensions } from 'react-native';

import type { DevServices } from './createDevServices';
import { applyScenario, type Scenario } from './scenario';

declare global {
  /** Set by the browser driver before the page loads. */
  var halftideScenario: (Scenario & { readonly fontScale?: number }) | undefined;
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
  // Browsers report no text size. The driver enlarges the text itself; layouts read this value.
  Object.assign(Dimensions.get('window'), { fontScale: scenario.fontScale ?? 1 });
  await applyScenario(services, scenario);
}
