create table installation (
    only_row boolean primary key default true check (only_row),
    mode text not null
);

-- One row for each account key. The key itself stays in the config file.
create table accounts (
    id integer primary key generated always as identity,
    fingerprint text not null unique,
    path text not null
);

create table networks (
    name text primary key,
    account_id integer not null references accounts,
    added_at timestamptz not null
);

-- An account's rows run from index 0 with no gap. A skipped index has no owner. Each row has both
-- hashes that chains know a key by, so it is watched on any network that comes to share its account.
create table addresses (
    account_id integer not null references accounts,
    index integer not null,
    owner_id text,
    public_key bytea not null,
    hash160 bytea not null,
    keccak bytea not null,
    primary key (account_id, index),
    unique (account_id, owner_id)
);

create unique index on addresses (hash160);
create unique index on addresses (keccak);
