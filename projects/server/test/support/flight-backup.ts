import { sql } from "kysely";

const TABLE_NAMES = ["flights", "flight_lists", "dataset_revisions"];

/** Copies the flight tables and returns a function that restores the copy. */
export async function backUpFlights(database) {
  const backups = [];
  for (const name of TABLE_NAMES) {
    const { rows } = await sql`
      select
        (select json_agg(source)::text from ${sql.table(name)} source) as json,
        (select json_agg(column_name) from information_schema.columns
          where table_name = ${name} and is_generated = 'NEVER') as columns
    `.execute(database);
    const [{ json, columns }] = rows;
    backups.push({ table: sql.table(name), json, columns: sql.join(columns.map(sql.ref)) });
  }

  return async () => {
    for (const { table, json, columns } of backups) {
      await sql`delete from ${table}`.execute(database);
      await sql`
        insert into ${table} (${columns})
        select ${columns} from json_populate_recordset(null::${table}, ${json})
      `.execute(database);
    }
  };
}
