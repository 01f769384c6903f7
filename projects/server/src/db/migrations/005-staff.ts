import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  // better-auth defines the columns of the staff_ tables and checks them at its first use.
  await sql`
    create table staff_users (
      id text primary key,
      name text not null,
      email text not null unique,
      email_verified boolean not null default false,
      image text,
      created_at timestamptz not null default now(),
      updated_at timestamptz not null default now()
    );

    create table staff_credentials (
      id text primary key,
      user_id text not null references staff_users on delete cascade,
      account_id text not null,
      provider_id text not null,
      password text,
      access_token text,
      refresh_token text,
      id_token text,
      access_token_expires_at timestamptz,
      refresh_token_expires_at timestamptz,
      scope text,
      created_at timestamptz not null default now(),
      updated_at timestamptz not null default now()
    );
    create index on staff_credentials (user_id);

    create table staff_sessions (
      id text primary key,
      user_id text not null references staff_users on delete cascade,
      token text not null unique,
      expires_at timestamptz not null,
      ip_address text,
      user_agent text,
      created_at timestamptz not null,
      updated_at timestamptz not null
    );
    create index on staff_sessions (user_id);

    create table staff_verifications (
      id text primary key,
      identifier text not null,
      value text not null,
      expires_at timestamptz not null,
      created_at timestamptz not null,
      updated_at timestamptz not null
    );

    create table sign_in_attempts (
      account_key text not null,
      is_known_browser boolean not null,
      attempt_count integer not null,
      expires_at timestamptz not null,
      primary key (account_key, is_known_browser)
    );

    create table audit_entries (
      id bigint generated always as identity primary key,
      occurred_at timestamptz not null,
      staff_name text not null,
      staff_email text not null,
      action text not null,
      entity_type text not null,
      entity_id text not null,
      entity_label text not null,
      changed_fields text[] not null
    );
    create index on audit_entries (entity_type, entity_id);

    create table alert_counts (
      hour timestamptz primary key,
      sent_count integer not null,
      failed_count integer not null
    );
  `.execute(database);
}
