CREATE TABLE "identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_mails" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_mails_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"email" text NOT NULL,
	"token_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_in_mails_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"device_secret_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"subject_hash" text NOT NULL,
	"name" text NOT NULL,
	"attempts" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "throttles_subject_hash_name_pk" PRIMARY KEY("subject_hash","name")
);
--> statement-breakpoint
CREATE TABLE "households" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"time_zone" text NOT NULL,
	"pro_active" boolean DEFAULT false NOT NULL,
	"pro_expires_at" timestamp (3) with time zone,
	"assessments_used" integer DEFAULT 0 NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"household_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invites_household_id_id_pk" PRIMARY KEY("household_id","id"),
	CONSTRAINT "invites_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text,
	"display_name" text,
	"units" text NOT NULL,
	"household_id" uuid NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "applied_writes" (
	"household_id" uuid NOT NULL,
	"write_id" uuid NOT NULL,
	CONSTRAINT "applied_writes_household_id_write_id_pk" PRIMARY KEY("household_id","write_id")
);
--> statement-breakpoint
CREATE TABLE "assessments" (
	"household_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"user_id" uuid,
	"steps" smallint[],
	"score" smallint NOT NULL,
	"weight_id" uuid NOT NULL,
	"weight_kg" double precision NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "assessments_household_id_pet_id_id_pk" PRIMARY KEY("household_id","pet_id","id")
);
--> statement-breakpoint
CREATE TABLE "feeds" (
	"household_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"user_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	"note" text,
	"edited_at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"food_id" uuid,
	"food_name" text,
	"portion_amount" double precision,
	"portion_unit" text,
	"kcal" integer NOT NULL,
	"meal_number" smallint,
	CONSTRAINT "feeds_household_id_pet_id_id_pk" PRIMARY KEY("household_id","pet_id","id")
);
--> statement-breakpoint
CREATE TABLE "foods" (
	"household_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"kcal_per100g" double precision,
	"serving_unit" text,
	"serving_kcal" double precision,
	"on_menu" boolean NOT NULL,
	"fixed_amount" double precision,
	"fixed_unit" text,
	"edited_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "foods_household_id_pet_id_id_pk" PRIMARY KEY("household_id","pet_id","id")
);
--> statement-breakpoint
CREATE TABLE "pets" (
	"household_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"name" text NOT NULL,
	"species" text NOT NULL,
	"breed_id" text,
	"custom_min_kg" double precision,
	"custom_max_kg" double precision,
	"sex" text NOT NULL,
	"neutered" boolean NOT NULL,
	"birth_date" date,
	"birth_date_is_rough" boolean NOT NULL,
	"activity" text NOT NULL,
	"meals_per_day" smallint NOT NULL,
	"archived" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pets_household_id_id_pk" PRIMARY KEY("household_id","id")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"household_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"version" integer NOT NULL,
	"reason" text NOT NULL,
	"write_id" uuid,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"weight_id" uuid NOT NULL,
	"start_weight_kg" double precision NOT NULL,
	"goal_weight_kg" double precision,
	"direction" text NOT NULL,
	"weekly_rate_pct" double precision,
	"goal_date" date,
	"daily_kcal" integer NOT NULL,
	"grams_per_day" integer,
	"status" text NOT NULL,
	"method" text NOT NULL,
	"basis_kg" double precision NOT NULL,
	"base_kcal" double precision NOT NULL,
	"factor" double precision NOT NULL,
	"activity_factor" double precision NOT NULL,
	"breed_factor" double precision NOT NULL,
	"raised_to_floor" boolean NOT NULL,
	CONSTRAINT "plans_household_id_pet_id_id_pk" PRIMARY KEY("household_id","pet_id","id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"household_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"collection" text NOT NULL,
	CONSTRAINT "tombstones_household_id_pet_id_id_collection_pk" PRIMARY KEY("household_id","pet_id","id","collection")
);
--> statement-breakpoint
CREATE TABLE "weights" (
	"household_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"user_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	"note" text,
	"edited_at" timestamp (3) with time zone NOT NULL,
	"kg" double precision NOT NULL,
	CONSTRAINT "weights_household_id_pet_id_id_pk" PRIMARY KEY("household_id","pet_id","id")
);
--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_writes" ADD CONSTRAINT "applied_writes_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_household_id_pet_id_pets_household_id_id_fk" FOREIGN KEY ("household_id","pet_id") REFERENCES "public"."pets"("household_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feeds" ADD CONSTRAINT "feeds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feeds" ADD CONSTRAINT "feeds_household_id_pet_id_pets_household_id_id_fk" FOREIGN KEY ("household_id","pet_id") REFERENCES "public"."pets"("household_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "foods" ADD CONSTRAINT "foods_household_id_pet_id_pets_household_id_id_fk" FOREIGN KEY ("household_id","pet_id") REFERENCES "public"."pets"("household_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pets" ADD CONSTRAINT "pets_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_household_id_pet_id_pets_household_id_id_fk" FOREIGN KEY ("household_id","pet_id") REFERENCES "public"."pets"("household_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weights" ADD CONSTRAINT "weights_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weights" ADD CONSTRAINT "weights_household_id_pet_id_pets_household_id_id_fk" FOREIGN KEY ("household_id","pet_id") REFERENCES "public"."pets"("household_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_mails_email_index" ON "sign_in_mails" USING btree ("email");--> statement-breakpoint
CREATE INDEX "users_household_id_index" ON "users" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "assessments_household_id_revision_index" ON "assessments" USING btree ("household_id","revision");--> statement-breakpoint
CREATE INDEX "assessments_user_id_index" ON "assessments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "feeds_household_id_revision_index" ON "feeds" USING btree ("household_id","revision");--> statement-breakpoint
CREATE INDEX "feeds_user_id_index" ON "feeds" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "feeds_household_id_at_index" ON "feeds" USING btree ("household_id","at");--> statement-breakpoint
CREATE INDEX "foods_household_id_revision_index" ON "foods" USING btree ("household_id","revision");--> statement-breakpoint
CREATE INDEX "plans_household_id_revision_index" ON "plans" USING btree ("household_id","revision");--> statement-breakpoint
CREATE INDEX "tombstones_household_id_revision_index" ON "tombstones" USING btree ("household_id","revision");--> statement-breakpoint
CREATE INDEX "weights_household_id_revision_index" ON "weights" USING btree ("household_id","revision");--> statement-breakpoint
CREATE INDEX "weights_user_id_index" ON "weights" USING btree ("user_id");