import type { Billing } from '../../services/device';

export function createFakeBilling(): Billing {
  const entitlements = new Set<string>();
  return {
    listEntitlements: async () => [...entitlements],
    purchase: async productId => {
      entitlements.add(productId);
    },
  };
}
