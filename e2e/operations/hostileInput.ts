import { pickOne } from '../../backend/src/demo/seededRandom.ts';

/** As much of JSON Schema as our OpenAPI document uses. */
export interface Schema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  anyOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
  minimum?: number;
}

const cursor = (position: unknown) => Buffer.from(JSON.stringify(position)).toString('base64url');

const NASTY: unknown[] = [
  null,
  true,
  0,
  -1,
  1.5,
  1e308,
  2 ** 53,
  '',
  ' ',
  '\0',
  '\ud800',
  '😀'.repeat(300),
  'x'.repeat(70_000),
  "'; DROP TABLE users; --",
  '\\',
  '?',
  '$1',
  '%',
  '../../etc',
  '__proto__',
  '0000-00-00',
  '9999-12-31',
  '2027-02-30',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  [],
  [[]],
  [null],
  {},
  { toString: 1 },
  { $ne: 1 },
  Array(5000).fill({}),
];

export const FORGED_CURSORS = [
  ...[0, -5, 1e30, 2 ** 53 - 1, 'x', null, {}, [], [1, "' OR 1"], [-(2 ** 53) + 1, '\0']].map(
    cursor,
  ),
  ...['below', 'above', 'sideways'].map(direction =>
    cursor({ direction, score: -1e15, joinedAt: 1e15, userId: '\ud800' }),
  ),
  '!!!',
];

/** Values that mostly fit a schema, so that they get past validation, with nasty ones mixed in. */
export function hostileValues(random: () => number, knownIds: string[]) {
  const pick = <Item>(items: readonly Item[]) => pickOne(random, items);
  const date = () => new Date(Date.now() + Math.floor(random() * 9 - 1) * 86_400_000).toISOString();

  function text(schema: Schema, name: string) {
    const byKind: [boolean, () => string][] = [
      [name === 'cursor', () => pick(FORGED_CURSORS)],
      [name === 'email', () => `${Math.floor(random() * 3)}@example.com`],
      [name === 'month', () => date().slice(0, 7)],
      [/Time$/.test(name), () => pick(['08:00', '22:00'])],
      [name === 'id', () => pick([crypto.randomUUID(), pick(knownIds)])],
      [/Id$|Of$|Keys?$/.test(name), () => pick(knownIds)],
      [/Date$|^from$|^to$/.test(name), () => date().slice(0, 10)],
      [schema.format === 'date-time', date],
    ];
    return (
      byKind.find(([applies]) => applies)?.[1]() ??
      pick(['Plain words', "It's 100% \\ $1 ?", '李明 😀'])
    );
  }

  function value(schema: Schema, name = '', nastiness = 0.12): unknown {
    if (random() < nastiness) {
      return pick(NASTY);
    }
    if (schema.anyOf ?? schema.enum) {
      return schema.anyOf ? value(pick(schema.anyOf), name) : pick(schema.enum!);
    }
    switch (pick([schema.type].flat())) {
      case 'object':
        return Object.fromEntries(
          Object.entries(schema.properties ?? {})
            .filter(() => random() < 0.93)
            .map(([key, inner]) => [key, value(inner, key)]),
        );
      case 'array':
        return Array.from({ length: Math.floor(random() * 3) }, () => value(schema.items!, name));
      case 'integer':
      case 'number':
        return (schema.minimum ?? 1) + Math.floor(random() * 9);
      case 'boolean':
        return random() < 0.5;
      case 'null':
        return null;
      default:
        return text(schema, name);
    }
  }

  function body(schema: Schema) {
    const whole = JSON.stringify(value(schema, '', 0.02));
    return random() < 0.92
      ? whole
      : pick([
          whole.slice(0, -1),
          '['.repeat(100_000),
          `{"title":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
          '{"__proto__":{"role":"moderator"}}',
          'x'.repeat(300_000),
        ]);
  }

  function multipart(jpeg: Buffer) {
    const head = (more = 'name="file"; filename="a.jpg"') =>
      Buffer.from(`--edge\r\nContent-Disposition: form-data; ${more}\r\n\r\n`);
    const [gap, end] = [Buffer.from('\r\n'), Buffer.from('\r\n--edge--\r\n')];
    const damaged = Buffer.from(jpeg.map(byte => (random() < 0.002 ? random() * 256 : byte)));
    return Buffer.concat(
      pick([
        [head(), damaged, end],
        [head(), jpeg],
        [head(), end],
        [jpeg],
        [end],
        [head(''), jpeg, end],
        [head('name="a[999999999]"'), end],
        [head(), jpeg, gap, head(), jpeg, end],
        [head('name="file"; filename="../\0"'), jpeg, end],
      ]),
    );
  }
  return { pick, value, body, multipart, nasty: () => pick(NASTY) };
}
