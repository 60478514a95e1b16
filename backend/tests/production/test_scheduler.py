import re
import sys

from tests.support.polling import wait_until

# Beat would otherwise wait for the first scheduled time after its start.
RUN_OVERDUE_BEAT = """
from datetime import timedelta
from handschlag.tasks.celery_app import celery_app
for entry in celery_app.conf.beat_schedule.values():
    entry["last_run_at"] = celery_app.now() - timedelta(days=2)
celery_app.start(["beat", "--loglevel=INFO"])
"""
TASK_NAMES = ["refresh_subscriptions", "remove_expired_records", "remove_orphaned_files"]


async def test_worker_completes_every_task_that_beat_schedules(deployment):
    beat = deployment.create_process(
        "beat", [sys.executable, "-c", RUN_OVERDUE_BEAT], "beat: Starting"
    )
    log_offset = len(deployment.worker.read_log())

    async def get_final_outcomes():
        output = deployment.worker.read_log()[log_offset:]
        outcomes = re.findall(r"\.(\w+)\[[\w-]+\] (succeeded|raised)", output)
        return dict(outcomes) if len(dict(outcomes)) == len(TASK_NAMES) else None

    try:
        await beat.start()
        outcome_by_task_name = await wait_until(get_final_outcomes)
    finally:
        await beat.stop()

    assert outcome_by_task_name == dict.fromkeys(TASK_NAMES, "succeeded")
