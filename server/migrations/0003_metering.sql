-- Up Migration

create table hourly_prices (
  zone text not null default 'DE-LU' check (zone = 'DE-LU'),
  start timestamptz primary key,
  wholesale_eur_mwh numeric(8, 2) not null,
  co2g_per_kwh integer check (co2g_per_kwh >= 0)
);

-- One row per contract and Berlin day.
create table consumption_days (
  contract_id uuid not null references contracts,
  date date not null,
  -- 92, 96 or 100 quarter hours; a missing interval is null.
  values_wh integer[] not null,
  energy_wh bigint not null check (energy_wh >= 0),
  -- The delivered intervals.
  interval_count integer not null,
  -- In 0.000001 ct; null while a delivered interval has no price.
  cost_micro_ct bigint,
  -- The hourly prices behind cost_micro_ct, in 0.001 ct/kWh. A settled day
  -- keeps them when hourly_prices is corrected.
  prices_milli_ct integer[] not null default '{}',
  primary key (contract_id, date)
);
create index on consumption_days (date) where cost_micro_ct is null;

create table price_caps (
  id uuid primary key default gen_random_uuid(),
  contract_id uuid not null references contracts,
  price_cap_ct numeric(6, 3) not null,
  monthly_fee_eur numeric(6, 2) not null,
  starts_at timestamptz not null,
  ends_at timestamptz check (ends_at > starts_at),
  exclude using gist (contract_id with =, tstzrange(starts_at, ends_at) with &&)
);
create index on price_caps (contract_id, starts_at);

-- Unlogged, because each row is rewritten every ten seconds and never billed.
create unlogged table live_watts (
  customer_id uuid primary key references customers,
  measured_at timestamptz not null,
  -- Oldest first; the last value is the one of measured_at.
  recent_watts integer[] not null
) with (fillfactor = 40);
