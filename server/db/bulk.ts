// Moves whole lists of rows as JSON values, so that one prepared statement can read several
// tables, or write any number of rows, in a single round trip.
import { getTableColumns, sql, type InferSelectModel, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type PgTable } from 'drizzle-orm/pg-core';
import { prepared, type Database } from './database';

type Fields = Record<string, unknown>;

const columnsOf = (table: PgTable) =>
  Object.entries(getTableColumns(table)).map(([key, column]) => ({
    key,
    column,
    name: toSnakeCase(key),
  }));

/** A value to select: the table's rows that meet `condition`, typed as a plain select gives them. */
export function listOf<Table extends PgTable>(
  table: Table,
  condition: SQL | undefined,
  orderAndLimit = sql``,
) {
  const columns = columnsOf(table);
  const decode = (json: Fields) => {
    const row: Fields = {};
    for (const { key, column, name } of columns) {
      row[key] = json[name] === null ? null : column.mapFromDriverValue(json[name]);
    }
    return row as InferSelectModel<Table>;
  };
  return sql`(
    select coalesce(json_agg(found), '[]')
    from (select * from ${table} where ${condition} ${orderAndLimit}) found
  )`.mapWith((rows: Fields[]) => rows.map(decode));
}

/** Makes a function that inserts rows, replacing those with the same primary key. */
export function upsertInto<Table extends PgTable>(table: Table) {
  const columns = columnsOf(table);
  const names = sql.join(
    columns.map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
  const config = getTableConfig(table);
  const statement = prepared((db) =>
    db
      .insert<PgTable>(table)
      .select(
        sql`select ${names} from json_populate_recordset(null::${table}, ${sql.placeholder('rows')})`,
      )
      .onConflictDoUpdate({
        target: config.primaryKeys.flatMap((key) => key.columns),
        set: Object.fromEntries(
          columns.map(({ key, name }) => [key, sql`excluded.${sql.identifier(name)}`]),
        ),
      })
      .prepare(`upsert_${config.name}`),
  );
  const encode = (row: Fields) =>
    Object.fromEntries(columns.map(({ key, name }) => [name, row[key]]));

  return async (db: Database, rows: InferSelectModel<Table>[]) => {
    await statement(db).execute({ rows: JSON.stringify(rows.map(encode)) });
  };
}
