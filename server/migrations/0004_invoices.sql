-- Up Migration

create table invoices (
  id uuid primary key default gen_random_uuid(),
  number text not null unique,
  customer_id uuid not null references customers,
  contract_id uuid not null references contracts,
  kind text not null check (kind in ('deposit', 'annual', 'final', 'store')),
  period_start date not null,
  -- The period's last day.
  period_end date not null,
  -- After credit; negative for a refund.
  total_eur numeric(12, 2) not null,
  credit_applied_eur numeric(12, 2) not null default 0,
  status text not null check (status in ('open', 'paid', 'overdue')),
  issued_on date not null,
  due_on date not null
);
