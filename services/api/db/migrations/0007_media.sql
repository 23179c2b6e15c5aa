create table photos (
  key uuid primary key default gen_random_uuid(),
  uploader_id uuid not null references users,
  width int not null,
  height int not null,
  full_jpeg bytea not null,
  thumbnail_jpeg bytea not null,
  created_at timestamptz not null
);
create index on photos (uploader_id, created_at);

-- A JPEG is compressed already.
alter table photos
  alter full_jpeg set storage external,
  alter thumbnail_jpeg set storage external;

alter table users
  alter avatar_key type uuid using avatar_key::uuid,
  add foreign key (avatar_key) references photos;
create index on users (avatar_key) where avatar_key is not null;
