-- The chart: each asset's first reading in each quarter of an hour, which `slot` numbers.
create table price_points (
    asset_code text not null,
    slot bigint not null,
    at timestamptz not null,
    price_usd numeric not null check (price_usd > 0),
    primary key (asset_code, slot)
);

-- Naira per dollar. Nothing is priced from `last_from_feed`: it is what a first override is
-- measured against, also by a command that runs in another process.
create table dollar_rate (
    only_row boolean primary key default true check (only_row),
    last_from_feed numeric check (last_from_feed > 0),
    override numeric check (override > 0),
    lapses_at timestamptz,
    check ((override is null) = (lapses_at is null))
);
insert into dollar_rate default values;
