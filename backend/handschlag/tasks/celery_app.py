"""The Celery application: `celery --app handschlag.tasks.celery_app worker` or `beat`."""

from celery import Celery
from celery.schedules import crontab

from handschlag.settings import Settings

settings = Settings()

celery_app = Celery(
    "handschlag",
    broker=settings.redis_url,
    include=["handschlag.tasks.cleanup", "handschlag.tasks.mail", "handschlag.tasks.subscriptions"],
)
celery_app.conf.task_acks_late = True
# Times are UTC. A run expires when the next is due, so a worker outage leaves no backlog.
celery_app.conf.beat_schedule = {
    "refresh-subscriptions": {
        "task": "handschlag.tasks.subscriptions.refresh_subscriptions",
        "schedule": crontab(minute="*/5"),
        "options": {"expires": 5 * 60},
    },
    "remove-expired-records": {
        "task": "handschlag.tasks.cleanup.remove_expired_records",
        "schedule": crontab(minute=0),
        "options": {"expires": 60 * 60},
    },
    "remove-orphaned-files": {
        "task": "handschlag.tasks.cleanup.remove_orphaned_files",
        "schedule": crontab(minute=30, hour=2),
        "options": {"expires": 24 * 60 * 60},
    },
}
