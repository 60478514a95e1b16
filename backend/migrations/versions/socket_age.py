"""Record when a socket connected"""

import sqlalchemy as sa
from alembic import op

revision = "socket_age"
down_revision = "service_book"


def upgrade() -> None:
    op.add_column(
        "socket_connections",
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )


def downgrade() -> None:
    op.drop_column("socket_connections", "created_at")
