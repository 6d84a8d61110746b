import { act, renderRouter } from 'expo-router/testing-library';

import { createStores } from '@/createStores';
import { StoreProviders } from '@/StoreProviders';

import { createTestServices } from './createTestServices';

/**
 * Launches the real routes at `url`. Other options go to `createTestServices`.
 * Pass `services` from an earlier launch to relaunch, or your own to replace a fake.
 */
export async function renderApp({ url = '/', services = undefined, ...options } = {}) {
  // sql.js initialises on real timers; `renderRouter` switches to fake ones.
  jest.useRealTimers();
  const appServices = services ?? (await createTestServices(options));
  const stores = await createStores(appServices);

  function Wrapper({ children }) {
    return (
      <StoreProviders services={appServices} stores={stores}>
        {children}
      </StoreProviders>
    );
  }

  const view = renderRouter('./src/app', { initialUrl: url, wrapper: Wrapper });
  await flushUpdates();
  return {
    services: appServices,
    stores,
    getPathname: view.getPathname,
    getSearchParams: view.getSearchParams,
    unmount: view.unmount,
    setTime: (time) => act(async () => appServices.clock.setTimeMs(Date.parse(time))),
  };
}

/** Runs pending promises, and the timers due within `durationMs`. */
export function flushUpdates(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
