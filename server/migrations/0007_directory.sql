-- The rules of the directory. They are held here so that forms, imports and concurrent requests all meet them.
-- No role may delete a record, or change an id or a unit's kind, so each rule is checked only on the side that refers.

-- The server shows the message beside the named import column, on the row that has this key.
create function break_rule(message text, import_column text, key text) returns void language plpgsql as $$
begin
  raise exception using errcode = 'TT001', message = message, column = import_column, detail = key;
end $$;

create function check_unit_parents() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform case n.kind
    when 'school' then break_rule('A school must belong to a block.', 'block_code', n.code)
    when 'block_depot' then break_rule('A block can only be supplied by a warehouse.', 'warehouse_code', n.code)
    else break_rule('A warehouse belongs to no other unit.', 'code', n.code) end
  from new_rows n
  where n.parent_id is not null and (n.kind, (select kind from units where id = n.parent_id))
    not in (('school', 'block_depot'), ('block_depot', 'state_warehouse'));
  return null;
end $$;

create function check_user_roles() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform break_rule(
    'A state admin works at a warehouse, a block official at a block, and school staff at a school.', 'unit_code', n.auth_subject)
  from new_rows n
  where (n.role, (select kind from units where id = n.unit_id))
    not in (('state_admin', 'state_warehouse'), ('block_official', 'block_depot'), ('school_staff', 'school'));
  return null;
end $$;

create function check_allocations() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform break_rule('Books can only be allocated to a school.', 'school_code', '')
  from (select distinct school_id from new_rows) n where (select kind from units where id = school_id) is distinct from 'school';
  perform break_rule('There is no such title.', 'title_code', '')
  from (select distinct title_id from new_rows) n where (select id from titles where id = title_id) is null;
  perform break_rule('There is no such academic year.', 'year', '')
  from (select distinct year_id from new_rows) n where (select id from academic_years where id = year_id) is null;
  return null;
end $$;

create trigger check_insert after insert on units referencing new table as new_rows
for each statement execute function check_unit_parents();
create trigger check_update after update on units referencing new table as new_rows
for each statement execute function check_unit_parents();
create trigger check_insert after insert on users referencing new table as new_rows
for each statement execute function check_user_roles();
create trigger check_update after update on users referencing new table as new_rows
for each statement execute function check_user_roles();
create trigger check_insert after insert on allocations referencing new table as new_rows
for each statement execute function check_allocations();

-- The lock makes the second of two admins who remove each other see what the first has done.
create function keep_an_admin() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform pg_advisory_xact_lock(hashtext('admins'), 0);
  if not exists (select from users where role = 'state_admin' and active) then
    perform break_rule('This is the last active state admin. Make someone else a state admin first.',
      case when new.active then 'role' else 'active' end, new.auth_subject);
  end if;
  return null;
end $$;

create trigger keep_an_admin after update on users for each row
when (old.role = 'state_admin' and old.active and not (new.role = 'state_admin' and new.active))
execute function keep_an_admin();

create function take_turns_with_years() returns trigger language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtext('years'), 0);
  return null;
end $$;

create function clear_other_years() returns trigger language plpgsql as $$
begin
  update academic_years set is_current = false where is_current and id <> new.id;
  return null;
end $$;

create function keep_a_current_year() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if (select count(*) from academic_years where is_current) <> 1 then
    perform break_rule('Exactly one year must be the current one. Making a year current takes that from the other.', 'is_current', new.id);
  end if;
  return null;
end $$;

create trigger take_turns before insert or update on academic_years
for each statement execute function take_turns_with_years();
create trigger clear_others after insert or update of is_current on academic_years
for each row when (new.is_current) execute function clear_other_years();
create constraint trigger keep_a_current_year after insert or update of is_current on academic_years
initially deferred for each row execute function keep_a_current_year();

-- Plans made for the tables as they were before a large import are slow, and only their owner may analyse them.
create function refresh_statistics(loaded regclass) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  execute format('analyze (skip_locked) %s', loaded);
end $$;

grant execute on function refresh_statistics to tracker_state_admin;
