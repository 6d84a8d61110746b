import type { Boat } from '@/boat/boat';
import type { Language } from '@/i18n/languages';
import type { LengthUnit } from '@/i18n/lengthUnits';
import { createLocaleStore } from '@/i18n/store';
import type { EntitlementState } from '@/services/Billing';
import { createThemeStore, type ThemePreference } from '@/ui/theme/store';

import type { DevServices } from './createDevServices';
import { seedOnboardedUser } from './seedOnboardedUser';

/** The state in which a browser journey or a screen test starts the app. */
export interface Scenario {
  /** ISO 8601 with an offset. The clock stands still at this time. */
  readonly time: string;
  /** False leaves storage as it is: a fresh install, or a relaunch. */
  readonly isOnboarded?: boolean;
  readonly boat?: Partial<Boat>;
  readonly entitlement?: EntitlementState;
  readonly language?: Language;
  readonly lengthUnit?: LengthUnit;
  readonly theme?: ThemePreference;
  /** Dev panel options by label. */
  readonly controls?: Readonly<Record<string, string>>;
}

export async function applyScenario(services: DevServices, scenario: Scenario): Promise<void> {
  const { time, isOnboarded = true, language, lengthUnit, theme, controls = {} } = scenario;
  services.clock.setTimeMs(Date.parse(time));
  if (isOnboarded) await seedOnboardedUser(services, scenario);
  const localeStore = await createLocaleStore(services);
  if (language) await localeStore.languagePreference.saveValue(language);
  if (lengthUnit) await localeStore.lengthUnit.saveValue(lengthUnit);
  if (theme) await (await createThemeStore(services)).themePreference.saveValue(theme);
  Object.entries(controls).forEach(([label, option]) => services.setControl(label, option));
}
