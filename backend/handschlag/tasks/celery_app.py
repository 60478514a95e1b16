"""The Celery application: `celery --app handschlag.tasks.celery_app worker` or `beat`."""

from celery import Celery

from handschlag.settings import Settings

settings = Settings()

celery_app = Celery("handschlag", broker=settings.redis_url, include=["handschlag.tasks.mail"])
celery_app.conf.task_acks_late = True
