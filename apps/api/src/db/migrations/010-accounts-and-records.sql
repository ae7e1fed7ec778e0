alter table users
    -- Counts the changes that a user's app should show, and that make no notification.
    add column quiet_changes integer not null default 0,
    add column closed_at timestamptz,
    add column closed_contact text,
    -- What an earlier account of the same contact used on the Lagos day from `inherited_day`.
    add column inherited_day timestamptz,
    add column inherited_kobo bigint not null default 0,
    add column inherited_bills_kobo bigint not null default 0,
    drop constraint users_check,
    add check (coalesce(phone, email, closed_contact) is not null);
create index on users (closed_contact, closed_at) where closed_contact is not null;

alter table sessions add column device_name text, add column created_at timestamptz;

-- Why a sign-in was ended from elsewhere, for the device that next shows its token.
create table ended_sign_ins (
    token_hash text primary key,
    reason text not null,
    ended_at timestamptz not null
);

-- The keys of what is made once but moves no money.
create table idempotency_keys (
    user_id uuid not null references users,
    key text collate "C" not null,
    fingerprint text not null,
    record_id uuid not null,
    created_at timestamptz not null,
    primary key (user_id, key)
);

alter table payment_requests
    add column usd_cents bigint check (usd_cents > 0),
    add column received_usd numeric not null default 0;

-- The owner is the user or one of their requests. Either way the user is credited.
alter table deposit_addresses add column owner_id uuid;
update deposit_addresses set owner_id = user_id;
alter table deposit_addresses drop constraint deposit_addresses_pkey, add primary key (owner_id, network);

-- Text as a search matches it: in lower case, without accents, hooks or apostrophes.
create function searchable(words text) returns text language sql immutable
return lower(translate(
    regexp_replace(normalize(words, nfkd), '[\u0300-\u036f]', '', 'g'), 'ƁɓƊɗƘƙƳƴ''’', 'bbddkkyy'));

alter table transactions add column search_text text generated always as (searchable(
    reference || ' ' || coalesce(counterparty, '') || ' ' || coalesce(asset_code, '')
    || ' ' || coalesce(details->>'note', '')
    || ' ' || coalesce(details#>>'{bank,accountNumber}', details#>>'{bill,customerName}', ''))) stored;

-- A username can change hands, so a transfer's other side is found by its twin row.
update transactions sent set details = details || jsonb_build_object('otherUserId', twin.user_id)
from (
    select paid.id, min(received.user_id::text) as user_id
    from transactions paid join transactions received using (type, created_at, naira_kobo)
    where type in ('transfer_user', 'request_payment') and paid.direction = 'out'
        and received.direction = 'in' and received.source_key is null
    group by paid.id having count(*) = 1
) twin
where sent.id = twin.id;

create index on transactions (user_id, kind, created_at)
    where kind in ('transfer_user', 'request_payment', 'transfer_bank', 'bill');
create index on transactions (user_id, (details->>'otherUserId'))
    where kind in ('transfer_user', 'request_payment');
create index on transactions ((details->>'requestId')) where type = 'deposit_crypto';
create index on notifications (user_id, seq);
create index on payment_requests (payer_user_id) where status = 'open';
