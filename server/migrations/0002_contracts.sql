-- Up Migration

create extension if not exists btree_gist;

-- The empty postcode_prefix matches every postcode.
create table tariffs (
  postcode_prefix text not null check (postcode_prefix ~ '^\d{0,5}$'),
  valid_from date not null,
  work_price_ct numeric(6, 3) not null check (work_price_ct > 0),
  base_fee_eur numeric(6, 2) not null check (base_fee_eur >= 0),
  dynamic_component_ct numeric(6, 3) not null,
  expected_dynamic_price_ct numeric(6, 3) not null,
  primary key (postcode_prefix, valid_from)
);

create table price_cap_offers (
  price_cap_ct numeric(6, 3) primary key check (price_cap_ct > 0),
  monthly_fee_eur numeric(6, 2) not null check (monthly_fee_eur >= 0)
);

create table contracts (
  id uuid primary key default gen_random_uuid(),
  contract_number bigint not null unique generated always as identity (start with 10000001),
  customer_id uuid not null references customers,
  idempotency_key text,
  street text not null,
  postcode text not null,
  city text not null,
  address text not null generated always as (street || ', ' || postcode || ' ' || city) stored,
  -- The supply point's ID (Marktlokation), from the grid operator's confirmation.
  market_location_id text check (market_location_id ~ '^\d{11}$'),
  meter_number text not null,
  meter_type text not null check (meter_type in ('standard', 'smart')),
  tariff text not null check (tariff in ('fixed', 'dynamic')),
  yearly_kwh numeric(9, 3) not null,
  work_price_ct numeric(6, 3) not null,
  base_fee_eur numeric(6, 2) not null,
  dynamic_component_ct numeric(6, 3),
  previous_supplier text not null,
  status text not null check (status in ('pending_switch', 'active', 'cancelled', 'ended')),
  start_date date not null,
  -- The last supplied day. It is before start_date if supply never began.
  end_date date,
  created_at timestamptz not null,
  confirmed_at timestamptz,
  -- When and why end_date was set.
  terminated_at timestamptz,
  termination_reason text check (termination_reason in ('cancellation', 'withdrawal', 'rejection')),
  -- The operator's explanation of a rejection, for the customer.
  rejection_note text,
  -- The date of the next opening or closing reading to request by e-mail.
  reading_request_date date,
  -- The latest settlement: the exclusive end of its period, when it was issued,
  -- and the cumulative register value that it billed up to.
  settled_until date,
  settled_at timestamptz,
  settled_register_wh bigint,
  -- The 1st of the latest month whose deposit has been invoiced.
  last_debit_date date,
  unique (customer_id, idempotency_key),
  check (tariff = 'fixed' or (meter_type = 'smart' and dynamic_component_ct is not null)),
  check ((end_date is null) = (status in ('pending_switch', 'active')))
);
create unique index contracts_one_running_per_customer on contracts (customer_id)
  where status <> 'ended';
create index on contracts (start_date) where status = 'pending_switch';
create index on contracts (end_date) where status = 'cancelled';
create index on contracts (reading_request_date);

-- Where the notice to a previous supplier goes. name_key is the normalized name.
create table other_suppliers (
  name_key text primary key,
  name text not null,
  email text not null
);

-- Which confirmed contract receives a meter's data on which days.
create table meter_assignments (
  contract_id uuid not null references contracts,
  meter_number text not null,
  period daterange not null,
  constraint meter_assignments_no_overlap exclude using gist (meter_number with =, period with &&)
);
create index on meter_assignments (contract_id);
create index on meter_assignments (meter_number);

create table deposits (
  contract_id uuid not null references contracts,
  effective_from date not null,
  amount_eur numeric(12, 2) not null check (amount_eur >= 0),
  recommended_eur numeric(12, 2) not null,
  primary key (contract_id, effective_from)
);

create table meter_readings (
  id uuid primary key default gen_random_uuid(),
  contract_id uuid not null references contracts,
  idempotency_key text,
  -- 0 for the contract's first meter, and one more after each exchange.
  meter_index integer not null default 0,
  read_at date not null,
  value_kwh numeric(11, 3) not null check (value_kwh >= 0),
  origin text not null check (origin in ('customer', 'operator', 'meter_exchange', 'smart_meter')),
  source text not null generated always as (
    case origin when 'smart_meter' then 'smart' else 'manual' end
  ) stored,
  photo_id uuid references photos on delete set null,
  created_at timestamptz not null,
  -- A replaced or deleted reading keeps its row, so that a repeated request
  -- with its idempotency_key does not bring it back.
  removed_at timestamptz,
  unique (contract_id, idempotency_key)
);
create unique index meter_readings_one_per_date on meter_readings (contract_id, read_at, meter_index)
  include (value_kwh) where removed_at is null;
create index on meter_readings (photo_id) where photo_id is not null;

-- A row for each customer who has turned the monthly reading reminder on.
create table reading_reminders (
  customer_id uuid primary key references customers,
  due_on date not null
);
create index on reading_reminders (due_on);
