import { getTableColumns, is, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { type AnyPgColumn, PgColumn, type PgTable } from 'drizzle-orm/pg-core';

/** A field name from the schema, never from a request. */
export function key(name: string): SQL {
  return sql.raw(`'${name}'`);
}

export function commaList(parts: SQL[]): SQL {
  return sql.join(parts, sql`, `);
}

export function bareName(column: AnyPgColumn): SQL {
  return sql`${sql.identifier(toSnakeCase(column.name))}`;
}

function asJsonValue(value: AnyPgColumn | SQL): SQL {
  return is(value, PgColumn) && value.getSQLType().startsWith('timestamp')
    ? sql`to_char(${value} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`${value}`;
}

/** Has PostgreSQL build an object in the API's shape. */
export function jsonObject(fields: Record<string, AnyPgColumn | SQL>): SQL {
  const pairs = Object.entries(fields).map(
    ([name, value]) => sql`${key(name)}, ${asJsonValue(value)}`,
  );
  return sql`json_build_object(${commaList(pairs)})`;
}

/** A jsonb value as the column's type. */
export function fromJson(value: SQL, column: AnyPgColumn): SQL {
  const type = sql.raw(column.getSQLType());
  return column.dataType === 'json'
    ? sql`nullif(${value}, 'null')::${type}`
    : sql`(${value} #>> '{}')::${type}`;
}

export type ColumnValue = [column: AnyPgColumn, value: SQL];

/** Each column, paired with the field of the same name in a jsonb object. */
export function columnsFrom(object: SQL, columns: Record<string, AnyPgColumn>): ColumnValue[] {
  return Object.entries(columns).map(([name, column]) => [
    column,
    fromJson(sql`${object} -> ${key(name)}`, column),
  ]);
}

export function insertFrom(table: PgTable, values: ColumnValue[], source: SQL): SQL {
  return sql`insert into ${table} (${commaList(values.map(([column]) => bareName(column)))})
    select ${commaList(values.map(([, value]) => value))} from ${source}`;
}

/** Inserts a JSON array of rows. A json column's text is copied as it is, never parsed into jsonb. */
export function insertRows(table: PgTable, rows: Placeholder): SQL {
  const columns = Object.entries<AnyPgColumn>(getTableColumns(table));
  const shape = columns.map(
    ([name, column]) => sql`${sql.identifier(name)} ${sql.raw(column.getSQLType())}`,
  );
  return insertFrom(
    table,
    columns.map(([name, column]) => [column, sql`${sql.identifier(name)}`]),
    sql`json_to_recordset(${rows}) as given(${commaList(shape)})`,
  );
}
