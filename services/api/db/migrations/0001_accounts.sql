create table users (
  id uuid primary key default gen_random_uuid(),
  -- Null for a shared device, and once the account is deleted.
  email text unique,
  display_name text not null,
  avatar_key text,
  shared boolean not null default false,
  -- Set by hand, to have calls declined.
  busy boolean not null default false,
  -- Set once, when the user's one trial starts.
  trial_ends_at timestamptz,
  -- The latest end among the user's subscriptions and operator grants.
  pro_until timestamptz,
  created_at timestamptz not null,
  deleted_at timestamptz
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash bytea not null unique,
  device_name text not null,
  created_at timestamptz not null
);
create index on sessions (user_id);

create table sign_in_codes (
  email text primary key,
  code_hash bytea not null,
  guesses int not null default 0,
  expires_at timestamptz not null
);

-- Counters behind the limits on guessing and resending. Keys are hashed.
create table attempts (
  key bytea primary key,
  count int not null,
  resets_at timestamptz not null
);

-- Writes already carried out, so that one sent again changes nothing.
create table applied_writes (
  user_id uuid not null references users,
  client_id uuid not null,
  action text not null,
  result jsonb,
  applied_at timestamptz not null,
  primary key (user_id, client_id, action)
);
