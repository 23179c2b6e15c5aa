create table calls (
  id uuid primary key default gen_random_uuid(),
  hub_id uuid references hubs on delete set null,
  caller_id uuid not null references users,
  callee_id uuid not null references users,
  kind text not null check (kind in ('voice', 'video')),
  state text not null check (state in ('ringing', 'active', 'ended', 'missed', 'declined')),
  reason text,
  started_at timestamptz not null,
  answered_at timestamptz,
  ended_at timestamptz
);
create index on calls (hub_id);
create index on calls (caller_id, started_at);
create index on calls (callee_id, started_at);
create index live_calls on calls (started_at) where ended_at is null;

-- The two ends of a call that is ringing or active. The key keeps each user to one call, and a call
-- that loses an end, as on leaving the hub or signing out, is over.
create table call_lines (
  user_id uuid primary key,
  call_id uuid not null references calls on delete cascade,
  hub_id uuid not null,
  -- These three are null for a callee who has yet to answer.
  session_id uuid references sessions on delete cascade,
  -- Null also while the device is between sockets.
  connection_id uuid,
  -- When a server last vouched for that socket.
  seen_at timestamptz,
  foreign key (hub_id, user_id) references memberships on delete cascade
);
create index on call_lines (call_id);
create index on call_lines (session_id);
create index on call_lines (connection_id);
