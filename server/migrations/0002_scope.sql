-- Scope: one database role, and one policy, for each role of the app. A single policy of ORs is many times slower.

-- Roles belong to the cluster, so another database may have made them already.
do $$
declare
  name text;
begin
  foreach name in array array['gate', 'state_admin', 'block_official', 'school_staff', 'sign_in'] loop
    if not exists (select from pg_roles where rolname = 'tracker_' || name) then
      execute format('create role %I nologin noinherit', 'tracker_' || name);
      -- The gate has no rights of its own, so a query that forgets to take a role fails.
      if name <> 'gate' then
        execute format('grant %I to tracker_gate', 'tracker_' || name);
      else
        grant tracker_gate to current_user;
      end if;
    end if;
  end loop;

  for name in select tablename from pg_tables where schemaname = 'public' loop
    execute format('alter table %I enable row level security', name);
  end loop;
end $$;

alter default privileges revoke execute on functions from public;

-- The directory: admins keep it, and the others read their part of it.

grant select on academic_years, units, titles, allocations, bundles, users
  to tracker_state_admin, tracker_block_official, tracker_school_staff;
grant insert on academic_years, units, titles, allocations, bundles, users to tracker_state_admin;
grant update (starts_on, ends_on, is_current) on academic_years to tracker_state_admin;
grant update (name, code, parent_id, active) on units to tracker_state_admin;
grant update (code, isbn, class, subject, medium, name, pages, active) on titles to tracker_state_admin;
grant update (quantity) on allocations to tracker_state_admin;
grant update (title_id, copies, year_id) on bundles to tracker_state_admin;
grant update (auth_subject, display_name, role, unit_id, active) on users to tracker_state_admin;
grant insert on bundles to tracker_block_official;

create policy everyone_reads on academic_years for select to tracker_block_official, tracker_school_staff using (true);
create policy everyone_reads on titles for select to tracker_block_official, tracker_school_staff using (true);
create policy everyone_reads on bundles for select to tracker_block_official, tracker_school_staff using (true);
create policy block_makes_labels on bundles for insert to tracker_block_official with check (true);

create policy block_reads on units for select to tracker_block_official
  using (id = (select acting_unit_id()) or parent_id = (select acting_unit_id()));
create policy school_reads on units for select to tracker_school_staff using (id = (select acting_unit_id()));

create policy reads_self on users for select to tracker_block_official, tracker_school_staff
  using (id = (select acting_user_id()));

create policy block_reads on allocations for select to tracker_block_official
  using (school_id in (select id from units where parent_id = (select acting_unit_id())));
create policy school_reads on allocations for select to tracker_school_staff
  using (school_id = (select acting_unit_id()));

-- Shipments.

grant select on shipments, shipment_lines, shipment_bundles, scan_events, counting_spells, status_events, receipts, resolutions
  to tracker_state_admin, tracker_block_official, tracker_school_staff;
grant insert on shipments, shipment_lines, shipment_bundles, resolutions to tracker_state_admin, tracker_block_official;
grant insert on scan_events, counting_spells, receipts to tracker_block_official, tracker_school_staff;
grant insert on status_events to tracker_state_admin, tracker_block_official, tracker_school_staff;
grant update (status, received_at, updated_at) on shipments
  to tracker_state_admin, tracker_block_official, tracker_school_staff;
grant update (dispatched_at) on shipments to tracker_state_admin, tracker_block_official;
grant update (revision) on shipments to tracker_state_admin;
grant update (accepted_qty, damaged_qty, remark) on shipment_lines
  to tracker_state_admin, tracker_block_official, tracker_school_staff;
grant update (scanned_qty, manual_qty, marked_damaged_qty) on shipment_lines to tracker_block_official, tracker_school_staff;
grant update (events, last_at) on counting_spells to tracker_block_official, tracker_school_staff;

create policy block_scope on shipments to tracker_block_official using (block_id = (select acting_unit_id()));
create policy school_scope on shipments to tracker_school_staff using (school_id = (select acting_unit_id()));
create policy leaves_own_unit on shipments as restrictive for insert with check (
  from_unit_id = (select acting_unit_id()) and created_by = (select acting_user_id()) and status = 'draft'
);

do $$
declare
  name text;
