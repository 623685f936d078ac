-- What the tables' definitions refer to.

-- Codes ignore letter case and, if all digits, the leading zeros that spreadsheets drop.
create function code_key(code text) returns text language sql immutable parallel safe
return case when code ~ '^[0-9]+$' then coalesce(nullif(ltrim(code, '0'), ''), '0') else upper(code) end;

create type title_figure as (
  title_id uuid, allocated int, dispatched int, received int, damaged int, short int, owed int, to_send int
);

-- Who is acting, as the server set it for this transaction. A setting reads as '' once it has lapsed.
create function acting_user_id() returns uuid language sql stable parallel safe
return nullif(current_setting('tracker.user_id', true), '')::uuid;

create function acting_unit_id() returns uuid language sql stable parallel safe
return nullif(current_setting('tracker.unit_id', true), '')::uuid;

create function acting_client_time() returns timestamptz language sql stable parallel safe
return nullif(current_setting('tracker.client_at', true), '')::timestamptz;

create function iso_instant(instant timestamptz) returns text language sql stable parallel safe
return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
