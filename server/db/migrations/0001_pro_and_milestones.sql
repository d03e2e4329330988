CREATE TABLE "milestones" (
	"household_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"type" text NOT NULL,
	"reached_at" timestamp (3) with time zone NOT NULL,
	"weight_id" uuid NOT NULL,
	"mark_kg" double precision NOT NULL,
	"plan_version" integer NOT NULL,
	"withdrawn" boolean NOT NULL,
	"seen_by" uuid[] NOT NULL,
	CONSTRAINT "milestones_household_id_pet_id_id_pk" PRIMARY KEY("household_id","pet_id","id")
);
--> statement-breakpoint
ALTER TABLE "households" ADD COLUMN "purchased_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "households" ADD COLUMN "active_pet_id" uuid;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "review_weight_id" uuid;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "weekly_change_pct" double precision;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_household_id_pet_id_pets_household_id_id_fk" FOREIGN KEY ("household_id","pet_id") REFERENCES "public"."pets"("household_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "milestones_household_id_revision_index" ON "milestones" USING btree ("household_id","revision");