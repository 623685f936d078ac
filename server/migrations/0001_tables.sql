CREATE TYPE "public"."unit_kind" AS ENUM('state_warehouse', 'block_depot', 'school');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('state_admin', 'block_official', 'school_staff');--> statement-breakpoint
CREATE TYPE "public"."resolution_kind" AS ENUM('replacement', 'written_off', 'excess_kept');--> statement-breakpoint
CREATE TYPE "public"."scan_code_type" AS ENUM('isbn', 'bundle', 'manual', 'damage', 'void');--> statement-breakpoint
CREATE TYPE "public"."scan_result" AS ENUM('ok', 'duplicate', 'foreign', 'unknown');--> statement-breakpoint
CREATE TYPE "public"."shipment_status" AS ENUM('draft', 'dispatched', 'in_transit', 'received', 'received_discrepancy', 'cancelled');--> statement-breakpoint
CREATE TABLE "academic_years" (
	"id" text PRIMARY KEY NOT NULL,
	"starts_on" date NOT NULL,
	"ends_on" date NOT NULL,
	"is_current" boolean DEFAULT false NOT NULL,
	"tx" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	CONSTRAINT "year_ends_after_start" CHECK (ends_on > starts_on)
);
--> statement-breakpoint
CREATE TABLE "allocations" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"year_id" text NOT NULL,
	"school_id" uuid NOT NULL,
	"title_id" uuid NOT NULL,
	"quantity" integer NOT NULL,
	CONSTRAINT "allocations_year_id_school_id_title_id_pk" PRIMARY KEY("year_id","school_id","title_id"),
	CONSTRAINT "allocation_not_negative" CHECK (quantity >= 0)
);
--> statement-breakpoint
CREATE TABLE "bundles" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"label_code" text COLLATE "C" PRIMARY KEY NOT NULL,
	"title_id" uuid NOT NULL,
	"copies" integer NOT NULL,
	"year_id" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"tx" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	CONSTRAINT "bundle_copies_range" CHECK (copies between 1 and 500),
	CONSTRAINT "bundle_label_shape" CHECK (length(label_code) = 12 and label_code !~ '[^0-9A-Z]')
);
--> statement-breakpoint
CREATE TABLE "titles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"code_key" text GENERATED ALWAYS AS (code_key(code)) STORED NOT NULL,
	"isbn" text,
	"class" integer NOT NULL,
	"subject" text NOT NULL,
	"medium" text NOT NULL,
	"name" text,
	"pages" integer,
	"active" boolean DEFAULT true NOT NULL,
	"tx" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	CONSTRAINT "titles_codeKey_unique" UNIQUE("code_key"),
	CONSTRAINT "title_class_range" CHECK (class between 1 and 12),
	CONSTRAINT "title_isbn_digits" CHECK (isbn ~ '^[0-9]{13}$')
);
--> statement-breakpoint
CREATE TABLE "units" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "unit_kind" NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	"code_key" text GENERATED ALWAYS AS (code_key(code)) STORED NOT NULL,
	"parent_id" uuid,
	"active" boolean DEFAULT true NOT NULL,
	"tx" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	CONSTRAINT "units_codeKey_unique" UNIQUE("code_key"),
	CONSTRAINT "school_has_block" CHECK (kind <> 'school' or parent_id is not null)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"display_name" text NOT NULL,
	"role" "user_role" NOT NULL,
	"unit_id" uuid NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_authSubject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "block_title_figures" (
	"year_id" text NOT NULL,
	"block_id" uuid NOT NULL,
	"title_id" uuid NOT NULL,
	"allocated" bigint DEFAULT 0 NOT NULL,
	"dispatched" bigint DEFAULT 0 NOT NULL,
	"received" bigint DEFAULT 0 NOT NULL,
	"damaged" bigint DEFAULT 0 NOT NULL,
	"short" bigint DEFAULT 0 NOT NULL,
	"owed" bigint DEFAULT 0 NOT NULL,
	"to_send" bigint DEFAULT 0 NOT NULL,
	"tx" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	CONSTRAINT "block_title_figures_block_id_year_id_title_id_pk" PRIMARY KEY("block_id","year_id","title_id")
);
--> statement-breakpoint
CREATE TABLE "school_figures" (
	"year_id" text NOT NULL,
	"school_id" uuid NOT NULL,
	"block_id" uuid NOT NULL,
	"allocated" bigint DEFAULT 0 NOT NULL,
	"dispatched" bigint DEFAULT 0 NOT NULL,
	"received" bigint DEFAULT 0 NOT NULL,
	"damaged" bigint DEFAULT 0 NOT NULL,
	"short" bigint DEFAULT 0 NOT NULL,
	"owed" bigint DEFAULT 0 NOT NULL,
	"by_title" "title_figure"[] NOT NULL,
	"tx" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	CONSTRAINT "school_figures_school_id_year_id_pk" PRIMARY KEY("school_id","year_id")
);
--> statement-breakpoint
CREATE TABLE "stale_figures" (
	"year_id" text NOT NULL,
	"school_id" uuid NOT NULL,
	"block_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid,
	"action" text NOT NULL,
	"entity" text NOT NULL,
	"entity_id" text NOT NULL,
	"before" jsonb,
	"after" jsonb,
	"at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"client_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "push_answers" (
	"author_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"answer" jsonb NOT NULL,
	CONSTRAINT "push_answers_author_id_item_id_pk" PRIMARY KEY("author_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "sync_epoch" (
	"epoch" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"origin" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "counting_spells" (
	"shipment_id" uuid NOT NULL,
	"by_user" uuid NOT NULL,
	"revision" integer NOT NULL,
	"late" boolean NOT NULL,
	"events" integer NOT NULL,
	"first_at" timestamp with time zone NOT NULL,
	"last_at" timestamp with time zone NOT NULL,
	CONSTRAINT "counting_spells_shipment_id_by_user_revision_late_pk" PRIMARY KEY("shipment_id","by_user","revision","late")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shipment_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"lines" jsonb NOT NULL,
	"by_user" uuid NOT NULL,
	"at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"client_at" timestamp with time zone NOT NULL,
	CONSTRAINT "one_receipt_per_revision" UNIQUE("shipment_id","revision")
);
--> statement-breakpoint
CREATE TABLE "resolutions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shipment_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"title_id" uuid NOT NULL,
	"kind" "resolution_kind" NOT NULL,
	"remark" text NOT NULL,
	"replacement_id" uuid,
	"by_user" uuid NOT NULL,
	"at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"client_at" timestamp with time zone NOT NULL,
	CONSTRAINT "one_resolution_per_line" UNIQUE("shipment_id","revision","title_id")
);
--> statement-breakpoint
CREATE TABLE "scan_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shipment_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"code" text COLLATE "C" NOT NULL,
	"code_type" "scan_code_type" NOT NULL,
	"title_id" uuid,
	"qty" integer NOT NULL,
	"result" "scan_result" NOT NULL,
	"voids" uuid[],
	"late" boolean NOT NULL,
	"scanned_by" uuid NOT NULL,
	"scanned_at" timestamp with time zone NOT NULL,
	"synced_at" timestamp with time zone DEFAULT now() NOT NULL,
	"device_id" uuid NOT NULL,
	"tx" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shipment_bundles" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"shipment_id" uuid NOT NULL,
	"label_code" text COLLATE "C" NOT NULL,
	CONSTRAINT "shipment_bundles_shipment_id_label_code_pk" PRIMARY KEY("shipment_id","label_code")
);
--> statement-breakpoint
CREATE TABLE "shipment_lines" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"shipment_id" uuid NOT NULL,
	"title_id" uuid NOT NULL,
	"expected_qty" integer NOT NULL,
	"scanned_qty" bigint DEFAULT 0 NOT NULL,
	"manual_qty" bigint DEFAULT 0 NOT NULL,
	"marked_damaged_qty" bigint DEFAULT 0 NOT NULL,
	"accepted_qty" integer,
	"damaged_qty" integer DEFAULT 0 NOT NULL,
	"remark" text,
	CONSTRAINT "shipment_lines_shipment_id_title_id_pk" PRIMARY KEY("shipment_id","title_id"),
	CONSTRAINT "line_expects_copies" CHECK (expected_qty > 0),
	CONSTRAINT "line_damage_within_accepted" CHECK (damaged_qty between 0 and coalesce(accepted_qty, 0))
);
--> statement-breakpoint
CREATE TABLE "shipments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"year_id" text NOT NULL,
	"from_unit_id" uuid NOT NULL,
	"to_unit_id" uuid NOT NULL,
	"block_id" uuid,
	"school_id" uuid,
	"status" "shipment_status" DEFAULT 'draft' NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"vehicle" text,
	"replaces_id" uuid,
	"bundle_count" integer DEFAULT 0 NOT NULL,
	"created_by" uuid NOT NULL,
	"dispatched_at" timestamp with time zone,
	"received_at" timestamp with time zone,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"tx" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"opened_tx" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "status_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shipment_id" uuid NOT NULL,
	"from_status" "shipment_status" NOT NULL,
	"to_status" "shipment_status" NOT NULL,
	"remark" text,
	"by_user" uuid NOT NULL,
	"at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"client_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activation_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passwords" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"hash" text NOT NULL,
	"set_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_guesses" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_keys" (
	"id" integer PRIMARY KEY NOT NULL,
	"cookie_key" text NOT NULL,
	"signing_key" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_steps" (
	"model" text NOT NULL,
	"id_hash" text NOT NULL,
	"payload" text NOT NULL,
	"grant_id" text,
	"consumed" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sign_in_steps_model_id_hash_pk" PRIMARY KEY("model","id_hash")
);
--> statement-breakpoint
ALTER TABLE "bundles" ADD CONSTRAINT "bundles_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bundles" ADD CONSTRAINT "bundles_year_id_academic_years_id_fk" FOREIGN KEY ("year_id") REFERENCES "public"."academic_years"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "units" ADD CONSTRAINT "units_parent_id_units_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counting_spells" ADD CONSTRAINT "counting_spells_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counting_spells" ADD CONSTRAINT "counting_spells_by_user_users_id_fk" FOREIGN KEY ("by_user") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_by_user_users_id_fk" FOREIGN KEY ("by_user") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resolutions" ADD CONSTRAINT "resolutions_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resolutions" ADD CONSTRAINT "resolutions_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resolutions" ADD CONSTRAINT "resolutions_replacement_id_shipments_id_fk" FOREIGN KEY ("replacement_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resolutions" ADD CONSTRAINT "resolutions_by_user_users_id_fk" FOREIGN KEY ("by_user") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipment_bundles" ADD CONSTRAINT "shipment_bundles_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipment_bundles" ADD CONSTRAINT "shipment_bundles_label_code_bundles_label_code_fk" FOREIGN KEY ("label_code") REFERENCES "public"."bundles"("label_code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipment_lines" ADD CONSTRAINT "shipment_lines_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipment_lines" ADD CONSTRAINT "shipment_lines_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_year_id_academic_years_id_fk" FOREIGN KEY ("year_id") REFERENCES "public"."academic_years"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_from_unit_id_units_id_fk" FOREIGN KEY ("from_unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_to_unit_id_units_id_fk" FOREIGN KEY ("to_unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_replaces_id_shipments_id_fk" FOREIGN KEY ("replaces_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_events" ADD CONSTRAINT "status_events_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_events" ADD CONSTRAINT "status_events_by_user_users_id_fk" FOREIGN KEY ("by_user") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activation_codes" ADD CONSTRAINT "activation_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passwords" ADD CONSTRAINT "passwords_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bundles_tx_label_code_index" ON "bundles" USING btree ("tx","label_code");--> statement-breakpoint
CREATE INDEX "units_parent_id_index" ON "units" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "units_kind_name_index" ON "units" USING btree ("kind","name");--> statement-breakpoint
CREATE INDEX "users_unit_id_index" ON "users" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "block_title_figures_tx_index" ON "block_title_figures" USING btree ("tx");--> statement-breakpoint
CREATE INDEX "school_figures_block_id_year_id_index" ON "school_figures" USING btree ("block_id","year_id");--> statement-breakpoint
CREATE INDEX "stale_figures_block_id_index" ON "stale_figures" USING btree ("block_id");--> statement-breakpoint
CREATE INDEX "audit_events_entity_at_index" ON "audit_events" USING btree ("entity","at");--> statement-breakpoint
CREATE INDEX "audit_events_user_id_entity_at_index" ON "audit_events" USING btree ("user_id","entity","at");--> statement-breakpoint
CREATE INDEX "scan_events_shipment_id_tx_index" ON "scan_events" USING btree ("shipment_id","tx");--> statement-breakpoint
CREATE INDEX "scan_events_by_label" ON "scan_events" USING btree ("code") WHERE code_type = 'bundle';--> statement-breakpoint
CREATE INDEX "scan_events_undoing" ON "scan_events" USING btree ("shipment_id") WHERE code_type = 'void';--> statement-breakpoint
CREATE INDEX "shipment_bundles_label_code_index" ON "shipment_bundles" USING btree ("label_code");--> statement-breakpoint
CREATE INDEX "shipments_block_id_tx_index" ON "shipments" USING btree ("block_id","tx");--> statement-breakpoint
CREATE INDEX "shipments_school_id_year_id_index" ON "shipments" USING btree ("school_id","year_id");--> statement-breakpoint
CREATE INDEX "shipments_from_unit_id_tx_index" ON "shipments" USING btree ("from_unit_id","tx");--> statement-breakpoint
CREATE INDEX "shipments_to_unit_id_status_index" ON "shipments" USING btree ("to_unit_id","status");--> statement-breakpoint
CREATE INDEX "shipments_dispatched_at_id_index" ON "shipments" USING btree ("dispatched_at","id");--> statement-breakpoint
CREATE INDEX "shipments_to_moved_schools" ON "shipments" USING btree ("from_unit_id") WHERE school_id is not null and from_unit_id <> block_id;--> statement-breakpoint
CREATE INDEX "status_events_shipment_id_index" ON "status_events" USING btree ("shipment_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_steps_grant_id_index" ON "sign_in_steps" USING btree ("grant_id");