ALTER TABLE "checks" ADD COLUMN "is_marketplace" boolean;--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "seen" json;--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "picture_count" integer;--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "open_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "flags" ADD COLUMN "kind" text;--> statement-breakpoint
ALTER TABLE "flags" ADD COLUMN "picture" integer;--> statement-breakpoint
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
