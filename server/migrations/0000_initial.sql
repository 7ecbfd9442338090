CREATE TYPE "public"."board_kind" AS ENUM('report', 'minutes', 'coop', 'family', 'notice', 'anonymous');--> statement-breakpoint
CREATE TYPE "public"."capture_state" AS ENUM('queued', 'recognising', 'review', 'failed', 'saved', 'discarded');--> statement-breakpoint
CREATE TYPE "public"."card_source" AS ENUM('camera', 'gallery', 'contacts', 'manual', 'exchange');--> statement-breakpoint
CREATE TYPE "public"."request_state" AS ENUM('open', 'approved', 'refused');--> statement-breakpoint
CREATE TYPE "public"."share_scope" AS ENUM('private', 'lead', 'team', 'company', 'custom');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('member', 'lead', 'admin', 'hqAdmin');--> statement-breakpoint
CREATE TYPE "public"."user_status" AS ENUM('pending', 'active', 'suspended', 'refused', 'left');--> statement-breakpoint
CREATE TYPE "public"."exchange_state" AS ENUM('sent', 'accepted', 'declined');--> statement-breakpoint
CREATE SEQUENCE "public"."card_changes" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "add_ons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"company_id" uuid NOT NULL,
	"service" text,
	"label" text DEFAULT '' NOT NULL,
	"icon_url" text,
	"deep_link" text,
	"ios_store_url" text,
	"android_store_url" text,
	"web_url" text,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "boards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"kind" "board_kind" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "post_attachments" (
	"post_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"key" uuid NOT NULL,
	CONSTRAINT "post_attachments_post_id_position_pk" PRIMARY KEY("post_id","position")
);
--> statement-breakpoint
CREATE TABLE "post_readers" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"board_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"unread" boolean NOT NULL,
	CONSTRAINT "post_readers_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"company_id" uuid NOT NULL,
	"board_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"anonymous" boolean NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"card_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "captures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"user_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"batch_id" uuid,
	"source" text NOT NULL,
	"photo_key" uuid NOT NULL,
	"image_key" uuid NOT NULL,
	"state" "capture_state" NOT NULL,
	"error" text,
	"ocr_json" jsonb,
	"match_keys" uuid[],
	"card_id" uuid,
	"priority" integer NOT NULL,
	"attempts" integer NOT NULL,
	"lease_until" timestamp(3) with time zone,
	"finished_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "recognitions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_history" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"card_id" uuid NOT NULL,
	"editor_id" uuid NOT NULL,
	"edit_key" uuid NOT NULL,
	"edited_at" timestamp(3) with time zone NOT NULL,
	"lost" boolean NOT NULL,
	"changes" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"company_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"share_scope" "share_scope" NOT NULL,
	"source" "card_source" NOT NULL,
	"change_no" bigint DEFAULT nextval('card_changes') NOT NULL,
	"written_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"in_owners_book" boolean NOT NULL,
	"erased" boolean DEFAULT false NOT NULL,
	"deleted" boolean GENERATED ALWAYS AS (deleted_at is not null) STORED NOT NULL,
	"full_text" text NOT NULL,
	"open_text" text NOT NULL,
	"shared_with" uuid[] DEFAULT '{}' NOT NULL,
	"added_by" uuid[] DEFAULT '{}' NOT NULL,
	"bookmarked_by" uuid[] DEFAULT '{}' NOT NULL,
	"sort_key" text NOT NULL,
	"name" text NOT NULL,
	"company_name" text NOT NULL,
	"dept" text,
	"title" text,
	"mobile" text,
	"email" text,
	"phone" text,
	"fax" text,
	"address" text,
	"web" text,
	"memo" text,
	"tags" text[] NOT NULL,
	"image_key" uuid,
	"photo_key" uuid,
	"dup_of_id" uuid,
	"deleted_at" timestamp(3) with time zone,
	"mobile_key" uuid,
	"email_key" uuid,
	"name_and_company_key" uuid,
	"company_key" uuid,
	"field_times" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "share_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"card_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"requester_id" uuid NOT NULL,
	"state" "request_state" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"phone" text NOT NULL,
	CONSTRAINT "accounts_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"biz_no" text NOT NULL,
	"name" text NOT NULL,
	"parent_id" uuid,
	"logo_url" text,
	"bg_url" text,
	"intro_text" text,
	"points_per_new_card" integer DEFAULT 0 NOT NULL,
	"closed_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"lead_user_id" uuid
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"auth_uid" uuid,
	"home_user_id" uuid,
	"company_id" uuid NOT NULL,
	"team_id" uuid,
	"name" text NOT NULL,
	"phone" text,
	"role" "role" DEFAULT 'member' NOT NULL,
	"status" "user_status" DEFAULT 'pending' NOT NULL,
	"points" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "phone_codes" (
	"phone" text PRIMARY KEY NOT NULL,
	"salt" text NOT NULL,
	"hash" text NOT NULL,
	"attempts" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"token_hash" text NOT NULL,
	"account_id" uuid NOT NULL,
	"seat_id" uuid,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "exchange_receipts" (
	"exchange_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"card_id" uuid,
	"unsettled" jsonb,
	CONSTRAINT "exchange_receipts_exchange_id_user_id_pk" PRIMARY KEY("exchange_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "exchanges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"from_user_id" uuid NOT NULL,
	"to_user_id" uuid NOT NULL,
	"state" "exchange_state" DEFAULT 'sent' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "my_cards" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"contact" jsonb NOT NULL,
	"public_searchable" boolean NOT NULL,
	"search_text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "form_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"company_id" uuid NOT NULL,
	"folder" text NOT NULL,
	"key" uuid NOT NULL,
	CONSTRAINT "form_files_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "quotas" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"name" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"image_type" text,
	"clean" boolean DEFAULT false NOT NULL,
	"attached" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"company_id" uuid NOT NULL,
	"hash" text NOT NULL,
	"label" text NOT NULL,
	"ending" text NOT NULL,
	"revoked" boolean DEFAULT false NOT NULL,
	CONSTRAINT "api_keys_hash_unique" UNIQUE("hash")
);
--> statement-breakpoint
CREATE TABLE "point_ledger" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"user_id" uuid NOT NULL,
	"card_id" uuid NOT NULL,
	"amount" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"company_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"action" text NOT NULL,
	"details" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "add_ons" ADD CONSTRAINT "add_ons_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boards" ADD CONSTRAINT "boards_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_attachments" ADD CONSTRAINT "post_attachments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_readers" ADD CONSTRAINT "post_readers_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_board_id_boards_id_fk" FOREIGN KEY ("board_id") REFERENCES "public"."boards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "captures" ADD CONSTRAINT "captures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recognitions" ADD CONSTRAINT "recognitions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_history" ADD CONSTRAINT "card_history_card_id_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."cards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_requests" ADD CONSTRAINT "share_requests_card_id_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."cards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_requests" ADD CONSTRAINT "share_requests_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_parent_id_companies_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."companies"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_lead_user_id_users_id_fk" FOREIGN KEY ("lead_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_auth_uid_accounts_id_fk" FOREIGN KEY ("auth_uid") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_home_user_id_users_id_fk" FOREIGN KEY ("home_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_seat_id_users_id_fk" FOREIGN KEY ("seat_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exchange_receipts" ADD CONSTRAINT "exchange_receipts_exchange_id_exchanges_id_fk" FOREIGN KEY ("exchange_id") REFERENCES "public"."exchanges"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exchanges" ADD CONSTRAINT "exchanges_from_user_id_my_cards_user_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."my_cards"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exchanges" ADD CONSTRAINT "exchanges_to_user_id_my_cards_user_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."my_cards"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "my_cards" ADD CONSTRAINT "my_cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "my_cards" ADD CONSTRAINT "my_cards_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "form_files" ADD CONSTRAINT "form_files_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_ledger" ADD CONSTRAINT "point_ledger_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "add_ons_company_id_index" ON "add_ons" USING btree ("company_id");--> statement-breakpoint
CREATE UNIQUE INDEX "boards_company_id_kind_index" ON "boards" USING btree ("company_id","kind");--> statement-breakpoint
CREATE INDEX "comments_post_id_created_at_id_index" ON "comments" USING btree ("post_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "post_attachments_key_index" ON "post_attachments" USING btree ("key");--> statement-breakpoint
CREATE INDEX "post_readers_user_id_created_at_post_id_index" ON "post_readers" USING btree ("user_id","created_at","post_id");--> statement-breakpoint
CREATE INDEX "post_readers_user_id_board_id_created_at_post_id_index" ON "post_readers" USING btree ("user_id","board_id","created_at","post_id");--> statement-breakpoint
CREATE INDEX "post_readers_unread" ON "post_readers" USING btree ("user_id","created_at","post_id","board_id") WHERE "post_readers"."unread";--> statement-breakpoint
CREATE UNIQUE INDEX "posts_company_id_created_at_index" ON "posts" USING btree ("company_id","created_at");--> statement-breakpoint
CREATE INDEX "posts_board_id_index" ON "posts" USING btree ("board_id");--> statement-breakpoint
CREATE INDEX "posts_author_id_index" ON "posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "captures_user_id_created_at_id_index" ON "captures" USING btree ("user_id","created_at","id") WHERE "captures"."finished_at" is null;--> statement-breakpoint
CREATE INDEX "captures_batch_id_index" ON "captures" USING btree ("batch_id");--> statement-breakpoint
CREATE INDEX "captures_photo_key_index" ON "captures" USING btree ("photo_key");--> statement-breakpoint
CREATE INDEX "captures_image_key_index" ON "captures" USING btree ("image_key");--> statement-breakpoint
CREATE INDEX "captures_lease_until_index" ON "captures" USING btree ("lease_until") WHERE "captures"."lease_until" is not null;--> statement-breakpoint
CREATE INDEX "captures_finished_at_index" ON "captures" USING btree ("finished_at") WHERE "captures"."ocr_json" is not null;--> statement-breakpoint
CREATE INDEX "recognitions_user_id_created_at_index" ON "recognitions" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "card_history_card_id_edit_key_lost_index" ON "card_history" USING btree ("card_id","edit_key","lost");--> statement-breakpoint
CREATE INDEX "cards_company_id_change_no_index" ON "cards" USING btree ("company_id","change_no");--> statement-breakpoint
CREATE INDEX "cards_company_id_created_at_id_index" ON "cards" USING btree ("company_id","created_at","id") WHERE not "cards"."deleted";--> statement-breakpoint
CREATE INDEX "cards_by_name" ON "cards" USING btree ("company_id","sort_key" collate "C","id") WHERE not "cards"."deleted";--> statement-breakpoint
CREATE INDEX "cards_by_owner" ON "cards" USING btree ("owner_id","created_at","id","share_scope","in_owners_book") WHERE not "cards"."deleted";--> statement-breakpoint
CREATE INDEX "cards_by_owner_and_name" ON "cards" USING btree ("owner_id","sort_key" collate "C","id") WHERE not "cards"."deleted";--> statement-breakpoint
CREATE INDEX "cards_open_to_company" ON "cards" USING btree ("company_id","created_at","id") WHERE not "cards"."deleted" and "cards"."share_scope" = 'company';--> statement-breakpoint
CREATE INDEX "cards_by_list_entry" ON "cards" USING gin ("shared_with","bookmarked_by","tags") WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "cards_company_key_index" ON "cards" USING btree ("company_key");--> statement-breakpoint
CREATE INDEX "cards_mobile_key_index" ON "cards" USING btree ("mobile_key") WHERE "cards"."mobile_key" is not null;--> statement-breakpoint
CREATE INDEX "cards_email_key_index" ON "cards" USING btree ("email_key") WHERE "cards"."email_key" is not null;--> statement-breakpoint
CREATE INDEX "cards_name_and_company_key_index" ON "cards" USING btree ("name_and_company_key") WHERE "cards"."name_and_company_key" is not null;--> statement-breakpoint
CREATE INDEX "cards_image_key_index" ON "cards" USING btree ("image_key") WHERE "cards"."image_key" is not null;--> statement-breakpoint
CREATE INDEX "cards_photo_key_index" ON "cards" USING btree ("photo_key") WHERE "cards"."photo_key" is not null;--> statement-breakpoint
CREATE INDEX "cards_deleted_at_index" ON "cards" USING btree ("deleted_at") WHERE "cards"."deleted_at" is not null and not "cards"."erased";--> statement-breakpoint
CREATE INDEX "share_requests_card_id_requester_id_index" ON "share_requests" USING btree ("card_id","requester_id");--> statement-breakpoint
CREATE INDEX "share_requests_requester_id_created_at_index" ON "share_requests" USING btree ("requester_id","created_at");--> statement-breakpoint
CREATE INDEX "share_requests_company_id_state_index" ON "share_requests" USING btree ("company_id","state");--> statement-breakpoint
CREATE UNIQUE INDEX "companies_biz_no_index" ON "companies" USING btree ("biz_no") WHERE "companies"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "companies_parent_id_index" ON "companies" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "teams_company_id_index" ON "teams" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "teams_lead_user_id_index" ON "teams" USING btree ("lead_user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_auth_uid_index" ON "users" USING btree ("auth_uid");--> statement-breakpoint
CREATE UNIQUE INDEX "users_home_user_id_company_id_index" ON "users" USING btree ("home_user_id","company_id");--> statement-breakpoint
CREATE INDEX "users_company_id_index" ON "users" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "users_team_id_index" ON "users" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sessions_seat_id_index" ON "sessions" USING btree ("seat_id");--> statement-breakpoint
CREATE INDEX "exchange_receipts_user_id_index" ON "exchange_receipts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "exchanges_from_user_id_created_at_id_index" ON "exchanges" USING btree ("from_user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "exchanges_to_user_id_created_at_id_index" ON "exchanges" USING btree ("to_user_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "exchanges_one_open_per_pair" ON "exchanges" USING btree (least("from_user_id", "to_user_id"),greatest("from_user_id", "to_user_id")) WHERE "exchanges"."state" = 'sent';--> statement-breakpoint
CREATE INDEX "my_cards_account_id_index" ON "my_cards" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "form_files_company_id_folder_created_at_id_index" ON "form_files" USING btree ("company_id","folder","created_at","id");--> statement-breakpoint
CREATE INDEX "media_created_at_index" ON "media" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "api_keys_company_id_index" ON "api_keys" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "point_ledger_user_id_created_at_id_index" ON "point_ledger" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "point_ledger_card_id_index" ON "point_ledger" USING btree ("card_id");--> statement-breakpoint
CREATE INDEX "records_company_id_created_at_id_index" ON "records" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "records_actor_id_index" ON "records" USING btree ("actor_id");