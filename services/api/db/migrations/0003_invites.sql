create table invites (
  id uuid primary key default gen_random_uuid(),
  hub_id uuid not null references hubs on delete cascade,
  code text not null unique,
  -- The hub's version when it was made, which orders it against removals.
  hub_version int not null,
  expires_at timestamptz not null,
  lifetime_hours int not null,
  max_uses int,
  uses int not null default 0,
  revoked boolean not null default false
);
create index on invites (hub_id);

-- A removed member cannot come back with an invite made before the removal.
create table removals (
  hub_id uuid not null references hubs on delete cascade,
  user_id uuid not null references users,
  hub_version int not null,
  primary key (hub_id, user_id)
);
create index on removals (user_id);
