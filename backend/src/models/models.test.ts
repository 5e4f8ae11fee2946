import { readdirSync } from 'node:fs';
import type { AbstractDataTypeConstructor } from 'sequelize';
import { Table } from '../database/table.ts';
import { serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

const tables = readdirSync(__dirname)
  .filter(file => !file.endsWith('.test.ts'))
  .flatMap(file => Object.values(require(`./${file}`)))
  .filter(exported => exported instanceof Table);

/** `VARCHAR(36)` is `TEXT`, and MariaDB's `INT(11)` is `INTEGER`. */
function kindOf(sqlType: string) {
  return sqlType
    .replace(/\(.*/, '')
    .replace(/^(VAR)?CHAR$/, 'TEXT')
    .replace(/^INT$/, 'INTEGER');
}

test('the declarations name the tables and columns that the migrations make, as they make them', async () => {
  const schema = server.context.db.engine.sequelize.getQueryInterface();
  const migrated = [];
  for (const table of await schema.showAllTables()) {
    for (const [name, column] of Object.entries(await schema.describeTable(table))) {
      // SQLite describes its row number, which has 64 bits and is never null, as a nullable INTEGER.
      const isRowNumber = name === 'seq' && column.type === 'INTEGER';
      const { type, allowNull } = isRowNumber ? { type: 'BIGINT', allowNull: false } : column;
      migrated.push([table, name, kindOf(type), allowNull, column.primaryKey]);
    }
  }
  const declared = tables.flatMap(table =>
    table.fields.map(({ name, column }) => [
      table.name.text,
      name,
      (column.type as AbstractDataTypeConstructor).key,
      column.allowNull,
      column.primaryKey ?? false,
    ]),
  );
  expect(declared.sort()).toEqual(migrated.sort());
});
