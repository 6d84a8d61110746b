import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { Services } from '@/services/Services';

import { bundledData } from './bundledData';
import { createDeviceDatabase } from './createDeviceDatabase';

type LocalServices = Pick<
  Services,
  'bundledData' | 'cryptography' | 'database' | 'deviceLocale' | 'keyValueStore'
>;

/** The services that need no account, permission or custom native module. */
export function createLocalServices(): LocalServices {
  return {
    bundledData,
    cryptography: {
      createUuid: randomUUID,
      computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    },
    database: createDeviceDatabase(),
    deviceLocale: {
      getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    },
    keyValueStore: AsyncStorage,
  };
}
