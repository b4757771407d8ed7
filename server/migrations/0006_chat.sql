-- Up Migration

create extension if not exists pg_trgm;

-- One row per customer who has written.
create table conversations (
  customer_id uuid primary key references customers,
  last_message_id bigint not null,
  first_unanswered_message_id bigint,
  waiting_since timestamptz,
  -- The console's order: the longest wait first, then the latest answered ones.
  is_answered boolean not null generated always as (first_unanswered_message_id is null) stored,
  sort_key bigint not null generated always as (
    coalesce(first_unanswered_message_id, -last_message_id)
  ) stored,
  -- Rises with each change, so that a client can tell the newer of two copies.
  revision integer not null default 1,
  unread_email_due_at timestamptz,
  check ((first_unanswered_message_id is null) = (waiting_since is null))
);
create index on conversations (is_answered, sort_key);
create index on conversations (unread_email_due_at) where unread_email_due_at is not null;

create table chat_messages (
  -- Assigned under the customer's lock, so one customer's ids commit in ascending order.
  id bigint not null generated always as identity,
  customer_id uuid not null references customers,
  agent_id uuid references agents,
  sender text not null check (sender in ('customer', 'agent')),
  idempotency_key text,
  body text not null check (length(body) <= 4000),
  search_words tsvector not null generated always as (
    strip(to_tsvector('simple', normalize_search_text(body)))
  ) stored,
  photo_id uuid references photos,
  sent_at timestamptz not null,
  -- Whether the other side was sent the message, by socket or HTTP.
  is_delivered boolean not null default false,
  read_at timestamptz,
  primary key (customer_id, id),
  unique (customer_id, sender, idempotency_key),
  check ((sender = 'agent') = (agent_id is not null)),
  check (body <> '' or photo_id is not null),
  check (is_delivered or read_at is null)
);
create index on chat_messages (customer_id, sender) where read_at is null;
create index on chat_messages (photo_id) where photo_id is not null;

-- With fastupdate each search would also scan a list of pending entries.
create index on customers using gin (search_text gin_trgm_ops) with (fastupdate = off);
create index on chat_messages using gin (search_words) with (fastupdate = off);
create index on contracts (meter_number);
