# Wrenchline behind Caddy. The settings come from a .env file in this folder: see docs/hosting.md.
name: wrenchline

services:
  wrenchline:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    restart: unless-stopped
    stop_grace_period: 1m
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in deploy/.env}
      SIGNUP: invite-only
      # No port is published, so every request comes through Caddy.
      TRUST_PROXY: 'true'
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
      DATABASE_URL: ${DATABASE_URL:-}
      METRICS_TOKEN: ${METRICS_TOKEN:-}
      MQTT_URL: ${MQTT_URL:-}
      MQTT_TOPICS: ${MQTT_TOPICS:-}
      MQTT_INGEST_KEY: ${MQTT_INGEST_KEY:-}
    volumes:
      - data:/data
    # Unlike the default driver, this one rotates its files.
    logging:
      driver: local

  caddy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN}
      UPSTREAM: wrenchline:4600
    ports:
      - 80:80
      - 443:443
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    logging:
      driver: local

volumes:
  data:
  certificates:
