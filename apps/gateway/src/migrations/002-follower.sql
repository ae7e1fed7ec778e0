-- The last block read of each chain. Its row is locked by whatever changes that chain's deposits.
create table cursors (
    network text primary key,
    height bigint not null,
    hash text not null,
    -- The highest head that a re-org has shown. Nothing is dropped until the cursor reaches it.
    branch_height bigint not null default 0
);

-- Hashes of the chain under the cursor: all the recent ones, and a few older.
create table blocks (
    network text not null references cursors,
    height bigint not null,
    hash text not null,
    primary key (network, height)
);

create table untraced_blocks (
    network text not null references cursors,
    height bigint not null,
    primary key (network, height)
);

create table deposits (
    id bigint generated always as identity primary key,
    network text not null references cursors,
    txid text not null,
    index bigint not null,
    address text not null,
    asset_code text not null,
    amount text not null,
    contract text,
    maturity integer not null,
    -- Only a trace of its block shows it.
    traced boolean not null,
    -- An orphaned deposit has lost its block, and the new branch may yet hold it.
    state text not null check (state in ('mempool', 'mined', 'orphaned', 'dropped')),
    -- Its block's height or, once orphaned, the lowest at which it could be mined again.
    height bigint,
    block_hash text,
    -- The cursor's height at which its next event is due.
    report_height bigint,
    reported_at timestamptz,
    unique (network, txid, index)
);

create index on deposits (network, height);
create index on deposits (network, report_height) where report_height is not null;
create index on deposits (network) where state in ('mempool', 'orphaned');
create index on deposits (block_hash) where state <> 'mined';
create index on deposits (reported_at);

create table outbox (
    place bigint generated always as identity primary key,
    id uuid not null unique default gen_random_uuid(),
    deposit_id bigint not null references deposits,
    data jsonb not null
);

create index on outbox (deposit_id);
