# Set POSTGRES_PASSWORD and PUBLIC_URL in deploy/.env. See docs/server.md.
name: oncans

services:
  server:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    restart: unless-stopped
    depends_on:
      database:
        condition: service_healthy
    environment:
      DATABASE_URL: postgres://oncans@database/oncans
      # Outside the URL, the password needs no percent-encoding.
      PGPASSWORD: ${POSTGRES_PASSWORD:?set it in deploy/.env}
      # A container cannot see the address by which phones reach its host.
      PUBLIC_URL: ${PUBLIC_URL:?set it in deploy/.env}
      TRUST_PROXY: ${TRUST_PROXY:-}
      METRICS_TOKEN: ${METRICS_TOKEN:-}
      LOG_LEVEL: ${LOG_LEVEL:-}
    ports:
      - ${PUBLISHED_PORT:-8080}:8080
      # Also publish the port of each TSL tally source:
      # - 8900:8900/tcp
      # - 8900:8900/udp

  database:
    image: postgres:17-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: oncans
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in deploy/.env}
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username oncans
      interval: 2s
      retries: 30
    volumes:
      - database:/var/lib/postgresql/data

volumes:
  database:
