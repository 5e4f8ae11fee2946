import type { z } from 'zod';

type Path = PropertyKey[];

/** Where a reply has a word that its schema does not list, in any branch of a union. */
function pathsOfUnlistedValues(issues: readonly z.core.$ZodIssue[], base: Path = []): Path[] {
  return issues.flatMap(issue => {
    const path = [...base, ...issue.path];
    if (issue.code === 'invalid_union') {
      return issue.errors.flatMap(branch => pathsOfUnlistedValues(branch, path));
    }
    return issue.code === 'invalid_value' && typeof issue.input === 'string' ? [path] : [];
  });
}

/** The innermost list item that holds what lies at `path`; empty when no list does. */
function enclosingItem(path: Path): Path {
  return path.slice(0, path.map(key => typeof key).lastIndexOf('number') + 1);
}

function withoutItems(value: unknown, items: ReadonlySet<string>, path: Path = []): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  const kept = Object.entries(value)
    .filter(([key]) => !items.has([...path, key].join('.')))
    .map(([key, inner]) => [key, withoutItems(inner, items, [...path, key])] as const);
  return Array.isArray(value) ? kept.map(([, inner]) => inner) : Object.fromEntries(kept);
}

/**
 * Reads the reply of a server that may be newer than the app. Unknown fields are dropped, and so
 * is each list item that holds an unknown word: a flag, a badge, a kind of report.
 */
export function readReply<Reply>(
  schema: z.ZodType<Reply>,
  data: unknown,
): z.ZodSafeParseResult<Reply> {
  const whole = schema.safeParse(data, { reportInput: true });
  if (whole.success) {
    return whole;
  }
  const items = pathsOfUnlistedValues(whole.error.issues).map(enclosingItem);
  return schema.safeParse(withoutItems(data, new Set(items.map(path => path.join('.')))));
}
