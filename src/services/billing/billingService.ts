export interface BillingService {}
