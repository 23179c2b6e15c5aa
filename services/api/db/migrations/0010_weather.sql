create type severity as enum ('Unknown', 'Minor', 'Moderate', 'Severe', 'Extreme');

-- One for each hub that has a location.
create table weather_sites (
  hub_id uuid primary key references hubs on delete cascade,
  -- "lat,lon", as the weather service is asked.
  point text not null,
  due_at timestamptz not null default '-infinity',
  -- The poll that is under way. Only its answer is taken.
  poll_id uuid,
  failures int not null default 0,
  checked_at timestamptz,
  stale_since timestamptz,
  covered boolean not null default true
);
create index on weather_sites (due_at);
create index on weather_sites (point);

-- One weather event at one hub, through all of its updates.
create table alerts (
  id uuid primary key,
  hub_id uuid not null references weather_sites on delete cascade,
  vtec text,
  message_ids text[] not null,
  replaced_ids text[] not null,
  -- Good answers in a row that did not mention it.
  misses int not null,
  live boolean not null,
  severity severity not null,
  ends_at timestamptz not null,
  bulletin json not null
);
create index on alerts (hub_id);

create table alert_acks (
  alert_id uuid not null references alerts on delete cascade,
  hub_id uuid not null,
  user_id uuid not null,
  -- The worst that this member has acknowledged.
  severity severity not null,
  acked_at timestamptz not null,
  primary key (alert_id, user_id),
  foreign key (hub_id, user_id) references memberships on delete cascade
);
create index on alert_acks (hub_id, user_id);
