import { z } from 'zod';
import { LANGUAGES, PRICE_AREAS } from './constants.js';

export const IdSchema = z.uuid();

export const IdempotencyKeySchema = z
  .uuid()
  .optional()
  .describe(
    'For 24 hours, a repeated body with this key gets the first response and adds nothing.',
  );

export const InstantSchema = z.iso.datetime();

export const LocalDateSchema = z.iso.date().describe("A day in the home's timezone.");

export const LanguageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });
export type Language = z.infer<typeof LanguageSchema>;

export const PriceAreaSchema = z.enum(PRICE_AREAS).meta({ id: 'PriceArea' });
export type PriceArea = z.infer<typeof PriceAreaSchema>;

/** `schema.nullable()` would make the shared OpenAPI component itself nullable. */
export function allowNull<Schema extends z.ZodType>(schema: Schema) {
  return z.union([schema, z.null()]);
}

export function createListSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}

export const PageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(50),
});
