import {z} from 'zod';

/** Every stored record carries its format's version. */
export const version = z.literal(1);

export const recordId = z.string().regex(/^(?!__)[\w-]{1,200}$/, 'That record does not exist.');

/** Milliseconds since 1970 in code, a Timestamp in Firestore. Its field's name ends in "At". */
export const instant = z.number();

export const calendarDay = z.iso.date('That date does not exist. Check the day and the month.');

function mapFields(record: object, convert: (value: unknown, field: string) => unknown) {
  return Object.fromEntries(
    Object.entries(record).map(([field, value]) => [field, convert(value, field)]),
  );
}

function isMap(value: unknown): value is object {
  return typeof value === 'object' && value?.constructor?.name === 'Object';
}

function hasMillis(value: unknown): value is {toMillis(): number} {
  return typeof (value as {toMillis?: unknown} | null)?.toMillis === 'function';
}

function readValue(value: unknown): unknown {
  if (hasMillis(value)) {
    return Math.floor(value.toMillis());
  }
  if (Array.isArray(value)) {
    return value.map(readValue);
  }
  return isMap(value) ? mapFields(value, readValue) : value;
}

function writeValue(value: unknown, isInstant: boolean): unknown {
  if (isInstant && typeof value === 'number') {
    return new Date(value);
  }
  if (Array.isArray(value)) {
    return value.map(item => writeValue(item, isInstant));
  }
  return isMap(value)
    ? mapFields(value, (inner, field) => writeValue(inner, isInstant || field.endsWith('At')))
    : value;
}

export const fromStored = <T>(stored: object) => readValue(stored) as T;

export const toStored = (record: object) => writeValue(record, false) as Record<string, any>;
