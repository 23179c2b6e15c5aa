-- Each user's sessions are numbered from 1, so that a roster can tell which have ended by listing
-- the few that have not.
alter table users add sessions_begun int not null default 0;
alter table sessions add number int;

update sessions set number = counted.number
from (
  select id, row_number() over (partition by user_id order by created_at, id) as number from sessions
) counted
where counted.id = sessions.id;
update users set sessions_begun = (select count(*) from sessions where user_id = users.id);
alter table sessions alter number set not null;

-- The user's row lock makes their sessions commit in the order of their numbers.
create function number_new_session() returns trigger language plpgsql as $$
begin
  update users set sessions_begun = sessions_begun + 1 where id = new.user_id
    returning sessions_begun into new.number;
  return new;
end $$;
create trigger number_session before insert on sessions
  for each row execute function number_new_session();
