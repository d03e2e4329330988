ALTER TABLE "feeds" ADD COLUMN "uneaten_kcal" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "foods" ADD COLUMN "energy_is_estimate" boolean DEFAULT false NOT NULL;