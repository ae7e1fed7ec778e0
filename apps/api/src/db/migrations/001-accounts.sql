create table installation (
    only_row boolean primary key default true check (only_row),
    mode text not null,
    pepper_check text not null,
    trading_paused boolean not null default false
);

create table limits (
    tier integer primary key,
    per_tx_kobo bigint not null,
    daily_kobo bigint not null
);
insert into limits values (1, 20000000, 50000000), (2, 500000000, 1000000000);

create table users (
    id uuid primary key default gen_random_uuid(),
    full_name text not null,
    phone text unique,
    email text unique,
    username text not null unique,
    tier integer not null default 1 references limits,
    frozen boolean not null default false,
    password_hash text not null,
    password_reset_at timestamptz,
    pin_hash text,
    pin_failed_count integer not null default 0,
    pin_locked_until timestamptz,
    created_at timestamptz not null,
    check (phone is not null or email is not null)
);

-- One sign-in on one device.
create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    last_used_token text,
    expires_at timestamptz not null
);
create index on sessions (user_id);

create table refresh_tokens (
    hash text primary key,
    session_id uuid not null references sessions on delete cascade,
    parent_hash text,
    created_at timestamptz not null
);
create index on refresh_tokens (session_id);

create table one_time_codes (
    contact text not null,
    purpose text not null,
    hash text not null,
    wrong_tries integer not null,
    expires_at timestamptz not null,
    primary key (contact, purpose)
);

create table throttles (
    key text primary key,
    hits timestamptz[] not null,
    last_hit_at timestamptz not null
);

create table bank_accounts (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    bank_code text not null,
    bank_name text not null,
    account_number text not null,
    account_name text not null,
    created_at timestamptz not null,
    unique (user_id, bank_code, account_number)
);
