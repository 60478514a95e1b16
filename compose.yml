# Production on one machine, behind a TLS proxy on the host. See docs/deployment.md.
name: handschlag

x-backend: &backend
  build:
    context: .
    dockerfile: backend/Dockerfile
  restart: unless-stopped
  env_file: backend/.env
  environment:
    DATABASE_URL: postgresql://handschlag:${POSTGRES_PASSWORD:?set it in backend/.env}@postgres/handschlag
    REDIS_URL: redis://redis:6379/0
    STORAGE_DIRECTORY: /var/lib/handschlag
    WEB_CONCURRENCY: ${WEB_CONCURRENCY:-2}
    # The proxy on the host reaches the API from the network's gateway.
    FORWARDED_ALLOW_IPS: 172.30.0.1
  volumes:
    - files:/var/lib/handschlag
    - ./backend/secrets:/run/secrets:ro
  depends_on:
    migration:
      condition: service_completed_successfully
    redis:
      condition: service_healthy

x-logging: &logging
  driver: local

services:
  api:
    <<: *backend
    logging: *logging
    ports:
      - 127.0.0.1:8000:8000
    stop_grace_period: 30s
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health', timeout=4)
      interval: 15s
      timeout: 5s
      start_period: 30s

  worker:
    <<: *backend
    logging: *logging
    command: celery --app handschlag.tasks.celery_app worker --concurrency 2 --loglevel INFO

  beat:
    <<: *backend
    logging: *logging
    command: celery --app handschlag.tasks.celery_app beat --schedule /home/handschlag/schedule --loglevel INFO

  migration:
    <<: *backend
    command: alembic upgrade head
    restart: 'no'
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:15
    restart: unless-stopped
    logging: *logging
    # The details of an error can quote a row.
    command: postgres -c log_error_verbosity=terse
    environment:
      POSTGRES_USER: handschlag
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in backend/.env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # During its first start the image runs a temporary server without TCP.
      test: pg_isready --host 127.0.0.1 --username handschlag
      interval: 5s
      retries: 12

  redis:
    image: redis:7-alpine
    restart: unless-stopped
    logging: *logging
    # Queued mails hold sign-in codes, so nothing is written to disk.
    command: [redis-server, --save, '']
    healthcheck:
      test: redis-cli ping
      interval: 5s

networks:
  default:
    ipam:
      config:
        - subnet: 172.30.0.0/24
          gateway: 172.30.0.1

volumes:
  database:
  files:
