import * as v from 'valibot';

/** Rejected user input. `fieldErrors` maps each field name to the message shown beside it. */
export class InputError extends Error {
  constructor(fieldErrors) {
    super(`Invalid input: fields=${Object.keys(fieldErrors).join(',')}`);
    this.name = 'InputError';
    this.fieldErrors = fieldErrors;
  }
}

/** Returns the parsed form values, or throws an InputError with each field's first message. */
export function parseInput(schema, input) {
  const result = v.safeParse(schema, input, { abortPipeEarly: true });
  if (!result.success) {
    const entries = result.issues.map((issue) => [issue.path[0].key, issue.message]);
    throw new InputError(Object.fromEntries(entries));
  }
  return result.output;
}
