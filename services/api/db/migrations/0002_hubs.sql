create table hubs (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  lat double precision,
  lon double precision,
  template_id text,
  -- Rises with each change to the hub or its roster.
  version int not null default 1,
  created_at timestamptz not null,
  check ((lat is null) = (lon is null))
);

create table memberships (
  hub_id uuid not null references hubs on delete cascade,
  user_id uuid not null references users,
  role text not null check (role in ('owner', 'admin', 'member')),
  joined_at timestamptz not null,
  last_seen_at timestamptz,
  primary key (hub_id, user_id)
);
create index on memberships (user_id);
create unique index one_owner_per_hub on memberships (hub_id) where role = 'owner';

create table channels (
  id uuid primary key default gen_random_uuid(),
  hub_id uuid not null references hubs on delete cascade,
  name text not null,
  colour text not null,
  -- Its number on the dial, from 1, with no gaps.
  position int not null,
  restricted boolean not null default false,
  unique (hub_id, position) deferrable
);

create table channel_access (
  channel_id uuid not null references channels on delete cascade,
  hub_id uuid not null,
  user_id uuid not null,
  primary key (channel_id, user_id),
  foreign key (hub_id, user_id) references memberships on delete cascade
);
create index on channel_access (hub_id, user_id);
