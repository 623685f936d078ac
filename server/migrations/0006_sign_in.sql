-- Signing in happens before there is a user to act as, so it has a role of its own.

grant select on users, units to tracker_sign_in;
create policy sign_in_reads on users for select to tracker_sign_in using (true);
create policy sign_in_reads on units for select to tracker_sign_in using (true);

grant select, insert, update, delete on sessions to tracker_sign_in;
create policy sign_in_keeps on sessions to tracker_sign_in using (true);
