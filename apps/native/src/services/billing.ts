export type BillingService = {};

export const unavailableBilling: BillingService = {};
