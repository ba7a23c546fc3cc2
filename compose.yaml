# One box behind HTTPS. Put DOMAIN, and any other settings, in a file named .env beside this one.
services:
  server:
    build: .
    restart: unless-stopped
    init: true
    stop_grace_period: 30s
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env, such as shop.example.com}
      SIGN_UP: ${SIGN_UP:-invite}
      LOG_LEVEL: ${LOG_LEVEL:-info}
      # No port is published, so the only private address that reaches the server is Caddy's.
      TRUST_PROXY: uniquelocal
    volumes:
      - data:/data
    logging: &rotated
      driver: local

  caddy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN}
    ports:
      - 80:80
      - 443:443
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    logging: *rotated

volumes:
  data:
  certificates:
