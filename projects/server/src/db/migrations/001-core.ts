import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table dataset_revisions (
      dataset text primary key,
      revision bigint not null,
      updated_at timestamptz not null
    );

    create table media (
      file_name text not null,
      width integer not null,
      content_type text not null,
      content bytea not null,
      expires_at timestamptz,
      primary key (file_name, width)
    );
  `.execute(database);
}
