import { z } from 'zod';
import type { Depiction, Food } from './foods/food';
import { FOODS } from './foods/index';
import { PALETTE } from './palette';
import { UTENSILS } from './tableware/utensils';
import { TEMPLATES } from './templates';

/** Multipliers of a layer's default number of pieces. `pile` covers the whole area instead. */
export const AMOUNTS = { few: 0.45, many: 2.2, pile: 4 };

export const SIZES = { tiny: 0.55, small: 0.78, large: 1.25, huge: 1.6 };

/** `[x, y, size]` as fractions of the area that the layer would otherwise cover. */
export const POSITIONS = {
  centre: [0, 0, 0.45],
  inner: [0, 0, 0.72],
  left: [-0.46, 0, 0.54],
  right: [0.46, 0, 0.54],

  bottom: [0, 0.46, 0.54],
  edge: [0.56, 0.56, 0.24],
};

function createKeySchema<Key extends string>(record: Record<Key, unknown>) {
  return z.enum(Object.keys(record) as Key[]);
}

const MODIFIER_SCHEMAS = {
  count: z.coerce.number<string>().int().positive(),
  color: createKeySchema(PALETTE),
  amount: createKeySchema(AMOUNTS),
  size: createKeySchema(SIZES),
  position: createKeySchema(POSITIONS),
  layout: z.enum(['scatter', 'row', 'fan', 'cluster', 'upright']),
  container: z.literal('bowl'),
};

const layerFieldsSchema = z
  .strictObject(MODIFIER_SCHEMAS)
  .partial()
  .extend({
    food: z.enum(createKeySchema(FOODS).options, {
      error: issue => `Unknown food "${String(issue.input)}"`,
    }),
  });

/** Converts "chicken 9 tikka large" to fields. An unknown or repeated modifier becomes an unrecognised key. */
function splitLayerText(text: string): Record<string, string> {
  const [food, ...words] = text.trim().split(/\s+/);
  const fields: Record<string, string> = { food };
  for (const word of words) {
    const match = Object.entries(MODIFIER_SCHEMAS).find(
      ([field, schema]) => !(field in fields) && schema.safeParse(word).success,
    );
    fields[match?.[0] ?? word] = word;
  }
  return fields;
}

const layerSchema = z.preprocess(splitLayerText, layerFieldsSchema);
const layersSchema = z.array(z.string().pipe(layerSchema));

/** Layers that share one area, written as "lettuce + cucumber". */
const groupSchema = z
  .string()
  .transform(text => text.split('+'))
  .pipe(layersSchema);

export const descriptionSchema = z.strictObject({
  template: createKeySchema(TEMPLATES),
  food: z.array(groupSchema).min(1),
  filling: layersSchema.default([]),
  sides: z.array(groupSchema).max(6).default([]),
  garnish: layersSchema.default([]),
  props: z.array(groupSchema).max(3).default([]),
  utensil: createKeySchema(UTENSILS).optional(),
});

export type Layer = z.infer<typeof layerSchema>;
export type Description = z.infer<typeof descriptionSchema>;

/** Returns, in alphabetical order, the meat and allergens that the image of `description` shows. */
export function listDepictions({
  food,
  filling,
  sides,
  garnish,
  props,
}: Description): Depiction[] {
  const foods: Food[] = [...food, filling, ...sides, garnish, ...props]
    .flat()
    .map(layer => FOODS[layer.food]);
  return [...new Set(foods.flatMap(({ depicts = [] }) => depicts))].sort();
}
