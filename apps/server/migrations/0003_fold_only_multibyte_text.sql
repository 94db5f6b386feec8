ALTER TABLE "catalog_items" drop column "search_vector";--> statement-breakpoint
ALTER TABLE "catalog_items" ADD COLUMN "search_vector" "tsvector" GENERATED ALWAYS AS (to_tsvector('simple', regexp_replace(case when octet_length(id || ' ' || description) = length(id || ' ' || description)
  then id || ' ' || description
  else regexp_replace(normalize(id || ' ' || description, nfd), '[\u0300-\u036f]', '', 'g') end, '[[:punct:]]', ' ', 'g') || ' ' || regexp_replace(id, '[[:punct:] ]', '', 'g'))) STORED;--> statement-breakpoint
CREATE INDEX "catalog_items_search_index" ON "catalog_items" USING gin ("search_vector");
