create table deposit_addresses (
    user_id uuid not null references users,
    network text not null,
    address text not null,
    -- The address as events are matched to it.
    match_key text not null,
    memo text,
    primary key (user_id, network),
    unique (match_key, network)
);

-- An open request past its due date reads as expired. Nothing has to run for that.
create table payment_requests (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    requester_id uuid not null references users,
    payer_user_id uuid references users,
    payer_label text not null,
    naira_kobo bigint not null check (naira_kobo > 0),
    received_kobo bigint not null default 0,
    description text not null,
    due_date date,
    status text not null default 'open' check (status in ('open', 'paid', 'declined', 'cancelled')),
    share_code text not null unique,
    paid_transaction_id uuid references transactions,
    created_at timestamptz not null
);
create index on payment_requests (requester_id, created_at, seq);
create index on payment_requests (payer_user_id, created_at, seq);

-- The owner is the user or one of their requests. Either way the user is credited.
create table virtual_accounts (
    owner_id uuid primary key,
    user_id uuid not null references users,
    account_number text not null unique,
    bank_name text not null
);

create table rails_events (
    digest text primary key,
    type text not null,
    body text not null,
    received_at timestamptz not null
);
