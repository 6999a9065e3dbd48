export function useEntitlementCheck(): void {}
