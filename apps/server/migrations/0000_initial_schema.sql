CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_family_hash" text NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"rotated_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_family_hash_unique" UNIQUE("token_family_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"is_email_confirmed" boolean DEFAULT false NOT NULL,
	"password_hash" text NOT NULL,
	"display_name" text NOT NULL,
	"ui_language" text DEFAULT 'en' NOT NULL,
	"role" text DEFAULT 'diner' NOT NULL,
	"restaurant_id" uuid,
	"can_manage_restaurant" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_staff_has_restaurant" CHECK (("users"."role" = 'staff') = ("users"."restaurant_id" IS NOT NULL)),
	CONSTRAINT "users_manager_is_staff" CHECK ("users"."role" = 'staff' OR NOT "users"."can_manage_restaurant")
);
--> statement-breakpoint
CREATE TABLE "loyalty_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"short_code_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"bound_restaurant_id" uuid,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "loyalty_tokens_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "loyalty_tokens_short_code_hash_unique" UNIQUE("short_code_hash")
);
--> statement-breakpoint
CREATE TABLE "stamp_cards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"restaurant_id" uuid NOT NULL,
	"stamps" integer DEFAULT 0 NOT NULL,
	"stamps_for_reward" integer NOT NULL,
	"rewards_ready" integer DEFAULT 0 NOT NULL,
	"event_count" integer DEFAULT 0 NOT NULL,
	"last_visit_at" timestamp with time zone,
	"last_added_at" timestamp with time zone,
	CONSTRAINT "stamp_cards_balance_range" CHECK ("stamp_cards"."stamps" >= 0 AND "stamp_cards"."stamps" < "stamp_cards"."stamps_for_reward" AND "stamp_cards"."rewards_ready" >= 0)
);
--> statement-breakpoint
CREATE TABLE "stamp_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"card_id" uuid NOT NULL,
	"sequence_number" integer NOT NULL,
	"staff_user_id" uuid,
	"type" text NOT NULL,
	"delta" integer NOT NULL,
	"restaurant_target" integer NOT NULL,
	"reversed_event_id" uuid,
	"loyalty_token_id" uuid,
	"stamps" integer NOT NULL,
	"stamps_for_reward" integer NOT NULL,
	"rewards_ready" integer NOT NULL,
	"idempotency_key_hash" text,
	"request_hash" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mailed_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"purpose" text NOT NULL,
	"email" text NOT NULL,
	"language" text NOT NULL,
	"user_id" uuid,
	"restaurant_id" uuid,
	"payload" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"token_hash" text,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "mailed_links_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "menu_drafts" (
	"restaurant_id" uuid PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL,
	"menu" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "menu_publications" (
	"restaurant_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"publisher_id" uuid,
	"published_at" timestamp with time zone NOT NULL,
	"changes" jsonb NOT NULL,
	CONSTRAINT "menu_publications_restaurant_id_version_pk" PRIMARY KEY("restaurant_id","version")
);
--> statement-breakpoint
CREATE TABLE "menu_responses" (
	"menu_id" uuid NOT NULL,
	"language" text NOT NULL,
	"cache_key" text NOT NULL,
	"etag" text NOT NULL,
	"gzip_body" "bytea" NOT NULL,
	CONSTRAINT "menu_responses_menu_id_language_pk" PRIMARY KEY("menu_id","language")
);
--> statement-breakpoint
CREATE TABLE "published_menus" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"restaurant_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"content" jsonb NOT NULL,
	"published_at" timestamp with time zone NOT NULL,
	CONSTRAINT "published_menus_restaurant_id_unique" UNIQUE("restaurant_id")
);
--> statement-breakpoint
CREATE TABLE "diet_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"profile" jsonb NOT NULL,
	"revision" uuid NOT NULL,
	"previous_revisions" uuid[] NOT NULL,
	"consented_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "restaurants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"menu_code" text NOT NULL,
	"menu_language" text NOT NULL,
	"currency" text NOT NULL,
	"stamps_for_reward" integer NOT NULL,
	"reward_text" text NOT NULL,
	"suspended_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "restaurants_menu_code_unique" UNIQUE("menu_code"),
	CONSTRAINT "restaurants_stamps_for_reward_range" CHECK ("restaurants"."stamps_for_reward" BETWEEN 3 AND 20)
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_restaurant_id_restaurants_id_fk" FOREIGN KEY ("restaurant_id") REFERENCES "public"."restaurants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loyalty_tokens" ADD CONSTRAINT "loyalty_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stamp_cards" ADD CONSTRAINT "stamp_cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stamp_cards" ADD CONSTRAINT "stamp_cards_restaurant_id_restaurants_id_fk" FOREIGN KEY ("restaurant_id") REFERENCES "public"."restaurants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stamp_events" ADD CONSTRAINT "stamp_events_card_id_stamp_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."stamp_cards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stamp_events" ADD CONSTRAINT "stamp_events_staff_user_id_users_id_fk" FOREIGN KEY ("staff_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailed_links" ADD CONSTRAINT "mailed_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailed_links" ADD CONSTRAINT "mailed_links_restaurant_id_restaurants_id_fk" FOREIGN KEY ("restaurant_id") REFERENCES "public"."restaurants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_drafts" ADD CONSTRAINT "menu_drafts_restaurant_id_restaurants_id_fk" FOREIGN KEY ("restaurant_id") REFERENCES "public"."restaurants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_publications" ADD CONSTRAINT "menu_publications_restaurant_id_restaurants_id_fk" FOREIGN KEY ("restaurant_id") REFERENCES "public"."restaurants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_publications" ADD CONSTRAINT "menu_publications_publisher_id_users_id_fk" FOREIGN KEY ("publisher_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_responses" ADD CONSTRAINT "menu_responses_menu_id_published_menus_id_fk" FOREIGN KEY ("menu_id") REFERENCES "public"."published_menus"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "published_menus" ADD CONSTRAINT "published_menus_restaurant_id_restaurants_id_fk" FOREIGN KEY ("restaurant_id") REFERENCES "public"."restaurants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diet_profiles" ADD CONSTRAINT "diet_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_restaurant_id_index" ON "users" USING btree ("restaurant_id");--> statement-breakpoint
CREATE INDEX "loyalty_tokens_user_id_index" ON "loyalty_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "stamp_cards_user_restaurant_unique" ON "stamp_cards" USING btree ("user_id","restaurant_id");--> statement-breakpoint
CREATE UNIQUE INDEX "stamp_events_card_sequence_unique" ON "stamp_events" USING btree ("card_id","sequence_number");--> statement-breakpoint
CREATE UNIQUE INDEX "stamp_events_idempotency_key_unique" ON "stamp_events" USING btree ("idempotency_key_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "stamp_events_reversed_event_unique" ON "stamp_events" USING btree ("reversed_event_id") WHERE "stamp_events"."reversed_event_id" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "stamp_events_staff_user_id_index" ON "stamp_events" USING btree ("staff_user_id");--> statement-breakpoint
CREATE INDEX "mailed_links_email_index" ON "mailed_links" USING btree ("email");--> statement-breakpoint
CREATE INDEX "mailed_links_user_id_index" ON "mailed_links" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "mailed_links_restaurant_id_index" ON "mailed_links" USING btree ("restaurant_id");--> statement-breakpoint
CREATE INDEX "menu_publications_publisher_id_index" ON "menu_publications" USING btree ("publisher_id");--> statement-breakpoint
-- Not generated: drizzle-kit has no option for unlogged tables.
ALTER TABLE "rate_limit_counters" SET UNLOGGED;
