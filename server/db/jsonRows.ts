// Moves rows as JSON values, so that one prepared statement can read several tables, or write any
// number of rows, in a single round trip.
import {
  getTableColumns,
  sql,
  type InferSelectModel,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './database';
import { INSTANT_TYPE } from './schema/columns';

/** Values to select beside a table's own columns. */
type Extras = Record<string, SQL>;
type RowWith<Table extends PgTable, More> = InferSelectModel<Table> & {
  [Key in keyof More]: More[Key] extends SQL<infer Value> ? Value : never;
};

const commaList = (items: SQL[]) => sql.join(items, sql`, `);

const asInCore = (column: PgColumn) =>
  column.getSQLType() === INSTANT_TYPE
    ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : column;

/** Named and written as a plain select gives them, so that parsing the JSON is all there is to do. */
function fieldsOf(table: PgTable, extras: Extras = {}) {
  const own = Object.entries(getTableColumns(table)).map(
    ([key, column]) => [key, asInCore(column)] as const,
  );
  return commaList(
    [...own, ...Object.entries(extras)].map(
      ([key, value]) => sql`${value} as ${sql.identifier(key)}`,
    ),
  );
}

/** A value to select: the table's rows that meet `condition`. */
export const listOf = <Table extends PgTable, More = unknown>(
  table: Table,
  condition: SQL | undefined,
  { orderBy, extras }: { orderBy?: SQL; extras?: More & Extras } = {},
) => sql<RowWith<Table, More>[]>`(
  select coalesce(json_agg(found), '[]')
  from (
    select ${fieldsOf(table, extras)} from ${table}
    where ${condition} ${orderBy && sql`order by ${orderBy}`}
  ) found
)`;

/** A value to select: the one row that meets `condition`, which must be there. */
export const rowOf = <Table extends PgTable, More extends Extras>(
  table: Table,
  condition: SQL,
  extras: More,
) => sql<RowWith<Table, More>>`(
  select row_to_json(found)
  from (select ${fieldsOf(table, extras)} from ${table} where ${condition}) found
)`;

/** Selects values that come from no table of their own. */
export const selectValues = <Values extends Extras>(db: Database, values: Values) =>
  db.select<Values>(values).from(sql`(select) nothing`);

/** A JSON list as a table named `given`, whose fields have these names and these columns' types. */
export function givenRows(list: SQLWrapper, columns: Record<string, PgColumn>) {
  const fields = Object.entries(columns).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`json_to_recordset(${list}) as given (${commaList(fields)})`;
}

/** Inserts the rows of a JSON list that pass `filter`, replacing those with the same key. */
export function upsertInto(db: Database, table: PgTable, rows: SQLWrapper, filter: SQL) {
  const columns: Record<string, PgColumn> = getTableColumns(table);
  const excluded = (key: string) => sql`excluded.${sql.identifier(toSnakeCase(key))}`;
  return db
    .insert(table)
    .select(sql`select * from ${givenRows(rows, columns)} where ${filter}`)
    .onConflictDoUpdate({
      target: getTableConfig(table).primaryKeys.flatMap((key) => key.columns),
      set: Object.fromEntries(Object.keys(columns).map((key) => [key, excluded(key)])),
    });
}
