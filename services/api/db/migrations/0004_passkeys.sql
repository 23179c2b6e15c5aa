create table passkeys (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  credential_id text not null unique,
  public_key bytea not null,
  counter bigint not null,
  device_name text not null,
  created_at timestamptz not null,
  last_used_at timestamptz
);
create index on passkeys (user_id);

create table passkey_challenges (
  challenge text primary key,
  -- Who is making a passkey. Null for a sign-in.
  user_id uuid references users,
  expires_at timestamptz not null
);
