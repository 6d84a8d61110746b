import type { Billing } from '@/services/Billing';

export function createDeviceBilling(): Billing {
  return {};
}
