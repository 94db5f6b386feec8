ALTER TABLE "count_lines" DROP CONSTRAINT "count_lines_session_id_count_sessions_id_fk";
--> statement-breakpoint
ALTER TABLE "count_lines" DROP CONSTRAINT "count_lines_catalog_item_id_catalog_items_id_fk";
--> statement-breakpoint
ALTER TABLE "catalog_items" drop column "search_vector";--> statement-breakpoint
ALTER TABLE "catalog_items" ADD COLUMN "search_vector" "tsvector" GENERATED ALWAYS AS (to_tsvector('simple', regexp_replace(regexp_replace(normalize(id || ' ' || regexp_replace(id, '[^[:alnum:]]', '', 'g') || ' ' || description, nfd), '[\u0300-\u036f]', '', 'g'), '[^[:alnum:]]+', ' ', 'g'))) STORED;--> statement-breakpoint
CREATE INDEX "catalog_items_search_index" ON "catalog_items" USING gin ("search_vector");
