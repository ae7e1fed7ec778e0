-- Agents of the first release could already unfreeze and set tiers, which is now a senior's rank.
alter table agents
    add column role text not null default 'senior' check (role in ('agent', 'senior', 'manager')),
    add column authenticator_seed uuid not null default gen_random_uuid(),
    -- The time step of the last code that was used. Null until an authenticator is enrolled.
    add column authenticator_step bigint;
alter table agents alter column role set default 'agent';
alter table agent_sessions add column gave_code boolean not null default false;

alter table tickets add column waiting_since timestamptz;
update tickets set waiting_since = coalesce((
    select min(created_at) from ticket_messages where ticket_id = tickets.id and seq > (
        select coalesce(max(seq), 0) from ticket_messages where ticket_id = tickets.id and sender = 'agent')
), updated_at) where status = 'open';
create index on tickets (waiting_since) where status = 'open';

alter table attention_items add column facts jsonb;
alter table set_asides add column settled_at timestamptz, add column credited_user_id uuid references users;
create index on set_asides (created_at) where in_suspense;

create function name_words(name text) returns text[] language sql immutable
return array_remove(regexp_split_to_array(searchable(name), '[\s,.-]+'), '');

create index on users using gin (name_words(full_name));
create index on bank_accounts (account_number);
create index on transactions ((details#>>'{bank,accountNumber}')) where kind = 'transfer_bank';

create table limit_requests (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    user_id uuid not null references users,
    legal_name text not null,
    jpeg bytea not null,
    status text not null default 'waiting' check (status in ('waiting', 'approved', 'declined')),
    reason text,
    created_at timestamptz not null
);
create index on limit_requests (user_id, seq);
create unique index on limit_requests (user_id) where status = 'waiting';

create table adjustments (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    -- The idempotency key of its proposal.
    key text not null unique,
    kind text not null,
    -- What it settles: a reference, or the key of a set-aside.
    matter text,
    input jsonb not null,
    summary text not null,
    reason text not null,
    user_id uuid references users,
    status text not null default 'waiting' check (status in ('waiting', 'approved', 'declined')),
    proposed_by text not null,
    decided_by text,
    created_at timestamptz not null
);
create unique index on adjustments (matter, kind) where status <> 'declined';

-- What is wrong now. A row stays for as long as some process keeps seeing it.
create table troubles (
    kind text primary key,
    summary text not null,
    since timestamptz not null,
    seen_at timestamptz not null
);

create table unsent_alerts (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    contact text not null,
    title text not null,
    body text not null,
    next_try_at timestamptz not null,
    created_at timestamptz not null
);

create table upkeep (
    only_row boolean primary key default true check (only_row),
    worker_seen_at timestamptz,
    books_due_at timestamptz not null default 'epoch',
    books_checked_at timestamptz,
    books_since timestamptz,
    difference_count integer not null default 0,
    differences text[] not null default '{}'
);
insert into upkeep default values;

create table crashes (
    id text primary key,
    name text not null,
    stack text not null,
    platform text not null,
    version text not null,
    count integer not null default 1,
    last_at timestamptz not null
);

-- Running totals, so that Finance reads no whole table. Each statement adds rows and changes none,
-- so no payment waits on another. A worker then folds the rows together.
create table ledger_totals (
    account text collate "C" not null,
    currency text collate "C" not null,
    amount numeric not null
) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 10000);

create function add_ledger_totals() returns trigger language plpgsql as $$
begin
    insert into ledger_totals select account, currency, sum(amount) from added group by 1, 2;
    return null;
end $$;

create trigger totals after insert on ledger_entries
    referencing new table as added for each statement execute function add_ledger_totals();
insert into ledger_totals select account, currency, sum(amount) from ledger_entries group by 1, 2;

-- Users' payments that have ended, by the Lagos day on which they were made.
create table payment_totals (
    day date not null,
    type text not null,
    bank_code text,
    status text not null,
    count bigint not null,
    naira_kobo bigint not null,
    fee_kobo bigint not null,
    seconds numeric not null
) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 10000);

create function share_of_totals(t transactions, sign integer) returns setof payment_totals
language sql stable as $$
    select ((t.created_at + interval '1 hour') at time zone 'UTC')::date, t.type, t.bank_code collate "default",
        t.status, sign::bigint, sign * t.naira_kobo, sign * t.fee_kobo,
        sign * coalesce(extract(epoch from (t.timeline->1->>'at')::timestamptz - t.created_at), 0)
    where t.kind is not null and t.status <> 'pending'
$$;

-- Its argument is 1 for rows as they now are, and -1 for rows as they were.
create function add_payment_totals() returns trigger language plpgsql as $$
begin
    insert into payment_totals
    select share.day, share.type, share.bank_code, share.status,
        sum(share.count), sum(share.naira_kobo), sum(share.fee_kobo), sum(share.seconds)
    from changed, share_of_totals(changed, tg_argv[0]::integer) share group by 1, 2, 3, 4;
    return null;
end $$;

create trigger totals_of_added after insert on transactions
    referencing new table as changed for each statement execute function add_payment_totals(1);
create trigger totals_of_new after update on transactions
    referencing new table as changed for each statement execute function add_payment_totals(1);
create trigger totals_of_old after update on transactions
    referencing old table as changed for each statement execute function add_payment_totals('-1');

insert into payment_totals
select share.day, share.type, share.bank_code, share.status,
    sum(share.count), sum(share.naira_kobo), sum(share.fee_kobo), sum(share.seconds)
from transactions, share_of_totals(transactions, 1) share group by 1, 2, 3, 4;
