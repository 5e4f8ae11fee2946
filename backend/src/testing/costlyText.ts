import { z } from 'zod';

function pile(high: string, low: string) {
  return (length: number) => high.repeat(Math.floor(length / 2)).padEnd(length, low);
}

function repeated(unit: string) {
  return (length: number) => ''.padEnd(length, unit);
}

const FILLINGS: Record<string, (length: number) => string> = {
  // Normalising moves each of the later marks past all of the earlier ones.
  'marks in the wrong order': pile('\u0301', '\u0316'),
  'marks that decompose': pile('\u0344', '\u0F73'),
  'marks that only NFKC reveals': pile('\u0301', '\uFF9E'),
  'marks between invisibles': pile('\u0301\u200B', '\u0316\u200B'),
  'the longest piles that are sorted': repeated(`${pile('\u0301', '\u0316')(30)}a`),
  'characters that NFKC makes 18': repeated('\uFDFA'),
  'words that look like codes': repeated(' CODE:K7M2Q\u33C2'),
  'spaces inside': length => '1'.padStart(length),
};

/** The costliest texts known of this many UTF-16 units. `index` tells a list's items apart. */
export const COSTLY_TEXTS = Object.entries(FILLINGS).map(([kind, fill]) => ({
  kind,
  make: (length: number, index = 0) => `${index % 10}${fill(length - 1)}`,
}));

type Schema = z.core.JSONSchema.JSONSchema;
type Fill = (index: number) => string;

export interface TextField {
  /** `activities.name`. */
  name: string;
  /** In characters, where the schema declares it. */
  maxLength: number | undefined;
  /** How many times the field occurs in the longest input. */
  copies: number;
  /** A whole valid input, but with this field's text in each of a list's first `copies` items. */
  inputWith(fill: Fill, copies: number): unknown;
}

function firstOption(schema: Schema): Schema {
  return schema.anyOf ? firstOption(schema.anyOf[0]!) : schema;
}

function isOfType(schema: Schema, type: string) {
  return [schema.type].flat().includes(type as never);
}

/** Walks an input's schema. `samples` gives, by name, the values that the schema cannot suggest. */
export function textFieldsOf(input: z.ZodType, samples: Record<string, unknown>) {
  function sample(options: Schema, name: string): unknown {
    const schema = firstOption(options);
    if (isOfType(schema, 'object')) {
      const needed = Object.entries(schema.properties ?? {}).filter(
        ([key]) => schema.required?.includes(key) ?? false,
      );
      return Object.fromEntries(needed.map(([key, inner]) => [key, sample(inner as Schema, key)]));
    }
    if (isOfType(schema, 'array')) {
      return [sample(schema.items as Schema, name)];
    }
    const plain = isOfType(schema, 'string') ? 'Plain words' : (schema.minimum ?? false);
    return samples[name] ?? schema.enum?.[0] ?? schema.const ?? plain;
  }

  type Found = Omit<TextField, 'inputWith'> & {
    build(fill: Fill, copies: number, index: number): unknown;
  };
  function walk(options: Schema, name: string): Found[] {
    const schema = firstOption(options);
    if (isOfType(schema, 'array')) {
      return walk(schema.items as Schema, name).map(field => ({
        ...field,
        copies: schema.maxItems ?? 1,
        build: (fill, copies) =>
          Array.from({ length: copies }, (_, index) => field.build(fill, 1, index)),
      }));
    }
    if (!isOfType(schema, 'object')) {
      // A number, a flag or a choice can be sent as text too.
      const build: Found['build'] = (fill, _copies, index) => fill(index);
      return [{ name, maxLength: schema.maxLength, copies: 1, build }];
    }
    const { from, ...others } = (schema.properties ?? {}) as Record<string, Schema>;
    // An edit's `from` takes any of its other fields.
    const isEdit = from !== undefined && isOfType(from, 'object');
    const properties = isEdit
      ? { ...others, from: { ...from, properties: others } }
      : (schema.properties ?? {});
    return Object.entries(properties).flatMap(([key, inner]) =>
      walk(inner as Schema, name ? `${name}.${key}` : key).map((field): Found => ({
        ...field,
        build(...args) {
          const value = field.build(...args);
          // A `from` value is compared only when the edit changes its field.
          const changed = key === 'from' && isEdit ? Object.keys(value as object) : [];
          return {
            ...(sample(schema, name) as object),
            ...Object.fromEntries(changed.map(other => [other, sample(others[other]!, other)])),
            [key]: value,
          };
        },
      })),
    );
  }

  const schema = z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' });
  const fields = walk(schema, '').map(({ build, ...field }): TextField => ({
    ...field,
    inputWith: (fill, copies) => build(fill, copies, 0),
  }));
  return { fields, plainInput: sample(schema, '') };
}
