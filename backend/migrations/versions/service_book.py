"""Create service entries and history transfers"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "service_book"
down_revision = "billing"


def upgrade() -> None:
    op.create_table(
        "history_transfers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("redeemed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("from_user_id", sa.Uuid(), nullable=True),
        sa.Column("to_user_id", sa.Uuid(), nullable=True),
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("received_vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("contract_id", sa.Uuid(), nullable=True),
        sa.Column(
            "summary", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("snapshot_entries", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["contract_id"],
            ["contracts.id"],
            name=op.f("fk_history_transfers_contract_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["from_user_id"],
            ["users.id"],
            name=op.f("fk_history_transfers_from_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["received_vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_history_transfers_received_vehicle_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["to_user_id"],
            ["users.id"],
            name=op.f("fk_history_transfers_to_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_history_transfers_vehicle_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_history_transfers")),
        sa.UniqueConstraint("code", name=op.f("uq_history_transfers_code")),
    )
    op.create_index(
        op.f("ix_history_transfers_contract_id"), "history_transfers", ["contract_id"], unique=False
    )
    op.create_index(
        op.f("ix_history_transfers_from_user_id"),
        "history_transfers",
        ["from_user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_history_transfers_received_vehicle_id"),
        "history_transfers",
        ["received_vehicle_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_history_transfers_to_user_id"), "history_transfers", ["to_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_history_transfers_vehicle_id"), "history_transfers", ["vehicle_id"], unique=False
    )
    op.create_table(
        "service_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("mileage_km", sa.Integer(), nullable=False),
        sa.Column("workshop", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("cost_cents", sa.Integer(), nullable=True),
        sa.Column("original_entry_id", sa.Uuid(), nullable=True),
        sa.Column("is_edited_after_transfer", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_service_entries_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_entries")),
    )
    op.create_index(
        op.f("ix_service_entries_vehicle_id_created_at_id"),
        "service_entries",
        ["vehicle_id", "created_at", "id"],
        unique=False,
    )
    op.create_foreign_key(
        op.f("fk_attachments_transfer_id"),
        "attachments",
        "history_transfers",
        ["transfer_id"],
        ["id"],
        ondelete="CASCADE",
    )
    op.create_foreign_key(
        op.f("fk_attachments_service_entry_id"),
        "attachments",
        "service_entries",
        ["service_entry_id"],
        ["id"],
        ondelete="CASCADE",
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_attachments_service_entry_id"), "attachments", type_="foreignkey")
    op.drop_constraint(op.f("fk_attachments_transfer_id"), "attachments", type_="foreignkey")
    op.drop_index(op.f("ix_service_entries_vehicle_id_created_at_id"), table_name="service_entries")
    op.drop_table("service_entries")
    op.drop_index(op.f("ix_history_transfers_vehicle_id"), table_name="history_transfers")
    op.drop_index(op.f("ix_history_transfers_to_user_id"), table_name="history_transfers")
    op.drop_index(op.f("ix_history_transfers_received_vehicle_id"), table_name="history_transfers")
    op.drop_index(op.f("ix_history_transfers_from_user_id"), table_name="history_transfers")
    op.drop_index(op.f("ix_history_transfers_contract_id"), table_name="history_transfers")
    op.drop_table("history_transfers")
