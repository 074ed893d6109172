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
ALTER TABLE "menu_responses" ADD CONSTRAINT "menu_responses_menu_id_published_menus_id_fk" FOREIGN KEY ("menu_id") REFERENCES "public"."published_menus"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "published_menus" ADD CONSTRAINT "published_menus_restaurant_id_restaurants_id_fk" FOREIGN KEY ("restaurant_id") REFERENCES "public"."restaurants"("id") ON DELETE cascade ON UPDATE no action;