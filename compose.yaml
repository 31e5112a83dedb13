# One machine: Caddy for HTTPS, Kvadrat and PostgreSQL. Settings go in .env: see docs/operations.md.
name: kvadrat

# Docker's default keeps logs for ever, until the disk is full.
x-common: &common
  restart: unless-stopped
  logging: { driver: local }

services:
  proxy:
    image: caddy:2
    <<: *common
    ports: ['80:80', '443:443']
    volumes: ['certificates:/data']
    configs: [{ source: caddyfile, target: /etc/caddy/Caddyfile }]

  kvadrat:
    build: .
    <<: *common
    stop_grace_period: 30s
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?set DOMAIN in .env}
      DATABASE_URL: postgres://kvadrat:${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}@postgres/kvadrat
      TRUST_PROXY: uniquelocal
      METRICS_HOST: 0.0.0.0
      METRICS_PORT: 9090
    volumes: ['files:/data', 'backups:/backups']
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    image: postgres:17
    <<: *common
    environment:
      POSTGRES_USER: kvadrat
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
      POSTGRES_INITDB_ARGS: --encoding=UTF8 --locale=C.UTF-8
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=kvadrat]
      interval: 5s

configs:
  caddyfile:
    content: |
      {
        # Caddy's errors would name the visitor's address and URL, which may hold a position.
        log {
          format filter {
            request delete
          }
        }
      }
      ${DOMAIN} {
        encode zstd gzip
        reverse_proxy kvadrat:8080 {
          lb_try_duration 10s
        }
      }

volumes: { backups: {}, certificates: {}, database: {}, files: {} }
