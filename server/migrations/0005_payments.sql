-- Up Migration

-- A replaced method keeps its row for the payments that used it. The type
-- 'transfer' is an account that only receives a refund, so it has no mandate.
create table payment_methods (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customers,
  type text not null check (type in ('sepa', 'card', 'transfer')),
  last4 text not null check (length(last4) = 4),
  is_default boolean not null,
  account_holder text,
  encrypted_iban text,
  mandate_reference text unique,
  mandate_signed_on date,
  encrypted_card_token text,
  created_at timestamptz not null,
  check ((type = 'card') = (account_holder is null or encrypted_iban is null)),
  check ((type = 'sepa') = (mandate_reference is not null and mandate_signed_on is not null)),
  check (not (type = 'transfer' and is_default))
);
create index on payment_methods (customer_id);
create unique index payment_methods_one_default on payment_methods (customer_id) where is_default;

-- One file for the bank. The id of a debit batch is its MsgId and PmtInfId.
create table payment_batches (
  id text primary key,
  kind text not null check (kind in ('debit', 'refund')),
  payment_count integer not null check (payment_count > 0),
  total_eur numeric(14, 2) not null check (total_eur > 0),
  execution_date date not null,
  created_at timestamptz not null,
  -- Null after a crash between the commit and the file reaching its path.
  written_at timestamptz,
  is_on_statement boolean not null default false,
  -- What the bank booked for the batch without listing its payments.
  booked_eur numeric(14, 2)
);

create table payments (
  -- For a card, this is also the idempotency key of the charge.
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint not null generated always as identity,
  end_to_end_id text not null unique generated always as (upper(replace(id::text, '-', ''))) stored,
  customer_id uuid not null references customers,
  invoice_id uuid not null references invoices,
  -- Null for a refund that waits for an IBAN, and for a transfer that the operator recorded.
  payment_method_id uuid references payment_methods,
  method text not null check (method in ('sepa', 'card', 'transfer')),
  -- Negative for a refund.
  amount_eur numeric(12, 2) not null check (amount_eur <> 0),
  date date not null,
  status text not null check (status in ('pending', 'succeeded', 'failed')),
  -- An ISO 20022 return reason, or a value of FAILURE_CODE.
  failure_code text,
  batch_id text references payment_batches,
  charge_id text,
  check ((status = 'failed') = (failure_code is not null)),
  check (method = 'transfer' or (amount_eur > 0 and payment_method_id is not null))
);
create unique index payments_one_active_per_invoice on payments (invoice_id)
  where status <> 'failed';
create index on payments (customer_id);
create index on payments (batch_id) where batch_id is not null;
create index payments_pending on payments (method) where status = 'pending';

create index invoices_unpaid on invoices (status, due_on) where status <> 'paid';
