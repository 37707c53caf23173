/** A one-tap answer to a field error. `value` replaces the field's value, and `otherValues` those of other fields. */
export interface FieldFix {
  label: string;
  value?: unknown;
  otherValues?: object;
  submitsForm?: boolean;
}

export interface FieldError {
  message: string;
  fixes?: FieldFix[];
}

export type FormErrors = Record<string, FieldError>;
export type FieldResult<T> = { value: T; error?: undefined } | { value?: undefined; error: FieldError };
export type FormResult<T> = { value: T; errors?: undefined } | { value?: undefined; errors: FormErrors };

export function acceptValue<T>(value: T): { value: T } {
  return { value };
}

export function rejectValue(message: string, fixes?: FieldFix[]): { error: FieldError } {
  return { error: { message, fixes } };
}

export function rejectField(name: string, message: string, fixes?: FieldFix[]): { errors: FormErrors } {
  return { errors: { [name]: { message, fixes } } };
}

type ParsedFields<Results> = {
  [Name in keyof Results]: Exclude<Results[Name], { error: FieldError }> extends { value: infer T }
    ? T
    : never;
};

/** Returns the errors of `results`, which are keyed by field name, or else what `build` makes of their values. */
export function combineFields<Results extends Record<string, FieldResult<unknown>>, Output>(
  results: Results,
  build: (fields: ParsedFields<Results>) => FormResult<Output>,
): FormResult<Output> {
  const entries = Object.entries(results);
  const errors = entries.flatMap(([name, { error }]) => (error ? [[name, error] as const] : []));
  if (errors.length > 0) return { errors: Object.fromEntries(errors) };
  return build(
    Object.fromEntries(entries.map(([name, { value }]) => [name, value])) as ParsedFields<Results>,
  );
}
