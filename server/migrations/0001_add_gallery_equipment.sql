CREATE TYPE "public"."tally_protocol" AS ENUM('tsl31', 'tsl50', 'vmix');--> statement-breakpoint
CREATE TYPE "public"."tally_transport" AS ENUM('tcp', 'udp');--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" text PRIMARY KEY NOT NULL,
	"production_id" text NOT NULL,
	"name" text NOT NULL,
	"hash" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "api_keys_hash_unique" UNIQUE("hash")
);
--> statement-breakpoint
CREATE TABLE "tally_mappings" (
	"tally_source_id" text NOT NULL,
	"input_index" integer NOT NULL,
	"member_id" text NOT NULL,
	CONSTRAINT "tally_mappings_tally_source_id_input_index_member_id_pk" PRIMARY KEY("tally_source_id","input_index","member_id")
);
--> statement-breakpoint
CREATE TABLE "tally_sources" (
	"id" text PRIMARY KEY NOT NULL,
	"production_id" text NOT NULL,
	"protocol" "tally_protocol" NOT NULL,
	"mixer_host" text NOT NULL,
	"transport" "tally_transport" NOT NULL,
	"listen_port" integer,
	"program_tally_number" integer NOT NULL,
	"mixer_port" integer NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_production_id_productions_id_fk" FOREIGN KEY ("production_id") REFERENCES "public"."productions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tally_mappings" ADD CONSTRAINT "tally_mappings_tally_source_id_tally_sources_id_fk" FOREIGN KEY ("tally_source_id") REFERENCES "public"."tally_sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tally_mappings" ADD CONSTRAINT "tally_mappings_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tally_sources" ADD CONSTRAINT "tally_sources_production_id_productions_id_fk" FOREIGN KEY ("production_id") REFERENCES "public"."productions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tally_mappings_member_id_index" ON "tally_mappings" USING btree ("member_id");