-- Up Migration

-- A vendor sign-in in progress. A new one replaces the customer's previous one.
create table device_authorizations (
  customer_id uuid primary key references customers,
  vendor text not null,
  state_hash bytea not null,
  expires_at timestamptz not null
);

-- One OAuth grant of a customer at a vendor.
create table device_links (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customers,
  vendor text not null,
  encrypted_access_token text not null,
  encrypted_refresh_token text not null,
  token_expires_at timestamptz not null,
  -- In database time. Until then, one process has the right to refresh the tokens.
  refresh_lease_until timestamptz,
  is_revoked boolean not null default false,
  created_at timestamptz not null
);
create index on device_links (customer_id);

create table devices (
  id uuid primary key default gen_random_uuid(),
  device_number bigint not null generated always as identity,
  customer_id uuid not null references customers,
  link_id uuid not null references device_links,
  kind text not null check (kind in ('hvac', 'ev')),
  vendor text not null,
  external_id text not null,
  name text not null,
  -- The last known state, which the vendor reported at last_seen_at.
  state jsonb not null,
  last_seen_at timestamptz not null,
  online boolean not null,
  next_sync_at timestamptz not null,
  -- The HVAC schedule's entries up to this instant are applied or overridden.
  schedule_handled_until timestamptz not null,
  -- One controller per physical device.
  unique (vendor, external_id)
) with (fillfactor = 70);
create index on devices (customer_id);
create index on devices (link_id);
create index on devices (next_sync_at);

create table hvac_schedule_entries (
  device_id uuid not null references devices on delete cascade,
  weekday smallint not null check (weekday between 0 and 6),
  time text not null check (time ~ '^([01]\d|2[0-3]):[0-5]\d$'),
  mode text not null check (mode in ('off', 'heat', 'cool', 'fan', 'auto')),
  target_c numeric(3, 1) not null check (target_c between 10 and 30 and target_c % 0.5 = 0),
  primary key (device_id, weekday, time)
);

-- The columns are described in domain/src/devices/chargePlan.js.
create table charge_plans (
  device_id uuid primary key references devices on delete cascade,
  ready_by timestamptz not null,
  ready_time text not null,
  target_pct smallint not null check (target_pct between 50 and 100),
  is_immediate boolean not null,
  status text not null check (status in ('planned', 'charging', 'done', 'failed')),
  failure_reason text check (failure_reason in ('offline', 'unplugged', 'not_charging', 'too_slow')),
  slots jsonb not null,
  is_provisional boolean not null,
  has_enough_time boolean not null,
  needs_replan boolean not null,
  stalled_ms bigint not null,
  measured_power_kw double precision,
  measurement jsonb,
  session jsonb,
  -- The ready_by of the latest failure e-mail.
  notified_ready_by timestamptz,
  updated_at timestamptz not null,
  check ((status = 'failed') = (failure_reason is not null))
) with (fillfactor = 70);

create table charges (
  id uuid primary key default gen_random_uuid(),
  device_id uuid not null references devices on delete cascade,
  started_at timestamptz not null,
  ended_at timestamptz not null,
  start_pct smallint not null,
  end_pct smallint not null,
  energy_kwh numeric(9, 3) not null check (energy_kwh > 0),
  -- null if an hour had no price.
  cost_eur numeric(12, 2),
  saving_eur numeric(12, 2)
);
create index on charges (device_id, ended_at, id);
