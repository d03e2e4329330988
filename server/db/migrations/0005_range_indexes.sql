DROP INDEX "assessments_household_id_revision_index";--> statement-breakpoint
DROP INDEX "feeds_household_id_revision_index";--> statement-breakpoint
DROP INDEX "feeds_household_id_at_index";--> statement-breakpoint
DROP INDEX "foods_household_id_revision_index";--> statement-breakpoint
DROP INDEX "milestones_household_id_revision_index";--> statement-breakpoint
DROP INDEX "plans_household_id_revision_index";--> statement-breakpoint
DROP INDEX "tombstones_household_id_revision_index";--> statement-breakpoint
DROP INDEX "weights_household_id_revision_index";--> statement-breakpoint
DROP INDEX "weights_household_id_pet_id_at_index";--> statement-breakpoint
CREATE INDEX "assessments_household_id_revision_index" ON "assessments" USING btree ("household_id","revision") WHERE "assessments"."revision" is not null;--> statement-breakpoint
CREATE INDEX "feeds_household_id_revision_index" ON "feeds" USING btree ("household_id","revision") WHERE "feeds"."revision" is not null;--> statement-breakpoint
CREATE INDEX "feeds_household_id_at_index" ON "feeds" USING btree ("household_id","at") WHERE "feeds"."at" is not null;--> statement-breakpoint
CREATE INDEX "foods_household_id_revision_index" ON "foods" USING btree ("household_id","revision") WHERE "foods"."revision" is not null;--> statement-breakpoint
CREATE INDEX "milestones_household_id_revision_index" ON "milestones" USING btree ("household_id","revision") WHERE "milestones"."revision" is not null;--> statement-breakpoint
CREATE INDEX "plans_household_id_revision_index" ON "plans" USING btree ("household_id","revision") WHERE "plans"."revision" is not null;--> statement-breakpoint
CREATE INDEX "tombstones_household_id_revision_index" ON "tombstones" USING btree ("household_id","revision") WHERE "tombstones"."revision" is not null;--> statement-breakpoint
CREATE INDEX "weights_household_id_revision_index" ON "weights" USING btree ("household_id","revision") WHERE "weights"."revision" is not null;--> statement-breakpoint
CREATE INDEX "weights_household_id_pet_id_at_index" ON "weights" USING btree ("household_id","pet_id","at") WHERE "weights"."at" is not null;