/** Checks that data from outside the app's memory has the type that the app expects. */
export type Guard<Value> = (value: unknown) => value is Value;

export const isText: Guard<string> = (value) => typeof value === 'string';

export const isBoolean: Guard<boolean> = (value) => typeof value === 'boolean';

export const isDateTime: Guard<string> = (value): value is string =>
  isText(value) && !Number.isNaN(Date.parse(value));

export function isNumberIn(min: number, max: number): Guard<number> {
  return (value): value is number => typeof value === 'number' && value >= min && value <= max;
}

export function isIntegerIn(min: number, max: number): Guard<number> {
  const isInRange = isNumberIn(min, max);
  return (value): value is number => Number.isInteger(value) && isInRange(value);
}

export const isWholeNumber: Guard<number> = isIntegerIn(0, Number.MAX_SAFE_INTEGER);

/** A volume or a velocity. */
export const isLevel: Guard<number> = isNumberIn(0, 1);

export function isOneOf<const Value>(options: readonly Value[]): Guard<Value> {
  return (value): value is Value => options.includes(value as Value);
}

export function isNullOr<Value>(isValue: Guard<Value>): Guard<Value | null> {
  return (value): value is Value | null => value === null || isValue(value);
}

export function isListOf<Item>(isItem: Guard<Item>): Guard<Item[]> {
  return (value): value is Item[] => Array.isArray(value) && value.every(isItem);
}

export function hasFields<Shape>(guards: {
  [Field in keyof Shape]: Guard<Shape[Field]>;
}): Guard<Shape> {
  const fields = Object.entries<Guard<unknown>>(guards);
  return (value): value is Shape =>
    typeof value === 'object' &&
    value !== null &&
    fields.every(([field, isValid]) => isValid((value as Record<string, unknown>)[field]));
}
