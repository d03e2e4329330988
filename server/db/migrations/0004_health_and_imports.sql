ALTER TABLE "pets" ADD COLUMN "conditions" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "pets" ADD COLUMN "conditions_edited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "pets" ADD COLUMN "appetite_noted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "pets" ADD COLUMN "not_eating_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "pets" ADD COLUMN "loss_explained_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "weights" ADD COLUMN "import_id" uuid;--> statement-breakpoint
CREATE INDEX "weights_household_id_pet_id_at_index" ON "weights" USING btree ("household_id","pet_id","at");