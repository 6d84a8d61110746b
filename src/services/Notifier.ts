/** `inexact`: notifications are allowed, but Android may deliver them late. */
export type NotificationPermission = 'granted' | 'inexact' | 'denied' | 'undetermined';

export interface LocalNotification {
  readonly id: string;
  /** The instant of delivery, or null to deliver at once. */
  readonly timeMs: number | null;
  readonly title: string;
  readonly body: string;
  /** The route that a tap opens. */
  readonly path: string;
}

/** Local notifications only: no push token is requested. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Asks for permission, unless the user has already answered. */
  register(): Promise<NotificationPermission>;
  /** Opens the system page that lifts a `denied` or `inexact` permission. */
  openSettings(): Promise<void>;
  /** Replaces a pending notification with the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  listPendingIds(): Promise<string[]>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
