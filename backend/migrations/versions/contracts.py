"""Add contracts"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "contracts"
down_revision = "files"


def upgrade() -> None:
    op.create_table(
        "contracts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("host_id", sa.Uuid(), nullable=True),
        sa.Column("guest_id", sa.Uuid(), nullable=True),
        sa.Column("has_deleted_party", sa.Boolean(), nullable=False),
        sa.Column("host_role", sa.Text(), nullable=False),
        sa.Column("mode", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("invite_code", sa.Text(), nullable=True),
        sa.Column("invite_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("suggestions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("source_vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("completed_steps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("purchase_version_count", sa.Integer(), nullable=False),
        sa.Column("handover_version_count", sa.Integer(), nullable=False),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["guest_id"], ["users.id"], name=op.f("fk_contracts_guest_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["host_id"], ["users.id"], name=op.f("fk_contracts_host_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contracts")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_contracts_invite_code")),
    )
    op.create_index(op.f("ix_contracts_guest_id"), "contracts", ["guest_id"], unique=False)
    op.create_index(op.f("ix_contracts_host_id"), "contracts", ["host_id"], unique=False)
    op.create_table(
        "contract_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("stage", sa.Text(), nullable=True),
        sa.Column("content_hash", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["contract_id"],
            ["contracts.id"],
            name=op.f("fk_contract_events_contract_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_contract_events_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contract_events")),
    )
    op.create_index(
        op.f("ix_contract_events_contract_id"), "contract_events", ["contract_id"], unique=False
    )
    op.create_index(
        op.f("ix_contract_events_user_id"), "contract_events", ["user_id"], unique=False
    )
    op.create_table(
        "contract_presences",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("field_key", sa.Text(), nullable=True),
        sa.Column("focused_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["contract_id"],
            ["contracts.id"],
            name=op.f("fk_contract_presences_contract_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", "contract_id", name=op.f("pk_contract_presences")),
    )
    op.create_index(
        op.f("ix_contract_presences_contract_id"),
        "contract_presences",
        ["contract_id"],
        unique=False,
    )
    op.create_table(
        "contract_signatures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("stage", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("strokes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["contract_id"],
            ["contracts.id"],
            name=op.f("fk_contract_signatures_contract_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contract_signatures")),
        sa.UniqueConstraint(
            "contract_id",
            "stage",
            "version",
            "role",
            name=op.f("uq_contract_signatures_contract_id_stage_version_role"),
        ),
    )
    op.create_table(
        "signed_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("stage", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("registration_notice_id", sa.Uuid(), nullable=False),
        sa.Column("insurer_notice_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["contract_id"],
            ["contracts.id"],
            name=op.f("fk_signed_versions_contract_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_signed_versions")),
        sa.UniqueConstraint(
            "contract_id",
            "stage",
            "version",
            name=op.f("uq_signed_versions_contract_id_stage_version"),
        ),
        sa.UniqueConstraint("insurer_notice_id", name=op.f("uq_signed_versions_insurer_notice_id")),
        sa.UniqueConstraint(
            "registration_notice_id", name=op.f("uq_signed_versions_registration_notice_id")
        ),
    )


def downgrade() -> None:
    op.drop_table("signed_versions")
    op.drop_table("contract_signatures")
    op.drop_index(op.f("ix_contract_presences_contract_id"), table_name="contract_presences")
    op.drop_table("contract_presences")
    op.drop_index(op.f("ix_contract_events_user_id"), table_name="contract_events")
    op.drop_index(op.f("ix_contract_events_contract_id"), table_name="contract_events")
    op.drop_table("contract_events")
    op.drop_index(op.f("ix_contracts_host_id"), table_name="contracts")
    op.drop_index(op.f("ix_contracts_guest_id"), table_name="contracts")
    op.drop_table("contracts")
