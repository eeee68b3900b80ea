CREATE TABLE "deleted_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"deleted_in_week" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "open_listings" (
	"check_id" uuid PRIMARY KEY NOT NULL,
	"listing" json NOT NULL,
	"open_until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_requests" DROP CONSTRAINT "sign_in_requests_session_id_sessions_id_fk";
--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "additions" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "is_marketplace" boolean;--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "seen" json;--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "picture_count" integer;--> statement-breakpoint
ALTER TABLE "flags" ADD COLUMN "kind" text;--> statement-breakpoint
ALTER TABLE "flags" ADD COLUMN "picture" integer;--> statement-breakpoint
ALTER TABLE "sign_in_requests" ADD COLUMN "user_id" uuid, ADD COLUMN "asker_hash" text;--> statement-breakpoint
UPDATE "sign_in_requests" SET "user_id" = "sessions"."user_id", "asker_hash" = "sessions"."token_hash"
FROM "sessions" WHERE "sessions"."id" = "session_id";--> statement-breakpoint
ALTER TABLE "sign_in_requests" ALTER COLUMN "user_id" SET NOT NULL, ALTER COLUMN "asker_hash" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_requests" DROP COLUMN "session_id";--> statement-breakpoint
ALTER TABLE "sign_in_requests" ADD COLUMN "id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_requests" ADD COLUMN "redeemed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "open_listings" ADD CONSTRAINT "open_listings_check_id_checks_id_fk" FOREIGN KEY ("check_id") REFERENCES "public"."checks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_requests" ADD CONSTRAINT "sign_in_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_in_requests_asker_hash_index" ON "sign_in_requests" USING btree ("asker_hash");--> statement-breakpoint
CREATE INDEX "sign_in_requests_user_id_index" ON "sign_in_requests" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "sign_in_requests" ADD CONSTRAINT "sign_in_requests_tokenHash_unique" UNIQUE("token_hash");--> statement-breakpoint
UPDATE "checks" SET
	"seen" = '[]',
	"picture_count" = CASE "source_type" WHEN 'screenshot' THEN 1 ELSE 0 END,
	-- The marketplaces among the retailers that were known when these checks were stored.
	"is_marketplace" = coalesce("known_retailer" IN (
		'Amazon', 'eBay', 'Walmart', 'Etsy', 'AliExpress', 'Alibaba', 'Temu', 'Shein', 'Wish', 'DHgate', 'Joom',
		'Craigslist', 'OfferUp', 'Mercari', 'Poshmark', 'Depop', 'Grailed', 'StockX', 'GOAT', 'Reverb',
		'Discogs', 'Swappa', 'Whatnot', 'AbeBooks', 'Vestiaire Collective', 'Chrono24', 'Catawiki',
		'Back Market', 'Refurbed', 'Newegg', 'Kijiji', 'Mercado Libre', 'Mercado Livre', 'Magazine Luiza',
		'Americanas', 'Casas Bahia', 'Enjoei', 'Falabella', 'OLX', 'OnBuy', 'Gumtree', 'DoneDeal', 'Vinted',
		'Otto', 'Kaufland', 'Kleinanzeigen', 'mobile.de', 'AutoScout24', 'Willhaben', 'Ricardo', 'Tutti',
		'Leboncoin', 'Cdiscount', 'Fnac', 'ManoMano', 'Wallapop', 'Milanuncios', 'Miravia', 'CustoJusto',
		'Subito', 'bol', 'Marktplaats', '2dehands', 'Allegro', 'eMAG', 'Skroutz', 'Rozetka', 'Blocket',
		'Tradera', 'FINN', 'DBA', 'Tori', 'Trendyol', 'Hepsiburada', 'Sahibinden', 'Ozon', 'Wildberries',
		'Avito', 'noon', 'Jumia', 'Takealot', 'Flipkart', 'Myntra', 'Meesho', 'Snapdeal', 'JioMart',
		'IndiaMART', 'Quikr', 'Daraz', 'Shopee', 'Lazada', 'Tokopedia', 'Blibli', 'Tiki', 'Carousell', 'Taobao',
		'Tmall', 'JD.com', 'Rakuten', 'Yahoo! Japan Shopping', 'Coupang', 'Gmarket', '11st', 'HKTVmall',
		'Kogan', 'Trade Me'
	), false)
WHERE "status" = 'done';--> statement-breakpoint
UPDATE "flags" SET "picture" = 0 FROM "checks"
WHERE "checks"."id" = "flags"."check_id" AND "source_type" = 'screenshot' AND "evidence_box" IS NOT NULL;--> statement-breakpoint
-- The digest is renewed too, since a password could be guessed from it.
UPDATE "checks" SET "url" = "stripped"."url", "input_hash" = encode(sha256(convert_to("stripped"."url", 'UTF8')), 'hex')
FROM (SELECT "id", regexp_replace("url", '^(https?://)[^/?#]*@', '\1') AS "url" FROM "checks") AS "stripped"
WHERE "stripped"."id" = "checks"."id" AND "stripped"."url" <> "checks"."url";--> statement-breakpoint
-- A linked picture's whole address could be quoted as evidence.
UPDATE "flags" SET "evidence_text" = regexp_replace("evidence_text", '^(https?://)[^/?# ]*@', '\1')
WHERE "evidence_text" ~ '^https?://[^/?# ]*@';
