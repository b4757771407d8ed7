-- Up Migration

-- Unlike a sequence, this counter rolls back with its transaction, so invoice
-- numbers have no gaps. Its row stays locked until that transaction ends.
create table invoice_counter (last_number bigint not null);
insert into invoice_counter values (0);

create function take_invoice_number() returns bigint language sql as $$
  update invoice_counter set last_number = last_number + 1 returning last_number
$$;

create table invoices (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint not null default take_invoice_number(),
  number text not null unique generated always as (
    'RE-' || lpad(sequence_number::text, 9, '0')
  ) stored,
  customer_id uuid not null references customers,
  contract_id uuid not null references contracts,
  kind text not null check (kind in ('deposit', 'annual', 'final', 'store', 'credit_note')),
  period_start date not null,
  -- The period's last day.
  period_end date not null,
  -- After credit; negative for a refund.
  total_eur numeric(12, 2) not null,
  credit_applied_eur numeric(12, 2) not null default 0 check (credit_applied_eur >= 0),
  status text not null check (status in ('open', 'paid', 'overdue')),
  issued_on date not null,
  due_on date not null,
  -- The lines, and the customer's data as at issue: see InvoiceContent.
  content jsonb not null,
  check (period_end >= period_start)
);
create index on invoices (customer_id, sequence_number);
create unique index invoices_one_deposit_per_month on invoices (contract_id, period_start)
  where kind = 'deposit';
create unique index invoices_one_settlement_per_period on invoices (contract_id, period_start)
  where kind in ('annual', 'final');

create table invoice_pdfs (
  invoice_id uuid primary key references invoices,
  pdf bytea not null
);
alter table invoice_pdfs alter column pdf set storage external;

create function refuse_invoice_change() returns trigger language plpgsql as $$
begin
  raise exception '% on % is refused: issued invoices are immutable', tg_op, tg_table_name;
end
$$;

-- Every column but status.
create trigger invoices_immutable
  before delete or truncate or update of
    id, sequence_number, customer_id, contract_id, kind, period_start, period_end,
    total_eur, credit_applied_eur, issued_on, due_on, content
  on invoices execute function refuse_invoice_change();

create trigger invoice_pdfs_immutable
  before delete or truncate or update
  on invoice_pdfs execute function refuse_invoice_change();

create table invoice_credits (
  id bigint primary key generated always as identity,
  customer_id uuid not null references customers,
  amount_eur numeric(12, 2) not null check (amount_eur > 0),
  -- The part that no invoice has used yet.
  remaining_eur numeric(12, 2) not null,
  reason text not null,
  created_at timestamptz not null,
  check (remaining_eur between 0 and amount_eur)
);
create index on invoice_credits (customer_id);

-- Why the latest attempt to settle a contract's finished period issued nothing.
create table postponed_settlements (
  contract_id uuid primary key references contracts,
  -- The exclusive end of the period.
  closing_date date not null,
  cause text not null check (
    cause in ('awaiting_meter_data', 'opening_reading_missing', 'price_missing', 'rates_missing')
  ),
  -- The day that lacks data, or the day on which the wait ends.
  cause_date date not null
);
