/** Request schemas that normalise typed input. `params.code` becomes the FieldError code. */
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { LIMITS } from './constants.js';

interface Range {
  min: number;
  max: number;
}

function restrictToRange(schema: z.ZodNumber, { min, max }: Range) {
  return schema
    .refine((value) => value >= min && value <= max, {
      error: (issue) => `must be between ${min} and ${max}, received ${String(issue.input)}`,
      params: { code: 'outOfRange', min, max },
    })
    .meta({ minimum: min, maximum: max });
}

export function createIntegerSchema(range: Range) {
  return restrictToRange(z.int(), range);
}

export function createNumberSchema(range: Range) {
  return restrictToRange(z.number(), range);
}

function parseDecimal(input: number | string): number {
  if (typeof input === 'number') return input;
  const text = input.replace(/\s/g, '').replace(',', '.').replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : NaN;
}

/** Accepts a number or its text form with either decimal separator: `7.4`, `"7.4"` or `"7,4"`. */
export function acceptNumericText(schema: z.ZodNumber) {
  return z
    .union([z.number(), z.string().max(32)])
    .transform(parseDecimal)
    .pipe(schema);
}

function createSingleLineSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) =>
      text
        .normalize()
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim(),
    )
    .min(1)
    .max(maxLength);
}

export const NameInputSchema = createSingleLineSchema(LIMITS.nameLength);

export const AddressInputSchema = createSingleLineSchema(LIMITS.addressLength);

const EmailFormatSchema = z.email({
  pattern: /^[\p{L}\p{N}._%+'-]+@([\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u,
});

export const EmailInputSchema = z
  .string()
  .trim()
  .normalize()
  .toLowerCase()
  .max(254, { abort: true })
  .refine((email) => EmailFormatSchema.safeParse(email).success, {
    error: 'must be an email address',
    params: { code: 'invalidEmail' },
  });

/** Outputs E.164. A number without a country code is Norwegian. */
export const PhoneInputSchema = z
  .string()
  .max(40)
  .transform((input, context) => {
    const phoneNumber = parsePhoneNumberFromString(input, 'NO');
    if (phoneNumber?.isValid()) return phoneNumber.number.toString();
    context.addIssue({
      code: 'custom',
      message: 'must be a phone number',
      params: { code: 'invalidPhone' },
    });
    return z.NEVER;
  });

/** Outputs `HH:mm`. Also accepts `7:00` and `07.00`. */
export const TimeOfDayInputSchema = z
  .string()
  .overwrite((text) => text.trim().replace('.', ':').padStart(5, '0'))
  .refine((text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text), {
    error: 'must be a time of day as HH:mm',
    params: { code: 'invalidTime' },
  });

/** Removes separators and maps the ambiguous letters as Crockford base32 specifies. */
export function normalizeBase32(input: string): string {
  return input
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}
