-- Rises with each message and reaction. It is taken under the hub's row lock, so changes commit in
-- its order, and a client that asks for all after a cursor misses none.
alter table hubs add cursor int not null default 0;

-- Made by the first message in a channel, or between two people.
create table threads (
  id int primary key generated always as identity,
  hub_id uuid not null references hubs on delete cascade,
  channel_id uuid unique references channels on delete cascade,
  -- Sorted.
  dm_peer_ids uuid[],
  unique (hub_id, dm_peer_ids),
  check ((channel_id is null) <> (dm_peer_ids is null))
);

create table messages (
  id uuid primary key default gen_random_uuid(),
  hub_id uuid not null,
  thread_id int not null references threads on delete cascade,
  -- The hub's cursor when it was stored, and when it last changed.
  seq int not null,
  revision int not null,
  sender_id uuid not null references users,
  client_id uuid not null,
  text text,
  image_key uuid references photos,
  mentions uuid[] not null,
  -- Made by the server's own tokenizer.
  tokens tsvector not null,
  sent_at timestamptz not null,
  unique (sender_id, client_id),
  unique (hub_id, seq),
  unique (hub_id, revision)
);
create index on messages (thread_id, seq) include (sender_id, sent_at);
create index on messages (thread_id, seq) include (sender_id, mentions) where mentions <> '{}';
create index on messages (image_key) where image_key is not null;
-- With a pending list, one send in some thousands would stall to merge it.
create index on messages using gin (tokens) with (fastupdate = off);

-- Messages go only with their channel or hub, and take their photos along.
create function erase_photos_of_gone_messages() returns trigger language plpgsql as $$
begin
  delete from photos where key in (select image_key from gone)
    and not exists (select from messages where image_key = key)
    and not exists (select from users where avatar_key = key);
  return null;
end $$;
create trigger erase_photos after delete on messages
  referencing old table as gone execute function erase_photos_of_gone_messages();

create table reactions (
  message_id uuid not null references messages on delete cascade,
  user_id uuid not null references users,
  emoji text not null,
  seq int not null,
  primary key (message_id, user_id, emoji)
);
create index on reactions (user_id);

create table read_marks (
  thread_id int not null references threads on delete cascade,
  user_id uuid not null references users,
  seq int not null,
  primary key (thread_id, user_id)
);
create index on read_marks (user_id);

-- Deleted accounts whose name or reactions may still be in the copies on a hub's devices.
create table deleted_authors (
  hub_id uuid not null references hubs on delete cascade,
  user_id uuid not null references users,
  primary key (hub_id, user_id)
);
create index on deleted_authors (user_id);
