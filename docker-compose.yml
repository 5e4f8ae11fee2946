# Two nodes behind nginx, on MySQL and Redis. Needs MYSQL_PASSWORD in .env, and tls/cert.pem and
# tls/key.pem: see docs/scaling.md.

x-node: &node
  build: .
  restart: unless-stopped
  environment:
    BEHIND_PROXY: 'true'
    DATABASE_URL: mysql://wlc:${MYSQL_PASSWORD:?Set MYSQL_PASSWORD in .env}@mysql:3306/wlc
    REDIS_URL: redis://redis:6379
    SUPPORT_CONTACT: ${SUPPORT_CONTACT:-}
    OLDEST_APP_VERSION: ${OLDEST_APP_VERSION:-}
  volumes:
    - data:/data
  depends_on:
    mysql: { condition: service_healthy }
    redis: { condition: service_started }

services:
  node1: *node
  node2: *node

  nginx:
    image: nginx:stable
    restart: unless-stopped
    ports:
      - '443:443'
    volumes:
      - ./nginx/wlc.conf:/etc/nginx/conf.d/default.conf:ro
      - ./tls:/etc/nginx/tls:ro
    depends_on: [node1, node2]

  mysql:
    image: mysql:8.4
    restart: unless-stopped
    # The binary log would keep a copy of what account deletion erases.
    command: ['--skip-log-bin']
    environment:
      MYSQL_DATABASE: wlc
      MYSQL_USER: wlc
      MYSQL_PASSWORD: ${MYSQL_PASSWORD}
      MYSQL_RANDOM_ROOT_PASSWORD: 'yes'
    volumes:
      - mysql:/var/lib/mysql
    healthcheck:
      test: ['CMD', 'mysqladmin', 'ping', '--host=127.0.0.1']
      interval: 5s
      retries: 60

  redis:
    image: redis:7
    restart: unless-stopped
    # It holds only passing events and counts.
    command: ['redis-server', '--save', '']

volumes:
  data:
  mysql:
