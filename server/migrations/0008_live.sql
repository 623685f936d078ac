-- Tells every server process whom to wake, when the transaction commits.
-- A notice is a kind and then its topics, separated by spaces; server/src/live/hub.ts reads them.

-- 200 ids keep a payload under PostgreSQL's 8,000 bytes.
create function announce(kind text, topics text[]) returns void language plpgsql as $$
begin
  perform pg_notify('tracker_live',
    -- So many phones must not all pull in the same second.
    case when kind = 'changed' and cardinality(topics) > 2000 then 'bulk' else kind end
    || ' ' || array_to_string(topics[first : first + 199], ' '))
  from generate_series(1, cardinality(topics), 200) first;
end $$;

-- Whatever happens to a shipment or its parts updates its row. A depot is named by block_id, never as
-- the sender, as the school may have left its block.
create function announce_shipments() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform announce('changed', array(
    select distinct topic::text
    from new_rows, unnest(array[id, block_id, coalesce(school_id, from_unit_id)]) topic));
  return null;
end $$;

create trigger announce after update on shipments referencing new table as new_rows
for each statement execute function announce_shipments();

-- Admins' phones hold what each depot still needs, which follows the allocations.
create function announce_allocations() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform announce('changed', array(
    select distinct topic
    from (select distinct school_id from new_rows) changed join units on units.id = school_id,
      unnest(array[school_id::text, parent_id::text, 'admins']) topic));
  return null;
end $$;

create trigger announce_insert after insert on allocations referencing new table as new_rows
for each statement execute function announce_allocations();
create trigger announce_update after update on allocations referencing new table as new_rows
for each statement execute function announce_allocations();

-- Also run over the old rows, for the block that a school has left.
create function announce_units() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform announce('changed', array(
    select distinct topic
    from changed_rows, unnest(array[id::text, case kind when 'school' then parent_id::text else 'admins' end]) topic));
  return null;
end $$;

create trigger announce_insert after insert on units referencing new table as changed_rows
for each statement execute function announce_units();
create trigger announce_update after update on units referencing new table as changed_rows
for each statement execute function announce_units();
create trigger announce_leaving after update on units referencing old table as changed_rows
for each statement execute function announce_units();

create function announce_to_everyone() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform announce(tg_argv[0], '{everyone}') where exists (select from new_rows);
  return null;
end $$;

do $$
declare
  name text;
  event text;
begin
  foreach name in array array['academic_years', 'titles', 'bundles'] loop
    foreach event in array array['insert', 'update'] loop
      execute format(
        'create trigger announce_%1$s after %1$s on %2$I referencing new table as new_rows
         for each statement execute function announce_to_everyone(%3$L)',
        event, name, case name when 'bundles' then 'catalogue' else 'bulk' end);
    end loop;
  end loop;
end $$;

-- These users' sockets are checked against their sessions again.
create function announce_users() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform announce('recheck', array(select id::text from new_rows));
  return null;
end $$;

create trigger announce after update on users referencing new table as new_rows
for each statement execute function announce_users();

create function announce_ended_sessions() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform announce('recheck', array(select distinct user_id::text from old_rows));
  return null;
end $$;

create trigger announce after delete on sessions referencing old table as old_rows
for each statement execute function announce_ended_sessions();
