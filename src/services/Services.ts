import type { Billing } from './Billing';
import type { BundledData } from './BundledData';
import type { Clock } from './Clock';
import type { CloudStore } from './CloudStore';
import type { Cryptography } from './Cryptography';
import type { DataHost } from './DataHost';
import type { DeviceLocale } from './DeviceLocale';
import type { KeyValueStore } from './KeyValueStore';
import type { LocationProvider } from './LocationProvider';
import type { Notifier } from './Notifier';
import type { SqlDatabase } from './SqlDatabase';
import type { WidgetStore } from './WidgetStore';

/** Everything outside the app's own code. An entry point or a test passes these to `Root`. */
export interface Services {
  readonly billing: Billing;
  readonly bundledData: BundledData;
  readonly clock: Clock;
  readonly cloudStore: CloudStore;
  readonly cryptography: Cryptography;
  readonly database: SqlDatabase;
  readonly dataHost: DataHost;
  readonly deviceLocale: DeviceLocale;
  readonly keyValueStore: KeyValueStore;
  readonly locationProvider: LocationProvider;
  readonly notifier: Notifier;
  readonly widgetStore: WidgetStore;
}
