import { z } from 'zod';

import { PAID_FEATURES } from './plan';

/** One leading slash. The router opens "//host" and "scheme:" addresses outside the app. */
const IN_APP_PATH_PATTERN = /^\/(?!\/|paywall)[^\s\\]*$/;

const paywallParamsSchema = z.object({
  feature: z.enum(PAID_FEATURES).optional().catch(undefined),
  next: z.string().regex(IN_APP_PATH_PATTERN).optional().catch(undefined),
});

/** A deep link can carry any value, so an invalid parameter is dropped. */
export function parsePaywallParams(params: Record<string, unknown>) {
  return paywallParamsSchema.parse(params);
}
