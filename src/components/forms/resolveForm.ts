import { type FieldErrors, type FieldValues, type ResolverResult, set } from 'react-hook-form';
import type { z } from 'zod';

import { toFieldErrors } from '@/lib/errors';

/** Replaces @hookform/resolvers, with which Metro bundles a second copy of react-hook-form. */
export function resolveForm<Values extends FieldValues, Input>(
  schema: z.ZodType<Input, Values>,
  values: Values,
): ResolverResult<Values, Input> {
  const result = schema.safeParse(values);
  if (result.success) return { values: result.data, errors: {} };
  const errors: FieldErrors<Values> = {};
  for (const [path, message] of Object.entries(toFieldErrors(result.error))) {
    set(errors, path, { type: 'validate', message });
  }
  return { values: {}, errors };
}
