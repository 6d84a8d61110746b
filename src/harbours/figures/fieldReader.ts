import type { z } from 'zod';

type FieldPath = (string | number)[];

/** Reads fields one by one, so that every error of a form is shown at once. */
export interface FieldReader {
  /** Returns undefined, and records the error, when `schema` rejects `text`. */
  readField<Value>(
    path: FieldPath,
    schema: z.ZodType<Value, string>,
    text: string,
  ): Value | undefined;
  addError(path: FieldPath, message: string): void;
}

export function createFieldReader(context: z.RefinementCtx): FieldReader {
  function addError(path: FieldPath, message: string): void {
    context.addIssue({ code: 'custom', path, message });
  }

  return {
    addError,
    readField(path, schema, text) {
      const result = schema.safeParse(text);
      if (!result.success) addError(path, result.error.issues[0].message);
      return result.data;
    },
  };
}
