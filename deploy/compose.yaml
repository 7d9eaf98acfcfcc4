# Needs DOMAIN and POSTGRES_PASSWORD in deploy/.env. See docs/self-hosting.md.
name: hayloft

services:
  server:
    build: ..
    restart: unless-stopped
    init: true
    environment:
      DATABASE_URL: postgres://hayloft:${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD}@database:5432/hayloft
      PUBLIC_URL: https://${DOMAIN:?set DOMAIN}
      TRUST_PROXY: 172.29.84.2
    volumes:
      - ${DATA_LOCATION:-files}:/data
    networks: [frontend, backend]
    depends_on:
      database:
        condition: service_healthy
    cap_drop: [ALL]
    security_opt:
      - no-new-privileges:true
      # bubblewrap creates a user namespace, mounts directories in it, and mounts its own /proc.
      - seccomp=unconfined
      - apparmor=unconfined
      - systempaths=unconfined

  database:
    image: postgres:15-bookworm
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: hayloft
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
      POSTGRES_INITDB_ARGS: --data-checksums
    volumes:
      - database:/var/lib/postgresql/data
    networks: [backend]
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, hayloft]
      interval: 5s
      retries: 24

  proxy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN} --to server:8420
    ports: ['80:80', '443:443']
    volumes:
      - certificates:/data
    networks:
      frontend:
        ipv4_address: 172.29.84.2

networks:
  frontend:
    ipam:
      config:
        - subnet: 172.29.84.0/24
          gateway: 172.29.84.1
          ip_range: 172.29.84.128/25
  backend:
    internal: true

volumes:
  files:
  database:
  certificates:
