"""Create used-car checks and their items"""

import sqlalchemy as sa
from alembic import op

revision = "checks"
down_revision = "contracts"


def upgrade() -> None:
    op.create_table(
        "checks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("make", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("drivetrain", sa.Text(), nullable=False),
        sa.Column("gearbox", sa.Text(), nullable=False),
        sa.Column("asking_price_cents", sa.Integer(), nullable=True),
        sa.Column("mileage_km", sa.Integer(), nullable=True),
        sa.Column("first_registration_month", sa.Text(), nullable=True),
        sa.Column("vin", sa.Text(), nullable=True),
        sa.Column("seller_contact", sa.Text(), nullable=True),
        sa.Column("report_document_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_checks_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checks")),
    )
    op.create_index(op.f("ix_checks_owner_id"), "checks", ["owner_id"], unique=False)
    op.create_table(
        "check_items",
        sa.Column("check_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("attachment_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["check_id"], ["checks.id"], name=op.f("fk_check_items_check_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("check_id", "key", name=op.f("pk_check_items")),
    )
    op.create_foreign_key(
        op.f("fk_attachments_check_id"),
        "attachments",
        "checks",
        ["check_id"],
        ["id"],
        ondelete="CASCADE",
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_attachments_check_id"), "attachments", type_="foreignkey")
    op.drop_table("check_items")
    op.drop_index(op.f("ix_checks_owner_id"), table_name="checks")
    op.drop_table("checks")
