CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token" text,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "mailed_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mailed_codes_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "nonces" (
	"hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"id" text NOT NULL,
	"user_id" uuid,
	"is_test" boolean DEFAULT false NOT NULL,
	"refunded" boolean NOT NULL,
	"stated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "purchases_store_id_pk" PRIMARY KEY("store","id")
);
--> statement-breakpoint
CREATE TABLE "revocations" (
	"refresh_token" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"display_name" text DEFAULT '' NOT NULL,
	"avatar_url" text,
	"premium" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "answers" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"request_id" uuid NOT NULL,
	"document_id" uuid,
	CONSTRAINT "answers_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "asked_members" (
	"group_id" uuid NOT NULL,
	"parent_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"member_id" uuid NOT NULL,
	CONSTRAINT "asked_members_group_id_parent_id_position_pk" PRIMARY KEY("group_id","parent_id","position")
);
--> statement-breakpoint
CREATE TABLE "document_requests" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"title" text NOT NULL,
	CONSTRAINT "document_requests_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"title" text NOT NULL,
	"kind" text NOT NULL,
	"event_id" uuid,
	"expense_id" uuid,
	"file_ref" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"uploaded_by" uuid NOT NULL,
	CONSTRAINT "documents_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "applied_writes" (
	"group_id" uuid NOT NULL,
	"write_id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	CONSTRAINT "applied_writes_group_id_write_id_pk" PRIMARY KEY("group_id","write_id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"currency" text NOT NULL,
	"tools" jsonb NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"default_split" jsonb,
	"revision" integer DEFAULT 0 NOT NULL,
	"heads" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"live_counts" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"group_id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	CONSTRAINT "invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"group_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"guest_name" text,
	"status" text DEFAULT 'active' NOT NULL,
	"join_order" integer NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone,
	"exclude_from_requests" boolean DEFAULT false NOT NULL,
	"balance_minor" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "memberships_group_id_id_pk" PRIMARY KEY("group_id","id"),
	CONSTRAINT "memberships_one_seat_each" UNIQUE("user_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "activity" (
	"group_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"topic" text NOT NULL,
	"action" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"before" json,
	"after" json,
	CONSTRAINT "activity_group_id_revision_pk" PRIMARY KEY("group_id","revision")
);
--> statement-breakpoint
CREATE TABLE "expense_payers" (
	"group_id" uuid NOT NULL,
	"parent_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"member_id" uuid NOT NULL,
	"paid_minor" integer NOT NULL,
	CONSTRAINT "expense_payers_group_id_parent_id_position_pk" PRIMARY KEY("group_id","parent_id","position")
);
--> statement-breakpoint
CREATE TABLE "expense_shares" (
	"group_id" uuid NOT NULL,
	"parent_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"member_id" uuid NOT NULL,
	"value" integer NOT NULL,
	"owed_minor" integer NOT NULL,
	CONSTRAINT "expense_shares_group_id_parent_id_position_pk" PRIMARY KEY("group_id","parent_id","position")
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"amount_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"category" text NOT NULL,
	"split_mode" text NOT NULL,
	"foreign" jsonb,
	"note" text,
	"date" date NOT NULL,
	"schedule_id" uuid,
	CONSTRAINT "expenses_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "repayments" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"from_id" uuid NOT NULL,
	"to_id" uuid NOT NULL,
	"amount_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "repayments_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "schedule_payers" (
	"group_id" uuid NOT NULL,
	"parent_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"member_id" uuid NOT NULL,
	"paid_minor" integer NOT NULL,
	CONSTRAINT "schedule_payers_group_id_parent_id_position_pk" PRIMARY KEY("group_id","parent_id","position")
);
--> statement-breakpoint
CREATE TABLE "schedule_shares" (
	"group_id" uuid NOT NULL,
	"parent_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"member_id" uuid NOT NULL,
	"value" integer NOT NULL,
	CONSTRAINT "schedule_shares_group_id_parent_id_position_pk" PRIMARY KEY("group_id","parent_id","position")
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"amount_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"category" text NOT NULL,
	"split_mode" text NOT NULL,
	"foreign" jsonb,
	"note" text,
	"frequency" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"time_zone" text NOT NULL,
	"posted_through" date,
	"next_date" date,
	"paused" boolean NOT NULL,
	CONSTRAINT "schedules_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "places" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address" text,
	"category" text NOT NULL,
	"note" text,
	CONSTRAINT "places_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"title" text NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"all_day" boolean NOT NULL,
	"place_id" uuid,
	"notes" text,
	CONSTRAINT "events_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	CONSTRAINT "notes_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "polls" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"question" text NOT NULL,
	"options" jsonb NOT NULL,
	"multi" boolean NOT NULL,
	"closes_at" timestamp (3) with time zone,
	"status" text NOT NULL,
	CONSTRAINT "polls_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "shopping_items" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"field_stamps" jsonb NOT NULL,
	"name" text NOT NULL,
	"quantity" numeric NOT NULL,
	"unit" text,
	"position" bigint NOT NULL,
	"checked" boolean NOT NULL,
	"checked_by" uuid,
	"checked_at" timestamp (3) with time zone,
	CONSTRAINT "shopping_items_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "stops" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"event_id" uuid,
	"place_id" uuid NOT NULL,
	"order" bigint NOT NULL,
	CONSTRAINT "stops_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"field_stamps" jsonb NOT NULL,
	"title" text NOT NULL,
	"assignee_id" uuid,
	"due" date,
	"done" boolean NOT NULL,
	"done_at" timestamp (3) with time zone,
	CONSTRAINT "tasks_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"poll_id" uuid NOT NULL,
	"option_ids" jsonb NOT NULL,
	CONSTRAINT "votes_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_created_by_fk" FOREIGN KEY ("group_id","created_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_updated_by_fk" FOREIGN KEY ("group_id","updated_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_request_id_fk" FOREIGN KEY ("group_id","request_id") REFERENCES "public"."document_requests"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_document_id_fk" FOREIGN KEY ("group_id","document_id") REFERENCES "public"."documents"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "asked_members" ADD CONSTRAINT "asked_members_parent_id_fk" FOREIGN KEY ("group_id","parent_id") REFERENCES "public"."document_requests"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "asked_members" ADD CONSTRAINT "asked_members_member_id_fk" FOREIGN KEY ("group_id","member_id") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_requests" ADD CONSTRAINT "document_requests_created_by_fk" FOREIGN KEY ("group_id","created_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_requests" ADD CONSTRAINT "document_requests_updated_by_fk" FOREIGN KEY ("group_id","updated_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_created_by_fk" FOREIGN KEY ("group_id","created_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_updated_by_fk" FOREIGN KEY ("group_id","updated_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_event_id_fk" FOREIGN KEY ("group_id","event_id") REFERENCES "public"."events"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_expense_id_fk" FOREIGN KEY ("group_id","expense_id") REFERENCES "public"."expenses"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_uploaded_by_fk" FOREIGN KEY ("group_id","uploaded_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_writes" ADD CONSTRAINT "applied_writes_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_actor_id_fk" FOREIGN KEY ("group_id","actor_id") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expense_payers" ADD CONSTRAINT "expense_payers_parent_id_fk" FOREIGN KEY ("group_id","parent_id") REFERENCES "public"."expenses"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expense_payers" ADD CONSTRAINT "expense_payers_member_id_fk" FOREIGN KEY ("group_id","member_id") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expense_shares" ADD CONSTRAINT "expense_shares_parent_id_fk" FOREIGN KEY ("group_id","parent_id") REFERENCES "public"."expenses"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expense_shares" ADD CONSTRAINT "expense_shares_member_id_fk" FOREIGN KEY ("group_id","member_id") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_created_by_fk" FOREIGN KEY ("group_id","created_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_updated_by_fk" FOREIGN KEY ("group_id","updated_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_schedule_id_fk" FOREIGN KEY ("group_id","schedule_id") REFERENCES "public"."schedules"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repayments" ADD CONSTRAINT "repayments_created_by_fk" FOREIGN KEY ("group_id","created_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repayments" ADD CONSTRAINT "repayments_updated_by_fk" FOREIGN KEY ("group_id","updated_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repayments" ADD CONSTRAINT "repayments_from_id_fk" FOREIGN KEY ("group_id","from_id") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repayments" ADD CONSTRAINT "repayments_to_id_fk" FOREIGN KEY ("group_id","to_id") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_payers" ADD CONSTRAINT "schedule_payers_parent_id_fk" FOREIGN KEY ("group_id","parent_id") REFERENCES "public"."schedules"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_payers" ADD CONSTRAINT "schedule_payers_member_id_fk" FOREIGN KEY ("group_id","member_id") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_shares" ADD CONSTRAINT "schedule_shares_parent_id_fk" FOREIGN KEY ("group_id","parent_id") REFERENCES "public"."schedules"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_shares" ADD CONSTRAINT "schedule_shares_member_id_fk" FOREIGN KEY ("group_id","member_id") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_created_by_fk" FOREIGN KEY ("group_id","created_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_updated_by_fk" FOREIGN KEY ("group_id","updated_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_created_by_fk" FOREIGN KEY ("group_id","created_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_updated_by_fk" FOREIGN KEY ("group_id","updated_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_created_by_fk" FOREIGN KEY ("group_id","created_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_updated_by_fk" FOREIGN KEY ("group_id","updated_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_place_id_fk" FOREIGN KEY ("group_id","place_id") REFERENCES "public"."places"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_created_by_fk" FOREIGN KEY ("group_id","created_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_updated_by_fk" FOREIGN KEY ("group_id","updated_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "polls" ADD CONSTRAINT "polls_created_by_fk" FOREIGN KEY ("group_id","created_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "polls" ADD CONSTRAINT "polls_updated_by_fk" FOREIGN KEY ("group_id","updated_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_items" ADD CONSTRAINT "shopping_items_created_by_fk" FOREIGN KEY ("group_id","created_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_items" ADD CONSTRAINT "shopping_items_updated_by_fk" FOREIGN KEY ("group_id","updated_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_items" ADD CONSTRAINT "shopping_items_checked_by_fk" FOREIGN KEY ("group_id","checked_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "stops_created_by_fk" FOREIGN KEY ("group_id","created_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "stops_updated_by_fk" FOREIGN KEY ("group_id","updated_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "stops_event_id_fk" FOREIGN KEY ("group_id","event_id") REFERENCES "public"."events"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "stops_place_id_fk" FOREIGN KEY ("group_id","place_id") REFERENCES "public"."places"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_created_by_fk" FOREIGN KEY ("group_id","created_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_updated_by_fk" FOREIGN KEY ("group_id","updated_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_assignee_id_fk" FOREIGN KEY ("group_id","assignee_id") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_created_by_fk" FOREIGN KEY ("group_id","created_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_updated_by_fk" FOREIGN KEY ("group_id","updated_by") REFERENCES "public"."memberships"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_poll_id_fk" FOREIGN KEY ("group_id","poll_id") REFERENCES "public"."polls"("group_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "answers_group_id_revision_index" ON "answers" USING btree ("group_id","revision") WHERE "answers"."revision" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "document_requests_group_id_revision_index" ON "document_requests" USING btree ("group_id","revision") WHERE "document_requests"."revision" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "documents_group_id_revision_index" ON "documents" USING btree ("group_id","revision") WHERE "documents"."revision" is not null;--> statement-breakpoint
CREATE INDEX "documents_expense_id_index" ON "documents" USING btree ("expense_id");--> statement-breakpoint
CREATE INDEX "activity_subject_id_index" ON "activity" USING btree ("subject_id");--> statement-breakpoint
CREATE UNIQUE INDEX "expenses_group_id_revision_index" ON "expenses" USING btree ("group_id","revision") WHERE "expenses"."revision" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "repayments_group_id_revision_index" ON "repayments" USING btree ("group_id","revision") WHERE "repayments"."revision" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "schedules_group_id_revision_index" ON "schedules" USING btree ("group_id","revision") WHERE "schedules"."revision" is not null;--> statement-breakpoint
CREATE INDEX "schedules_next_date_index" ON "schedules" USING btree ("next_date") WHERE not deleted and not paused;--> statement-breakpoint
CREATE UNIQUE INDEX "places_group_id_revision_index" ON "places" USING btree ("group_id","revision") WHERE "places"."revision" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "events_group_id_revision_index" ON "events" USING btree ("group_id","revision") WHERE "events"."revision" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "notes_group_id_revision_index" ON "notes" USING btree ("group_id","revision") WHERE "notes"."revision" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "polls_group_id_revision_index" ON "polls" USING btree ("group_id","revision") WHERE "polls"."revision" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "shopping_items_group_id_revision_index" ON "shopping_items" USING btree ("group_id","revision") WHERE "shopping_items"."revision" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "stops_group_id_revision_index" ON "stops" USING btree ("group_id","revision") WHERE "stops"."revision" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "tasks_group_id_revision_index" ON "tasks" USING btree ("group_id","revision") WHERE "tasks"."revision" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "votes_group_id_revision_index" ON "votes" USING btree ("group_id","revision") WHERE "votes"."revision" is not null;