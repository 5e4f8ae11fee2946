export type SqlValue = string | number | null;

/** A statement, or a part of one, whose values travel apart from its text. */
export class Sql {
  readonly text: string;
  readonly values: readonly SqlValue[];

  constructor(text: string, values: readonly SqlValue[] = []) {
    this.text = text;
    this.values = values;
  }
}

// A template of plain values always has one text, and a reused string is quicker to look up.
const fixedTexts = new WeakMap<TemplateStringsArray, string>();

function isValue(part: SqlValue | Sql): part is SqlValue {
  return !(part instanceof Sql);
}

/** Binds each `${value}`. A nested `Sql` is spliced in. */
export function sql(strings: TemplateStringsArray, ...parts: (SqlValue | Sql)[]): Sql {
  const fixedText = fixedTexts.get(strings);
  if (fixedText !== undefined && parts.every(isValue)) {
    return new Sql(fixedText, parts);
  }
  let text = strings[0] ?? '';
  const values: SqlValue[] = [];
  parts.forEach((part, index) => {
    if (part instanceof Sql) {
      text += part.text;
      values.push(...part.values);
    } else if (typeof part === 'number' && text.endsWith('LIMIT ')) {
      // SQLite plans a statement afresh each time that its limit is bound.
      text += part;
    } else {
      text += '?';
      values.push(part);
    }
    text += strings[index + 1] ?? '';
  });
  if (values.length === parts.length && parts.every(isValue)) {
    fixedTexts.set(strings, text);
  }
  return new Sql(text, values);
}

/** `(a, b, c)`, for `IN` and `VALUES`. An empty list matches nothing. */
export function list(values: readonly SqlValue[]): Sql {
  return new Sql(`(${values.map(() => '?').join(', ') || 'NULL'})`, values);
}

export function commaSeparated(parts: readonly Sql[]): Sql {
  return new Sql(
    parts.map(part => part.text).join(', '),
    parts.flatMap(part => part.values),
  );
}
