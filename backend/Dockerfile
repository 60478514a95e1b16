# syntax=docker/dockerfile:1
# One image for the API, the worker, the scheduler and migrations. The context is the repository.

FROM python:3.13-slim AS build
RUN pip install --no-cache-dir "uv>=0.14,<0.15"
ENV UV_COMPILE_BYTECODE=1 UV_PYTHON_DOWNLOADS=never
WORKDIR /app
COPY backend/pyproject.toml backend/uv.lock ./
RUN uv sync --locked --no-dev --no-install-project
COPY backend/handschlag handschlag
RUN uv sync --locked --no-dev --no-editable

FROM python:3.13-slim
RUN useradd --uid 10001 --create-home handschlag \
    && install --directory --owner handschlag --mode 700 /var/lib/handschlag
WORKDIR /app
COPY --from=build /app/.venv .venv
COPY backend/alembic.ini ./
COPY backend/migrations migrations
ENV PATH=/app/.venv/bin:$PATH \
    PYTHONUNBUFFERED=1 \
    STORAGE_DIRECTORY=/var/lib/handschlag \
    UVICORN_HOST=0.0.0.0
USER handschlag
EXPOSE 8000
# Without --ws-max-size, uvicorn buffers 16 MB of a socket message before the API can refuse it.
CMD ["uvicorn", "handschlag.production:app", "--ws-max-size", "1048576", "--timeout-graceful-shutdown", "20"]
