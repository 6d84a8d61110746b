import { selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  // Rejects on devices that have no vibrator, where the feedback is simply absent.
  selectionAsync().catch(() => undefined);
}
