import { DataTypes } from 'sequelize';
import type { Engine } from '../database/engine.ts';

type Report = (fault: string) => void;

/** Tables here are too small to show what such a statement costs on MariaDB. */
function watchForTableScans(engine: Engine, report: Report) {
  const { execute } = engine;
  engine.execute = (statement, transaction) => {
    if (/^\s*(UPDATE|DELETE)\b.*\bIN\s*\(\s*SELECT/s.test(statement.text)) {
      report(`Use executeForValues for: ${statement.text}`);
    }
    return execute(statement, transaction);
  };
}

/** `tsc` cannot see a `LEFT JOIN` that lacks `orNull`, or a computed column of another type. */
function watchRowTypes(engine: Engine, report: Report) {
  const { select } = engine;
  engine.select = async (selection, from, transaction) => {
    const rows = await select(selection, from, transaction);
    for (const { name, column } of selection.fields) {
      const kind = column.type === DataTypes.TEXT ? 'string' : 'number';
      const fits = (value: unknown) => (value === null ? column.allowNull : typeof value === kind);
      if (!rows.every(row => fits(row[name as keyof typeof row]))) {
        report(`${name} is not of its declared type in: ${selection.clause.text} ${from.text}`);
      }
    }
    return rows;
  };
}

/** On SQLite such a call would join the transaction anyway, and on MySQL it would not. */
function watchForModelsOutsideTransactions({ sequelize }: Engine, report: Report) {
  sequelize.addHook('beforeQuery', options => {
    if ('model' in options && !options.transaction) {
      report(`A model's ${options.type} was not given the transaction`);
    }
  });
}

/** Reports the mistakes in a query that neither `tsc` nor a small database would show. */
export function watchQueries(engine: Engine, report: Report) {
  watchForTableScans(engine, report);
  watchRowTypes(engine, report);
  watchForModelsOutsideTransactions(engine, report);
}
