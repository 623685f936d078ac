-- Roll-ups, so that statewide figures never read 1.6 million allocations.

-- Recounts the given schools from their allocations and shipments, and passes the difference on to their blocks.
create function restate_figures(year_ids text[], school_ids uuid[]) returns void
language plpgsql set search_path = public, pg_temp as $$
begin
  if school_ids is null then return; end if;

  -- One writer for each block, taken in one order: locking the roll-ups row by row deadlocks.
  perform pg_advisory_xact_lock(hashtext('figures'), block_key) from (
    select hashtext(parent_id::text) as block_key from units where id = any (school_ids)
    union select hashtext(block_id::text) from school_figures where school_id = any (school_ids)
    order by 1
  ) blocks;

  with wanted as (
    select distinct * from unnest(year_ids, school_ids) as pair (year_id, school_id)
  ), fresh as (
    select wanted.*, (select parent_id from units where id = wanted.school_id) as block_id, totals.*
    from wanted cross join lateral (
      select coalesce(sum(allocated), 0) as allocated, coalesce(sum(dispatched), 0) as dispatched,
        coalesce(sum(received), 0) as received, coalesce(sum(damaged), 0) as damaged, coalesce(sum(short), 0) as short,
        coalesce(sum(owed), 0) as owed,
        coalesce(array_agg(
          row(title_id, allocated, dispatched, received, damaged, short, owed, greatest(0, owed - on_the_way))::title_figure
        ), '{}') as by_title
      from (
        select title_id, sum(allocated) as allocated, sum(dispatched) as dispatched, sum(on_the_way) as on_the_way,
          sum(received) as received, sum(damaged) as damaged, sum(short) as short,
          greatest(0, sum(allocated - (received - damaged))) as owed
        from (
          select title_id, quantity as allocated, 0 as dispatched, 0 as on_the_way, 0 as received, 0 as damaged, 0 as short
          from allocations a where a.year_id = wanted.year_id and a.school_id = wanted.school_id
          union all
          select title_id, 0, expected_qty, case when accepted_qty is null then expected_qty else 0 end,
            coalesce(accepted_qty, 0), damaged_qty, greatest(0, expected_qty - accepted_qty)
          from shipments s join shipment_lines l on l.shipment_id = s.id
          where s.year_id = wanted.year_id and s.school_id = wanted.school_id and s.status not in ('draft', 'cancelled')
        ) entries
        group by title_id
      ) per_title
    ) totals
  ), saved as (
    insert into school_figures (year_id, school_id, block_id, allocated, dispatched, received, damaged, short, owed, by_title)
    select * from fresh
    on conflict (school_id, year_id) do update set
      block_id = excluded.block_id, allocated = excluded.allocated, dispatched = excluded.dispatched,
      received = excluded.received, damaged = excluded.damaged, short = excluded.short, owed = excluded.owed,
      by_title = excluded.by_title, tx = excluded.tx
  )
  insert into block_title_figures as f
    (year_id, block_id, title_id, allocated, dispatched, received, damaged, short, owed, to_send)
  select year_id, block_id, title_id, sum(sign * allocated), sum(sign * dispatched), sum(sign * received),
    sum(sign * damaged), sum(sign * short), sum(sign * owed), sum(sign * to_send)
  from (
    select year_id, block_id, by_title, 1 as sign from fresh
    union all
    select year_id, block_id, by_title, -1 from wanted join school_figures using (year_id, school_id)
  ) sides, unnest(by_title)
  group by year_id, block_id, title_id
  on conflict (block_id, year_id, title_id) do update set
    allocated = f.allocated + excluded.allocated, dispatched = f.dispatched + excluded.dispatched,
    received = f.received + excluded.received, damaged = f.damaged + excluded.damaged, short = f.short + excluded.short,
    owed = f.owed + excluded.owed, to_send = f.to_send + excluded.to_send, tx = excluded.tx;
end $$;

-- An import would hold every block's lock until it commits, and so stop all receipts. It only notes the schools.
create function restate_after_allocations() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if current_setting('tracker.figures_later', true) = 'on' then
    insert into stale_figures (year_id, school_id, block_id)
    select year_id, school_id, (select parent_id from units where id = school_id)
    from (select distinct year_id, school_id from new_rows) changed;
  else
    perform restate_figures(array_agg(year_id), array_agg(school_id))
    from (select distinct year_id, school_id from new_rows) changed;
  end if;
  return null;
end $$;

-- Recounts the noted schools of one block, and says how many blocks are left.
create function restate_stale_figures() returns int
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  year_ids text[];
  school_ids uuid[];
begin
  perform pg_advisory_xact_lock(hashtext('stale figures'), 0);
  with taken as (
    delete from stale_figures where block_id = (select block_id from stale_figures order by 1 limit 1) returning *
  )
  select array_agg(year_id), array_agg(school_id) into year_ids, school_ids from taken;
  perform restate_figures(year_ids, school_ids);
  return (select count(*) from (select distinct block_id from stale_figures) blocks);
end $$;

grant execute on function restate_stale_figures to tracker_state_admin;

create trigger restate_on_insert after insert on allocations referencing new table as new_rows
for each statement execute function restate_after_allocations();
create trigger restate_on_update after update on allocations referencing new table as new_rows
for each statement execute function restate_after_allocations();

-- Lines change only together with their shipment's status, and before it.
create function restate_after_shipments() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform restate_figures(array_agg(year_id), array_agg(school_id))
  from (
    -- Setting off changes no figure, so counting never waits for the block's lock.
    select id, year_id, school_id, nullif(nullif(status, 'dispatched'), 'in_transit') from new_rows
    except select id, year_id, school_id, nullif(nullif(status, 'dispatched'), 'in_transit') from old_rows
  ) changed
  where school_id is not null;
  return null;
end $$;

create trigger restate_on_update after update on shipments referencing old table as old_rows new table as new_rows
for each statement execute function restate_after_shipments();

create function restate_after_moves() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform restate_figures(array_agg(year_id), array_agg(school_id))
  from new_rows n join school_figures f on f.school_id = n.id
  where f.block_id <> n.parent_id;
  return null;
end $$;

create trigger restate_on_move after update on units referencing new table as new_rows
for each statement execute function restate_after_moves();