begin
  foreach name in array array[
    'academic_years', 'units', 'users', 'titles', 'allocations', 'bundles', 'shipments', 'shipment_lines',
    'shipment_bundles', 'scan_events', 'counting_spells', 'status_events', 'receipts', 'resolutions',
    'school_figures', 'block_title_figures', 'audit_events'
  ] loop
    execute format('create policy admin_scope on %I to tracker_state_admin using (true)', name);
  end loop;

  -- A shipment's parts take their scope from it, so none can be forged, or left behind when a school moves.
  foreach name in array array[
    'shipment_lines', 'shipment_bundles', 'scan_events', 'counting_spells', 'status_events', 'receipts', 'resolutions'
  ] loop
    execute format(
      'create policy shipment_scope on %I to tracker_block_official, tracker_school_staff
       using (exists (select from shipments where shipments.id = shipment_id))', name);
  end loop;

  foreach name in array array['shipment_lines', 'shipment_bundles'] loop
    execute format(
      'create policy frozen_once_dispatched on %I as restrictive for insert
       with check (exists (select from shipments where shipments.id = shipment_id and status = ''draft''))', name);
  end loop;

  foreach name in array array['scan_events', 'counting_spells', 'receipts'] loop
    execute format(
      'create policy receiver_only on %I as restrictive for insert
       with check (shipment_id in (select id from shipments where to_unit_id = (select acting_unit_id())))', name);
  end loop;

  foreach name in array array['counting_spells', 'status_events', 'receipts', 'resolutions'] loop
    execute format(
      'create policy in_own_name on %I as restrictive for insert with check (by_user = (select acting_user_id()))', name);
  end loop;
end $$;

create policy in_own_name on scan_events as restrictive for insert with check (scanned_by = (select acting_user_id()));
create policy own_spells_only on counting_spells as restrictive for update using (by_user = (select acting_user_id()));
create policy receiver_only on shipment_lines as restrictive for update to tracker_block_official
  using (exists (select from shipments where shipments.id = shipment_id and to_unit_id = (select acting_unit_id())));

-- Derived and recorded data: read-only to everyone.

grant select on school_figures to tracker_state_admin, tracker_block_official, tracker_school_staff;
grant select on block_title_figures to tracker_state_admin, tracker_block_official;
grant select on audit_events to tracker_state_admin;

create policy block_reads on school_figures for select to tracker_block_official using (block_id = (select acting_unit_id()));
create policy school_reads on school_figures for select to tracker_school_staff using (school_id = (select acting_unit_id()));
create policy block_reads on block_title_figures for select to tracker_block_official using (block_id = (select acting_unit_id()));

grant select, insert on push_answers to tracker_state_admin, tracker_block_official, tracker_school_staff;
create policy own_answers on push_answers to tracker_state_admin, tracker_block_official, tracker_school_staff
  using (author_id = (select acting_user_id()));

-- The few facts that a user needs from beyond their scope, each through a function that gives no more.

create function acting_as_admin() returns boolean language sql stable
return current_setting('role') = 'tracker_state_admin';

-- The sender and the people that a shipment in scope shows, who may work at any unit.
create function shipment_parties(shipment uuid, out sender json, out people json)
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  select json_build_object('id', u.id, 'kind', u.kind, 'name', u.name, 'code', u.code), (
    select json_object_agg(id, display_name) from users where id = any (array(
      select by_user from status_events where shipment_id = s.id
      union select by_user from counting_spells where shipment_id = s.id
      union select by_user from resolutions where shipment_id = s.id)))
  into sender, people
  from shipments s join units u on u.id = s.from_unit_id
  where s.id = shipment and (acting_as_admin() or acting_unit_id() in (s.block_id, s.school_id));
end $$;

-- Tells "not yours" from "not here yet".
create function shipment_exists(shipment uuid) returns boolean
language sql stable security definer set search_path = public, pg_temp
return exists (select from shipments where id = shipment);

-- Scans merge by id, even when their shipment has since left the sender's scope.
create function stored_scan_ids(ids uuid[]) returns setof uuid
language sql stable security definer set search_path = public, pg_temp
as $$ select id from scan_events where id = any (ids) $$;

-- Books that left a depot for a school that is now in another block still left that depot's stock.
create function copies_sent_to_moved_schools()
returns table (year_id text, from_unit_id uuid, block_id uuid, title_id uuid, copies bigint)
language sql stable security definer set search_path = public, pg_temp as $$
  select s.year_id, s.from_unit_id, s.block_id, l.title_id, sum(l.expected_qty)
  from shipments s join shipment_lines l on l.shipment_id = s.id
  where s.school_id is not null and s.from_unit_id <> s.block_id and s.status <> 'cancelled'
    and (acting_as_admin() or s.from_unit_id = acting_unit_id())
  group by 1, 2, 3, 4
$$;

grant execute on function acting_as_admin, shipment_parties, shipment_exists, stored_scan_ids
  to tracker_state_admin, tracker_block_official, tracker_school_staff;
grant execute on function copies_sent_to_moved_schools to tracker_state_admin, tracker_block_official;
