import type { DataHost } from '@/services/DataHost';

import { createModeControl } from '../createModeControl';
import type { DevControl } from '../DevControl';

/** It starts offline, so that the sample update arrives only when it is asked for. */
export function addDataHostFailures(dataHost: DataHost): DataHost & { controls: DevControl[] } {
  const control = createModeControl('Data host', ['offline', 'online', 'stalls', 'truncates']);
  return {
    controls: [control],
    async fetchText(path, limits) {
      const mode = control.getValue();
      if (mode === 'stalls') await new Promise((resolve) => setTimeout(resolve, limits.timeoutMs));
      if (mode === 'offline' || mode === 'stalls') throw new Error(`Data host mode is "${mode}"`);
      const text = await dataHost.fetchText(path, limits);
      return mode === 'truncates' && path !== 'version.json' ? text.slice(0, -1) : text;
    },
  };
}
