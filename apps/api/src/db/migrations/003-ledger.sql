create table transactions (
    id uuid primary key,
    seq bigint generated always as identity,
    user_id uuid not null references users,
    type text not null,
    direction text not null check (direction in ('in', 'out')),
    status text not null check (status in ('pending', 'completed', 'failed', 'reversed')),
    asset_code text,
    crypto_amount numeric(36, 18),
    naira_kobo bigint not null,
    fee_kobo bigint not null,
    counterparty text,
    reference text collate "C" not null unique,
    quote_id uuid,
    idempotency_key text collate "C",
    -- A digest of the request that used the key.
    fingerprint text,
    -- What can happen only once: a chain output, a bank credit, the payment of a request.
    source_key text collate "C",
    bank_code text collate "C",
    session_id text collate "C",
    failure_reason text,
    details jsonb not null,
    timeline jsonb not null,
    sent_at timestamptz,
    created_at timestamptz not null,
    updated_at timestamptz not null
);
create unique index on transactions (quote_id) where quote_id is not null;
create unique index on transactions (user_id, idempotency_key) where idempotency_key is not null;
create unique index on transactions (source_key) where source_key is not null;
create index on transactions (user_id, created_at, seq);
create index on transactions (user_id, type, created_at, seq);
create index on transactions (user_id, status, created_at, seq) where status <> 'completed';
create index on transactions (bank_code, created_at) where bank_code is not null;
create index on transactions (session_id) where session_id is not null;

-- Naira is counted in kobo. The key lets each step of a transaction, its reversal included, be
-- posted only once.
create table ledger_entries (
    transaction_id uuid not null references transactions,
    step text collate "C" not null,
    account text collate "C" not null,
    currency text collate "C" not null,
    user_id uuid,
    amount numeric(36, 18) not null,
    created_at timestamptz not null,
    primary key (transaction_id, step, account, currency),
    check ((account = 'user') = (user_id is not null) and (currency <> 'NGN' or amount = trunc(amount)))
);

create function refuse_change() returns trigger language plpgsql as $$
begin
    raise exception '% is append-only', tg_table_name;
end $$;

create trigger append_only before update or delete or truncate on ledger_entries
    for each statement execute function refuse_change();

-- Only users have a balance row. A house account is the sum of its entries.
create table balances (
    user_id uuid not null references users,
    currency text collate "C" not null,
    amount numeric(36, 18) not null check (amount >= 0),
    primary key (user_id, currency)
) with (fillfactor = 80);

-- The one way to change a balance: posts one balanced step of one transaction.
create function ledger_post(posting jsonb, at timestamptz) returns void language plpgsql as $$
declare
    line record;
begin
    for line in
        with posted as (
            insert into ledger_entries
            select (posting->>'transactionId')::uuid, posting->>'step', account, currency, "userId", amount, at
            from jsonb_to_recordset(posting->'entries')
                as entry (account text, currency text, "userId" uuid, amount numeric)
            returning user_id, currency, amount
        )
        select *, sum(amount) over (partition by currency) as total from posted
    loop
        if line.total <> 0 then
            raise exception 'the % entries do not sum to zero', line.currency;
        end if;
        continue when line.user_id is null;
        update balances set amount = amount + line.amount
        where user_id = line.user_id and currency = line.currency;
        if not found then
            insert into balances values (line.user_id, line.currency, line.amount);
        end if;
    end loop;
end $$;

-- The job that finishes a payout, transfer or bill. It is made in the same commit as the debit.
create table settlements (
    transaction_id uuid primary key references transactions,
    next_check_at timestamptz not null,
    first_check_at timestamptz,
    leased_until timestamptz,
    checks integer not null default 0,
    -- Renewed by each claim and each prompt, so that a slow check cannot undo a newer one.
    turn bigint generated always as identity
) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 1000);
create index on settlements (next_check_at);
