-- Up Migration

create extension if not exists unaccent;

-- A generated column needs an immutable function, which unaccent is not declared to be.
create function normalize_search_text(input text) returns text
  language sql immutable strict parallel safe
  return lower(unaccent('unaccent', input));

-- A deleted account keeps its row, because its invoices must be retained.
create table customers (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  name text,
  language text not null check (language in ('en', 'de')),
  referral_code text not null unique check (length(referral_code) = 8),
  created_at timestamptz not null,
  deleted_at timestamptz,
  -- What the console's search matches. The name is there twice, so that
  -- "Lindner, Mara" finds Mara Lindner.
  search_text text generated always as (
    normalize_search_text(coalesce(' ' || name || ' ' || name, '') || ' ' || email)
  ) stored,
  check ((email is null) = (deleted_at is not null))
);

create table agents (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  created_at timestamptz not null,
  disabled_at timestamptz
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  customer_id uuid references customers,
  agent_id uuid references agents,
  last_used_at timestamptz not null,
  check (num_nonnulls(customer_id, agent_id) = 1)
);
create index on sessions (customer_id);
create index on sessions (agent_id);

-- A new code replaces the address's previous code of the same purpose.
create table verification_codes (
  email text not null,
  purpose text not null,
  code_hash bytea not null,
  language text not null,
  attempt_count integer not null default 0,
  expires_at timestamptz not null,
  primary key (email, purpose)
);

create table rate_limits (
  key text primary key,
  request_count integer not null,
  expires_at timestamptz not null
);

create table photos (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customers,
  jpeg bytea not null,
  created_at timestamptz not null
);
alter table photos alter column jpeg set storage external;
create index on photos (customer_id);

create table worker_heartbeats (
  worker_id text primary key,
  seen_at timestamptz not null
);
