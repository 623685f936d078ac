-- Signing in happens before there is a user to act as, so it has a role of its own.

grant select on users, units to tracker_sign_in;
create policy sign_in_reads on users for select to tracker_sign_in using (true);
create policy sign_in_reads on units for select to tracker_sign_in using (true);

grant select, insert, update, delete on sessions to tracker_sign_in;
create policy sign_in_keeps on sessions to tracker_sign_in using (true);

grant select, insert, update, delete on sign_in_steps, sign_in_guesses to tracker_sign_in;
create policy sign_in_keeps on sign_in_steps to tracker_sign_in using (true);
create policy sign_in_keeps on sign_in_guesses to tracker_sign_in using (true);

grant select, insert on sign_in_keys to tracker_sign_in;
create policy sign_in_keeps on sign_in_keys to tracker_sign_in using (true);

grant select, insert, update on passwords to tracker_sign_in;
create policy sign_in_keeps on passwords to tracker_sign_in using (true);

grant select, delete on activation_codes to tracker_sign_in;
create policy sign_in_keeps on activation_codes to tracker_sign_in using (true);

-- Admins issue codes, and see who has a password but never its hash.
grant select, insert, update on activation_codes to tracker_state_admin;
create policy admin_issues on activation_codes to tracker_state_admin using (true);
grant select (user_id) on passwords to tracker_state_admin;
create policy admin_reads on passwords for select to tracker_state_admin using (true);

-- Both are audited as a change to the user, with a time and no secret.

create function audit_activation_codes() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into audit_events (user_id, action, entity, entity_id, before, after)
  select (select acting_user_id()), 'update', 'user', n.user_id::text, '{}',
    jsonb_build_object('activation_code_expires_at', iso_instant(n.expires_at))
  from new_rows n;
  return null;
end $$;

create function audit_passwords() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into audit_events (user_id, action, entity, entity_id, before, after)
  select n.user_id, 'update', 'user', n.user_id::text, '{}', jsonb_build_object('password_set_at', iso_instant(n.set_at))
  from new_rows n;
  return null;
end $$;

create trigger audit_creation after insert on activation_codes referencing new table as new_rows
for each statement execute function audit_activation_codes();
create trigger audit_update after update on activation_codes referencing new table as new_rows
for each statement execute function audit_activation_codes();
create trigger audit_creation after insert on passwords referencing new table as new_rows
for each statement execute function audit_passwords();
create trigger audit_update after update on passwords referencing new table as new_rows
for each statement execute function audit_passwords();
