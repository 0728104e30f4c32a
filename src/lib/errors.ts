import type { z } from 'zod';

import type { PaidFeature } from './plan';

/** Input that a use case refuses. `fieldErrors` maps a field path to a message for the user. */
export class ValidationError extends Error {
  constructor(readonly fieldErrors: Record<string, string>) {
    super(`Invalid fields: ${Object.keys(fieldErrors).join(', ')}`);
  }
}

export class PlanRequiredError extends Error {
  constructor(readonly feature: PaidFeature) {
    super(`Feature "${feature}" requires a paid entitlement`);
  }
}

export class RecordNotFoundError extends Error {
  constructor(recordType: string, id: string) {
    super(`No ${recordType} with id ${id}`);
  }
}

/** The first message of each field, by its dotted path. */
export function toFieldErrors({ issues }: z.ZodError): Record<string, string> {
  const fieldErrors: Record<string, string> = {};
  for (const issue of issues) fieldErrors[issue.path.join('.')] ??= issue.message;
  return fieldErrors;
}

/** Returns the parsed input, or throws a ValidationError. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new ValidationError(toFieldErrors(result.error));
}

export function requireRecord<Row>(
  row: Row | null | undefined,
  recordType: string,
  id: string,
): Row {
  if (row === null || row === undefined) throw new RecordNotFoundError(recordType, id);
  return row;
}
