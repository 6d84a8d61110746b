import type { Services } from '@/services/Services';

import type { DevControl } from './DevControl';
import { addDataHostFailures } from './fakes/addDataHostFailures';
import { addStorageFailures } from './fakes/addStorageFailures';
import { createFakeBilling, type FakeBilling } from './fakes/createFakeBilling';
import { createFakeClock, type FakeClock } from './fakes/createFakeClock';
import { createFakeCloudStore } from './fakes/createFakeCloudStore';
import { createFakeLocationProvider } from './fakes/createFakeLocationProvider';
import { createFakeNotifier } from './fakes/createFakeNotifier';
import { createFakeWidgetStore } from './fakes/createFakeWidgetStore';

export type BaseServices = Omit<
  Services,
  'billing' | 'cloudStore' | 'locationProvider' | 'notifier' | 'widgetStore'
>;

export interface DevServices extends Services {
  readonly billing: FakeBilling;
  readonly clock: FakeClock;
  readonly controls: readonly DevControl[];
  /** Does what a tap in the dev panel does. */
  setControl(label: string, option: string): void;
}

/** Adds the fakes and the failure modes to `base`. The dev entry and the screen tests share it. */
export function createDevServices(base: BaseServices): DevServices {
  const clock = createFakeClock(base.clock);
  const storage = addStorageFailures(base);
  const fakes = {
    clock,
    billing: createFakeBilling(clock, base.keyValueStore),
    cloudStore: createFakeCloudStore(),
    dataHost: addDataHostFailures(base.dataHost),
    locationProvider: createFakeLocationProvider(),
    notifier: createFakeNotifier(clock),
    widgetStore: createFakeWidgetStore(clock),
  };
  const controls = [...Object.values(fakes), storage].flatMap((fake) => fake.controls);

  function setControl(label: string, option: string): void {
    const control = controls.find((candidate) => candidate.label === label);
    if (!control) throw new RangeError(`No dev control has label "${label}"`);
    control.setValue(option);
  }

  return { ...base, ...storage, ...fakes, controls, setControl };
}
