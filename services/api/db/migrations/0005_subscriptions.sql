create table subscriptions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  -- The store's lasting key for the purchase. Null for the operator's grant, and so is the receipt.
  provider_customer_id text unique,
  receipt text,
  status text not null check (status in ('trialing', 'active', 'past_due', 'canceled')),
  current_period_end timestamptz not null
);
create index on subscriptions (user_id);

-- When the members of a user's hubs must next be told to read the plan again.
create table plan_notices (
  user_id uuid primary key references users,
  due_at timestamptz
);
create index on plan_notices (due_at);
