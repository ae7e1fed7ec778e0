create table agents (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    name text not null,
    password_hash text not null
);

create table agent_sessions (
    token_hash text primary key,
    agent_id uuid not null references agents on delete cascade,
    csrf_token text not null,
    expires_at timestamptz not null
);

create table audit_log (
    seq bigint generated always as identity primary key,
    actor text not null,
    action text not null,
    user_id uuid references users,
    detail text,
    created_at timestamptz not null
);
create index on audit_log (user_id, seq);
create trigger append_only before update or delete or truncate on audit_log
    for each statement execute function refuse_change();

create table attention_items (
    id uuid primary key default gen_random_uuid(),
    key text not null unique,
    kind text not null,
    summary text not null,
    user_id uuid references users,
    transaction_id uuid references transactions,
    created_at timestamptz not null,
    handled_at timestamptz
);
create index on attention_items (created_at) where handled_at is null;

create table tickets (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    user_id uuid not null references users,
    subject text not null,
    transaction_ref text,
    status text not null check (status in ('open', 'answered', 'closed')),
    created_at timestamptz not null,
    updated_at timestamptz not null
);
create index on tickets (user_id, created_at, seq);
create index on tickets (status, updated_at);

create table images (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    jpeg bytea not null
);

create table ticket_messages (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    ticket_id uuid not null references tickets,
    sender text not null check (sender in ('user', 'agent')),
    text text not null,
    image_id uuid references images,
    created_at timestamptz not null
);
create index on ticket_messages (ticket_id, seq);

create table notifications (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    user_id uuid not null references users,
    title text not null,
    body text not null,
    transaction_id uuid,
    request_id uuid,
    ticket_id uuid,
    read boolean not null default false,
    created_at timestamptz not null
);
create index on notifications (user_id, created_at, seq);
create index on notifications (user_id) where not read;
