import { Sql } from './sql.ts';

/**
 * Follows a table and its alias, in a list paged backwards. Left to itself, MariaDB starts at the
 * newest row and walks back to the cursor. To SQLite, which seeks, this is a comment.
 */
export function throughIndex(name: string): Sql {
  return new Sql(`/*! FORCE INDEX (${name}) */`);
}
