CREATE TYPE "public"."user_role" AS ENUM('counter', 'admin');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('sent', 'pending_approval', 'approved', 'rejected', 'failed');--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"erp_customer_code" text NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text DEFAULT 'USD' NOT NULL,
	"street" text,
	"city" text,
	"state" text,
	"postal_code" text,
	"country" text,
	CONSTRAINT "accounts_erp_customer_code_unique" UNIQUE("erp_customer_code"),
	CONSTRAINT "accounts_currency_check" CHECK ("accounts"."currency" ~ '^[A-Z]{3}$')
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"parent_token_hash" text,
	"family_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" "user_role" NOT NULL,
	"password_hash" text,
	"disabled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_check" CHECK ("users"."email" = lower("users"."email"))
);
--> statement-breakpoint
CREATE TABLE "catalog_items" (
	"id" text PRIMARY KEY NOT NULL,
	"description" text NOT NULL,
	"unit_of_measure" text NOT NULL,
	"pack_size" integer NOT NULL,
	"barcode" text,
	"pack_barcode" text,
	"unit_price" numeric,
	"active" boolean DEFAULT true NOT NULL,
	"search_vector" "tsvector" GENERATED ALWAYS AS (to_tsvector('simple', regexp_replace(case when octet_length(id || ' ' || description) = length(id || ' ' || description)
  then id || ' ' || description
  else regexp_replace(normalize(id || ' ' || description, nfd), '[\u0300-\u036f]', '', 'g') end, '[[:punct:]]', ' ', 'g') || ' ' || regexp_replace(id, '[[:punct:] ]', '', 'g'))) STORED,
	CONSTRAINT "catalog_items_pack_size_check" CHECK ("catalog_items"."pack_size" between 1 and 99999),
	CONSTRAINT "catalog_items_unit_price_check" CHECK ("catalog_items"."unit_price" >= 0)
);
--> statement-breakpoint
CREATE TABLE "catalog_version" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"version" integer NOT NULL,
	"item_count" integer NOT NULL,
	CONSTRAINT "catalog_version_single_row_check" CHECK ("catalog_version"."id")
);
--> statement-breakpoint
CREATE TABLE "closet_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"closet_id" uuid NOT NULL,
	"catalog_item_id" text NOT NULL,
	"par" integer NOT NULL,
	"max" integer NOT NULL,
	"sort_order" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "closet_items_closet_item_unique" UNIQUE("closet_id","catalog_item_id"),
	CONSTRAINT "closet_items_levels_check" CHECK (0 <= "closet_items"."par" and "closet_items"."par" <= "closet_items"."max" and "closet_items"."max" <= 99999)
);
--> statement-breakpoint
CREATE TABLE "closets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"name" text NOT NULL,
	"location_text" text NOT NULL,
	"qr_code" text NOT NULL,
	"count_frequency_days" integer NOT NULL,
	"next_due_date" date NOT NULL,
	"last_counted_at" timestamp (3) with time zone,
	"active" boolean DEFAULT true NOT NULL,
	"items_version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "closets_qr_code_unique" UNIQUE("qr_code"),
	CONSTRAINT "closets_account_name_unique" UNIQUE("account_id","name"),
	CONSTRAINT "closets_count_frequency_days_check" CHECK ("closets"."count_frequency_days" > 0)
);
--> statement-breakpoint
CREATE TABLE "count_lines" (
	"session_id" uuid NOT NULL,
	"line_number" integer NOT NULL,
	"catalog_item_id" text NOT NULL,
	"quantity" integer,
	"added_by_scan" boolean NOT NULL,
	"counted_at" timestamp (3) with time zone,
	CONSTRAINT "count_lines_session_id_line_number_pk" PRIMARY KEY("session_id","line_number"),
	CONSTRAINT "count_lines_quantity_check" CHECK ("count_lines"."quantity" between 0 and 99999)
);
--> statement-breakpoint
CREATE TABLE "count_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"closet_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"qr_validated" boolean NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"line_count" integer NOT NULL,
	"counted_line_count" integer NOT NULL,
	"result_last_counted_at" timestamp (3) with time zone NOT NULL,
	"result_next_due_date" date NOT NULL,
	CONSTRAINT "count_sessions_counted_line_count_check" CHECK ("count_sessions"."counted_line_count" between 1 and "count_sessions"."line_count")
);
--> statement-breakpoint
CREATE TABLE "latest_quantities" (
	"closet_id" uuid NOT NULL,
	"catalog_item_id" text NOT NULL,
	"quantity" integer NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "latest_quantities_closet_id_catalog_item_id_pk" PRIMARY KEY("closet_id","catalog_item_id")
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"order_id" uuid NOT NULL,
	"line_number" integer NOT NULL,
	"catalog_item_id" text NOT NULL,
	"description" text NOT NULL,
	"quantity" integer NOT NULL,
	"unit_of_measure" text NOT NULL,
	"pack_size" integer NOT NULL,
	"unit_price" numeric,
	"rejected" boolean DEFAULT false NOT NULL,
	CONSTRAINT "order_lines_order_id_line_number_pk" PRIMARY KEY("order_id","line_number"),
	CONSTRAINT "order_lines_quantity_check" CHECK ("order_lines"."quantity" between 1 and 99999 and "order_lines"."quantity" % "order_lines"."pack_size" = 0)
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"closet_id" uuid NOT NULL,
	"session_id" uuid,
	"created_by" uuid NOT NULL,
	"status" "order_status" NOT NULL,
	"status_reason" text,
	"storefront_order_ref" text,
	"purchase_order_number" text,
	"currency" text NOT NULL,
	"acknowledged_at" timestamp (3) with time zone,
	"send_lease_expires_at" timestamp (3) with time zone,
	"confirmations" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closet_items" ADD CONSTRAINT "closet_items_closet_id_closets_id_fk" FOREIGN KEY ("closet_id") REFERENCES "public"."closets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closet_items" ADD CONSTRAINT "closet_items_catalog_item_id_catalog_items_id_fk" FOREIGN KEY ("catalog_item_id") REFERENCES "public"."catalog_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closets" ADD CONSTRAINT "closets_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "count_sessions" ADD CONSTRAINT "count_sessions_closet_id_closets_id_fk" FOREIGN KEY ("closet_id") REFERENCES "public"."closets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "count_sessions" ADD CONSTRAINT "count_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "latest_quantities" ADD CONSTRAINT "latest_quantities_closet_id_closets_id_fk" FOREIGN KEY ("closet_id") REFERENCES "public"."closets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "latest_quantities" ADD CONSTRAINT "latest_quantities_catalog_item_id_catalog_items_id_fk" FOREIGN KEY ("catalog_item_id") REFERENCES "public"."catalog_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_catalog_item_id_catalog_items_id_fk" FOREIGN KEY ("catalog_item_id") REFERENCES "public"."catalog_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_closet_id_closets_id_fk" FOREIGN KEY ("closet_id") REFERENCES "public"."closets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_session_id_count_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."count_sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "refresh_tokens_family_index" ON "refresh_tokens" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_user_index" ON "refresh_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "catalog_items_barcode_index" ON "catalog_items" USING btree ("barcode") WHERE "catalog_items"."barcode" is not null;--> statement-breakpoint
CREATE INDEX "catalog_items_pack_barcode_index" ON "catalog_items" USING btree ("pack_barcode") WHERE "catalog_items"."pack_barcode" is not null;--> statement-breakpoint
CREATE INDEX "catalog_items_search_index" ON "catalog_items" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "closet_items_active_index" ON "closet_items" USING btree ("closet_id") WHERE "closet_items"."active";--> statement-breakpoint
CREATE INDEX "count_sessions_closet_index" ON "count_sessions" USING btree ("closet_id","submitted_at","id");--> statement-breakpoint
CREATE INDEX "orders_account_index" ON "orders" USING btree ("account_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_closet_index" ON "orders" USING btree ("closet_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_session_index" ON "orders" USING btree ("session_id");