import { requireNativeModule } from 'expo';

/** The native module in modules/drive-authorization. */
export interface DriveAuthorization {
  /** Never prompts. Null until the user has consented. Play services renews expired tokens. */
  getAccessToken(): Promise<string | null>;
  /** Resolves when the prompt closes, whatever the answer. */
  requestConsent(): Promise<void>;
  /** Removes a token that Drive refused from the cache of Play services. */
  clearAccessToken(token: string): Promise<void>;
}

export function loadDriveAuthorization(): DriveAuthorization {
  return requireNativeModule<DriveAuthorization>('DriveAuthorization');
}
