import type { Notifier } from '@/services/Notifier';

export function createDeviceNotifier(): Notifier {
  return {};
}
