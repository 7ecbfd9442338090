DROP INDEX "cards_by_list_entry";--> statement-breakpoint
ALTER TABLE "cards" ADD COLUMN "tag_keys" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
-- ICU lowers every alphabet as the server does, whatever the database's locale.
DO $$ BEGIN
	EXECUTE format(
		$sql$ UPDATE cards SET tag_keys = array(SELECT replace(lower(tag COLLATE %I), ' ', '') FROM unnest(tags) tag) WHERE tags <> '{}' $sql$,
		coalesce((SELECT collname FROM pg_collation WHERE collname = 'und-x-icu'), 'default')
	);
END $$;--> statement-breakpoint
CREATE INDEX "cards_by_list_entry" ON "cards" USING gin ("shared_with","bookmarked_by","tag_keys") WITH (gin_pending_list_limit=256);