-- Up Migration

create table payment_methods (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customers,
  type text not null check (type in ('sepa', 'card')),
  last4 text not null,
  is_default boolean not null,
  account_holder text,
  encrypted_iban text,
  mandate_reference text unique,
  mandate_signed_on date,
  card_token text,
  created_at timestamptz not null
);
create index on payment_methods (customer_id);
create unique index payment_methods_one_default on payment_methods (customer_id) where is_default;
