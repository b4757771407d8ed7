-- Up Migration

-- Operator text in both languages: { "en": ..., "de": ... }.
create domain localized_text as jsonb check (value ?& array['en', 'de']);

create table referrals (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint not null generated always as identity,
  referrer_id uuid not null references customers,
  referred_customer_id uuid not null references customers,
  -- Keyed, and kept when the account is deleted, so that an address counts once.
  referred_email_hash bytea not null,
  contract_id uuid not null unique references contracts,
  status text not null default 'signed_up' check (status in ('signed_up', 'successful', 'cancelled')),
  reward text check (reward in ('invoice', 'store')),
  created_at timestamptz not null,
  -- The referred contract's consumption, measured once a day until it is final.
  energy_wh bigint not null default 0,
  next_measurement_on date,
  check (referrer_id <> referred_customer_id),
  check (reward is null or status = 'successful')
);
create unique index referrals_one_per_email on referrals (referred_email_hash)
  where status <> 'cancelled';
create unique index referrals_one_per_customer on referrals (referred_customer_id)
  where status <> 'cancelled';
create index on referrals (referrer_id, sequence_number);
create index on referrals (sequence_number) where status = 'signed_up';
create index on referrals (next_measurement_on);

create table vouchers (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customers,
  idempotency_key text,
  code text not null unique,
  amount_eur numeric(12, 2) not null check (amount_eur > 0),
  status text not null default 'open' check (status in ('open', 'redeemed', 'cancelled', 'expired')),
  created_at timestamptz not null,
  expires_at timestamptz not null,
  unique (customer_id, idempotency_key)
);
create index on vouchers (expires_at) where status = 'open';

create table wallet_entries (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customers,
  amount_eur numeric(12, 2) not null check (amount_eur <> 0),
  reason text not null check (
    reason in ('referral', 'voucher_issued', 'voucher_cancelled', 'voucher_expired', 'voucher_remainder')
  ),
  referral_id uuid unique references referrals,
  voucher_id uuid references vouchers,
  created_at timestamptz not null,
  -- Both are set by the trigger wallet_entries_balance.
  entry_number integer not null,
  balance_eur numeric(12, 2) not null constraint wallet_never_negative check (balance_eur >= 0),
  unique (customer_id, entry_number)
);
create unique index wallet_entries_one_debit_and_return on wallet_entries (voucher_id, sign(amount_eur));

create function set_wallet_balance() returns trigger language plpgsql as $$
declare
  previous wallet_entries;
begin
  perform from customers where id = new.customer_id for no key update;
  select * into previous from wallet_entries
    where customer_id = new.customer_id order by entry_number desc limit 1;
  new.entry_number := coalesce(previous.entry_number, 0) + 1;
  new.balance_eur := coalesce(previous.balance_eur, 0) + new.amount_eur;
  return new;
end
$$;

create trigger wallet_entries_balance
  before insert on wallet_entries for each row execute function set_wallet_balance();

create function refuse_wallet_change() returns trigger language plpgsql as $$
begin
  raise exception '% on wallet_entries is refused: the ledger is append-only', tg_op;
end
$$;

create trigger wallet_entries_append_only
  before delete or truncate or update on wallet_entries execute function refuse_wallet_change();

create table products (
  sku text primary key,
  sort_index integer not null,
  category text not null,
  name localized_text not null,
  summary localized_text not null,
  description localized_text not null,
  -- Separated by | or a line break.
  features localized_text not null,
  price_eur numeric(12, 2) not null check (price_eur > 0),
  delivery_day_count integer not null check (delivery_day_count > 0),
  artwork_hash text not null,
  artwork_type text not null,
  artwork bytea not null
);
create index on products (artwork_hash);

create table cart_items (
  customer_id uuid not null references customers,
  sku text not null references products on delete cascade,
  quantity integer not null check (quantity > 0),
  primary key (customer_id, sku)
);

create table store_orders (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint not null generated always as identity (start with 100001),
  number text not null unique generated always as ('SH-' || sequence_number::text) stored,
  customer_id uuid not null references customers,
  idempotency_key text,
  -- [{ sku, name, quantity, unitPriceEur, amountEur, deliveryDayCount }], as at the order.
  lines jsonb not null,
  -- { name, street, postcode, city }
  delivery_address jsonb not null,
  subtotal_eur numeric(12, 2) not null,
  voucher_id uuid unique references vouchers,
  -- The part of the voucher that the order used.
  voucher_eur numeric(12, 2) not null,
  total_eur numeric(12, 2) not null generated always as (subtotal_eur - voucher_eur) stored,
  -- Null if the voucher covered the order.
  invoice_id uuid unique references invoices,
  created_at timestamptz not null,
  unique (customer_id, idempotency_key),
  check (voucher_eur between 0 and subtotal_eur),
  check ((voucher_id is null) = (voucher_eur = 0))
);

-- In perks and solar_partners, id is the operator's identifier in the import file.
create table perks (
  id text primary key,
  sort_index integer not null,
  partner text not null,
  category text not null,
  title localized_text not null,
  description localized_text not null,
  code text not null,
  -- The last valid day.
  valid_until date not null
);

create table solar_partners (
  id text primary key,
  sort_index integer not null,
  name text not null,
  email text not null,
  -- Postcode prefixes. The empty one matches every postcode.
  regions text[] not null,
  description localized_text not null,
  -- A partner that leaves the catalogue keeps its row for its leads.
  is_listed boolean not null default true
);

create table solar_leads (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customers,
  partner_id text not null references solar_partners,
  phone_preferred boolean not null,
  phone text,
  -- Also the time of the customer's consent.
  created_at timestamptz not null,
  unique (customer_id, partner_id),
  check (phone_preferred = (phone is not null))
);
