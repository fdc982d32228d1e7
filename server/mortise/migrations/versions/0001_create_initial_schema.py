"""Create initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account")),
        sa.UniqueConstraint("phone", name=op.f("uq_account_phone")),
    )
    op.create_table(
        "company",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("fee_rate", sa.Numeric(precision=5, scale=4), nullable=False),
        sa.Column("tax_rate", sa.Numeric(precision=5, scale=4), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "zh", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("logo_key", sa.Text(), nullable=True),
        sa.Column("quotation_terms", sa.Text(), nullable=False),
        sa.Column("warranty_years", sa.Integer(), nullable=False),
        sa.Column("waterproofing_warranty_years", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_company")),
    )
    op.create_table(
        "rate_limit_counter",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", "subject", name=op.f("pk_rate_limit_counter")),
    )
    op.create_table(
        "sign_in_code",
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("phone", name=op.f("pk_sign_in_code")),
    )
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_generation", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["account.id"],
            name=op.f("fk_auth_session_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session")),
    )
    op.create_index(
        op.f("ix_auth_session_account_id"), "auth_session", ["account_id"], unique=False
    )
    op.create_table(
        "budget_template",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lines", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_budget_template_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_budget_template")),
    )
    op.create_index(
        op.f("ix_budget_template_company_id"), "budget_template", ["company_id"], unique=False
    )
    op.create_table(
        "checklist_template",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("items", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_checklist_template_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checklist_template")),
    )
    op.create_index(
        op.f("ix_checklist_template_company_id"), "checklist_template", ["company_id"], unique=False
    )
    op.create_table(
        "instalment_schedule",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("items", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_instalment_schedule_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_instalment_schedule")),
        sa.UniqueConstraint("company_id", name=op.f("uq_instalment_schedule_company_id")),
    )
    op.create_table(
        "price_item",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("wastage_rate", sa.Numeric(precision=5, scale=4), nullable=True),
        sa.Column("coverage_per_unit", sa.Numeric(precision=9, scale=3), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("search_grams", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_price_item_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_item")),
    )
    op.create_index(
        op.f("ix_price_item_company_id_category_name_id"),
        "price_item",
        ["company_id", "category", "name", "id"],
        unique=False,
    )
    op.create_index(
        "ix_price_item_search_grams",
        "price_item",
        ["search_grams"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "stage_template",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("items", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_stage_template_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stage_template")),
    )
    op.create_index(
        op.f("ix_stage_template_company_id"), "stage_template", ["company_id"], unique=False
    )
    op.create_table(
        "user",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("roles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_subject"], ["account.id"], name=op.f("fk_user_auth_subject")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("fk_user_company_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user")),
    )
    op.create_index(op.f("ix_user_company_id"), "user", ["company_id"], unique=False)
    op.create_index(
        "uq_user_active_account",
        "user",
        ["auth_subject"],
        unique=True,
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "customer",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("area_m2", sa.Numeric(precision=8, scale=2), nullable=True),
        sa.Column(
            "source",
            sa.Enum(
                "referral",
                "walk-in",
                "online",
                "other",
                name="customersource",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("budget_range", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "contacted",
                "measured",
                "quoted",
                "signed",
                "lost",
                name="customerstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_follow_up_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_visit_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("search_grams", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("fk_customer_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["user.id"], name=op.f("fk_customer_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customer")),
    )
    op.create_index(
        op.f("ix_customer_company_id_phone"), "customer", ["company_id", "phone"], unique=False
    )
    op.create_index(
        op.f("ix_customer_company_id_status_updated_at_id"),
        "customer",
        ["company_id", "status", "updated_at", "id"],
        unique=False,
        postgresql_include=["archived_at"],
    )
    op.create_index(
        op.f("ix_customer_company_id_updated_at_id"),
        "customer",
        ["company_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_customer_owner_id_next_follow_up_at"),
        "customer",
        ["owner_id", "next_follow_up_at"],
        unique=False,
        postgresql_where=sa.text("next_follow_up_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_customer_owner_id_updated_at_id"),
        "customer",
        ["owner_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_customer_search_grams",
        "customer",
        ["search_grams"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "idempotency_key",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("response_status", sa.Integer(), nullable=True),
        sa.Column("response_body", sa.LargeBinary(), nullable=True),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_idempotency_key_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_key")),
    )
    op.create_index(
        op.f("ix_idempotency_key_created_at"), "idempotency_key", ["created_at"], unique=False
    )
    op.create_table(
        "invite",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("roles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("fk_invite_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["used_by"], ["user.id"], name=op.f("fk_invite_used_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invite")),
        sa.UniqueConstraint("code", name=op.f("uq_invite_code")),
    )
    op.create_index(op.f("ix_invite_company_id"), "invite", ["company_id"], unique=False)
    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "visit_booked",
                "visit_changed",
                "visit_cancelled",
                "review_submitted",
                "review_approved",
                "review_rejected",
                "customer_assigned",
                "project_assigned",
                "warranty_ticket_assigned",
                "inspection_requested",
                "defect_opened",
                "defect_fixed",
                "defect_reopened",
                "follow_up_due",
                "visit_due",
                "stage_late",
                "defect_overdue",
                "instalment_due",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "ref_kind",
            sa.Enum(
                "company",
                "user",
                "invite",
                "customer",
                "follow_up",
                "appointment",
                "measurement",
                "project",
                "design",
                "budget",
                "stage",
                "site_log",
                "inspection",
                "inspection_request",
                "defect",
                "handover",
                "warranty_ticket",
                "contract",
                "instalment",
                "instalment_schedule",
                "payment",
                "change_order",
                "cost",
                "price_item",
                "stage_template",
                "checklist_template",
                "budget_template",
                "notification",
                name="recordkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("detail", sa.Text(), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("reminder_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_notification_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_notification_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification")),
    )
    op.create_index(
        "ix_notification_unread",
        "notification",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_notification_user_id_created_at_id"),
        "notification",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_notification_reminder",
        "notification",
        ["user_id", "ref_id", "reminder_key"],
        unique=True,
        postgresql_where=sa.text("reminder_key IS NOT NULL"),
    )
    op.create_table(
        "notification_settings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("muted_kinds", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("digest_email", sa.Text(), nullable=True),
        sa.Column(
            "digest_language",
            sa.Enum("en", "zh", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("digest_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_notification_settings_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user.id"],
            name=op.f("fk_notification_settings_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification_settings")),
        sa.UniqueConstraint("user_id", name=op.f("uq_notification_settings_user_id")),
    )
    op.create_table(
        "socket_connection",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_socket_connection_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_socket_connection")),
    )
    op.create_index(
        op.f("ix_socket_connection_session_id"), "socket_connection", ["session_id"], unique=False
    )
    op.create_index(
        op.f("ix_socket_connection_user_id"), "socket_connection", ["user_id"], unique=False
    )
    op.create_table(
        "appointment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("designer_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "booked", "done", "cancelled", name="appointmentstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_appointment_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["customer.id"],
            name=op.f("fk_appointment_customer_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["designer_id"], ["user.id"], name=op.f("fk_appointment_designer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appointment")),
    )
    op.create_index(
        op.f("ix_appointment_company_id_at_id"),
        "appointment",
        ["company_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointment_customer_id"), "appointment", ["customer_id"], unique=False
    )
    op.create_index(
        op.f("ix_appointment_designer_id_state_at"),
        "appointment",
        ["designer_id", "state", "at"],
        unique=False,
    )
    op.create_table(
        "follow_up",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("next_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["user.id"], name=op.f("fk_follow_up_author_id")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("fk_follow_up_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["customer.id"],
            name=op.f("fk_follow_up_customer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_follow_up")),
    )
    op.create_index(
        op.f("ix_follow_up_customer_id_created_at_id"),
        "follow_up",
        ["customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "project",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("designer_id", sa.Uuid(), nullable=True),
        sa.Column("pm_id", sa.Uuid(), nullable=True),
        sa.Column(
            "stage",
            sa.Enum(
                "design",
                "quoting",
                "construction",
                "completed",
                "cancelled",
                name="projectstage",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("completed_on", sa.Date(), nullable=True),
        sa.Column("contract_amount", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("has_signed_contract", sa.Boolean(), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=False),
        sa.Column(
            "stage_before_cancellation",
            sa.Enum(
                "design",
                "quoting",
                "construction",
                "completed",
                "cancelled",
                name="projectstage",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("search_grams", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("fk_project_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customer.id"], name=op.f("fk_project_customer_id")
        ),
        sa.ForeignKeyConstraint(["designer_id"], ["user.id"], name=op.f("fk_project_designer_id")),
        sa.ForeignKeyConstraint(["pm_id"], ["user.id"], name=op.f("fk_project_pm_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_project")),
    )
    op.create_index(
        op.f("ix_project_company_id_created_at_id"),
        "project",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_project_company_id_stage_created_at_id"),
        "project",
        ["company_id", "stage", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_project_customer_id"), "project", ["customer_id"], unique=False)
    op.create_index(op.f("ix_project_designer_id"), "project", ["designer_id"], unique=False)
    op.create_index(op.f("ix_project_pm_id"), "project", ["pm_id"], unique=False)
    op.create_index(
        "ix_project_search_grams", "project", ["search_grams"], unique=False, postgresql_using="gin"
    )
    op.create_table(
        "activity_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "verb",
            sa.Enum(
                "created",
                "updated",
                "deleted",
                "status_changed",
                "assigned",
                "archived",
                "restored",
                "cancelled",
                "submitted",
                "approved",
                "rejected",
                "planned",
                "started",
                "completed",
                "delayed",
                "undone",
                "fixed",
                "verified",
                "reopened",
                "signed",
                "refunded",
                "voided",
                "imported",
                "exported",
                name="activityverb",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "ref_kind",
            sa.Enum(
                "company",
                "user",
                "invite",
                "customer",
                "follow_up",
                "appointment",
                "measurement",
                "project",
                "design",
                "budget",
                "stage",
                "site_log",
                "inspection",
                "inspection_request",
                "defect",
                "handover",
                "warranty_ticket",
                "contract",
                "instalment",
                "instalment_schedule",
                "payment",
                "change_order",
                "cost",
                "price_item",
                "stage_template",
                "checklist_template",
                "budget_template",
                "notification",
                name="recordkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("new_status", sa.Text(), nullable=True),
        sa.Column("changed_fields", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["user.id"], name=op.f("fk_activity_entry_actor_id")),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_activity_entry_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["customer.id"],
            name=op.f("fk_activity_entry_customer_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("fk_activity_entry_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activity_entry")),
    )
    op.create_index(
        op.f("ix_activity_entry_company_id_created_at_id"),
        "activity_entry",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_activity_entry_customer_id_created_at_id"),
        "activity_entry",
        ["customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_activity_entry_project_id_created_at_id"),
        "activity_entry",
        ["project_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "budget",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("lines", postgresql.JSONB(), nullable=False),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column("fee_rate", sa.Numeric(precision=5, scale=4), nullable=False),
        sa.Column("tax_rate", sa.Numeric(precision=5, scale=4), nullable=False),
        sa.Column("fee_rate_override", sa.Numeric(precision=5, scale=4), nullable=True),
        sa.Column("tax_rate_override", sa.Numeric(precision=5, scale=4), nullable=True),
        sa.Column("subtotal", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("fee", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("tax", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("discount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "submitted",
                "approved",
                "rejected",
                name="reviewstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("review_comment", sa.Text(), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["user.id"], name=op.f("fk_budget_author_id")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("fk_budget_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["project.id"], name=op.f("fk_budget_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["reviewer_id"], ["user.id"], name=op.f("fk_budget_reviewer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_budget")),
        sa.UniqueConstraint("project_id", "version", name=op.f("uq_budget_project_id_version")),
    )
    op.create_index(
        "ix_budget_submitted",
        "budget",
        ["company_id"],
        unique=False,
        postgresql_where=sa.text("state = 'submitted'"),
    )
    op.create_index(
        "uq_budget_draft",
        "budget",
        ["project_id"],
        unique=True,
        postgresql_where=sa.text("state = 'draft'"),
    )
    op.create_table(
        "cost",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("material", "labour", "other", name="costkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("incurred_on", sa.Date(), nullable=False),
        sa.Column("payee", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("receipt", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_cost_amount")),
        sa.ForeignKeyConstraint(["author_id"], ["user.id"], name=op.f("fk_cost_author_id")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("fk_cost_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["project.id"], name=op.f("fk_cost_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cost")),
    )
    op.create_index(
        op.f("ix_cost_project_id_incurred_on_id"),
        "cost",
        ["project_id", "incurred_on", "id"],
        unique=False,
    )
    op.create_table(
        "design",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("files", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "submitted",
                "approved",
                "rejected",
                name="reviewstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("review_comment", sa.Text(), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["user.id"], name=op.f("fk_design_author_id")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("fk_design_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["project.id"], name=op.f("fk_design_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["reviewer_id"], ["user.id"], name=op.f("fk_design_reviewer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_design")),
        sa.UniqueConstraint("project_id", "version", name=op.f("uq_design_project_id_version")),
    )
    op.create_index(
        "ix_design_submitted",
        "design",
        ["company_id"],
        unique=False,
        postgresql_where=sa.text("state = 'submitted'"),
    )
    op.create_index(
        "uq_design_draft",
        "design",
        ["project_id"],
        unique=True,
        postgresql_where=sa.text("state = 'draft'"),
    )
    op.create_table(
        "handover",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("handed_over_on", sa.Date(), nullable=False),
        sa.Column("warranty_ends_on", sa.Date(), nullable=False),
        sa.Column("waterproofing_warranty_ends_on", sa.Date(), nullable=False),
        sa.Column("customer_signature", postgresql.JSONB(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["user.id"], name=op.f("fk_handover_author_id")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("fk_handover_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["project.id"], name=op.f("fk_handover_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_handover")),
        sa.UniqueConstraint("project_id", name=op.f("uq_handover_project_id")),
    )
    op.create_table(
        "measurement",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column("rooms", postgresql.JSONB(), nullable=False),
        sa.Column("photos", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["appointment_id"],
            ["appointment.id"],
            name=op.f("fk_measurement_appointment_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["author_id"], ["user.id"], name=op.f("fk_measurement_author_id")),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_measurement_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["customer.id"],
            name=op.f("fk_measurement_customer_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("fk_measurement_project_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_measurement")),
        sa.UniqueConstraint("project_id", name=op.f("uq_measurement_project_id")),
    )
    op.create_index(
        op.f("ix_measurement_appointment_id"), "measurement", ["appointment_id"], unique=False
    )
    op.create_index(
        op.f("ix_measurement_company_id_created_at_id"),
        "measurement",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_measurement_customer_id"), "measurement", ["customer_id"], unique=False
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column(
            "visibility",
            sa.Enum(
                "uploader",
                "company",
                "phone_viewers",
                "cost_viewers",
                name="mediavisibility",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("is_shared", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("fk_media_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customer.id"], name=op.f("fk_media_customer_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["project.id"], name=op.f("fk_media_project_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["uploader_id"], ["user.id"], name=op.f("fk_media_uploader_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
        sa.UniqueConstraint("key", name=op.f("uq_media_key")),
    )
    op.create_index(
        op.f("ix_media_expires_at"),
        "media",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_media_record_id"),
        "media",
        ["record_id"],
        unique=False,
        postgresql_where=sa.text("record_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_media_customer_id"), "media", ["customer_id"], unique=False)
    op.create_index(op.f("ix_media_project_id"), "media", ["project_id"], unique=False)
    op.create_table(
        "payment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "payment", "deposit", "refund", name="paymentkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("paid_on", sa.Date(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "bank_transfer",
                "wechat",
                "alipay",
                "cash",
                "card",
                "other",
                name="paymentmethod",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("voucher", sa.Text(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payment_amount")),
        sa.ForeignKeyConstraint(["author_id"], ["user.id"], name=op.f("fk_payment_author_id")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("fk_payment_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["project.id"], name=op.f("fk_payment_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment")),
    )
    op.create_index(
        op.f("ix_payment_company_id_paid_on_id"),
        "payment",
        ["company_id", "paid_on", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payment_project_id_paid_on"), "payment", ["project_id", "paid_on"], unique=False
    )
    op.create_table(
        "stage",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("planned_start", sa.Date(), nullable=False),
        sa.Column("planned_end", sa.Date(), nullable=False),
        sa.Column("original_start", sa.Date(), nullable=True),
        sa.Column("original_end", sa.Date(), nullable=True),
        sa.Column("actual_start", sa.Date(), nullable=True),
        sa.Column("actual_end", sa.Date(), nullable=True),
        sa.Column("percent", sa.Integer(), nullable=False),
        sa.Column("percent_before_completion", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "active", "done", name="stagestate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("delays", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("fk_stage_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["project.id"], name=op.f("fk_stage_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stage")),
    )
    op.create_index(
        op.f("ix_stage_company_id_actual_end"), "stage", ["company_id", "actual_end"], unique=False
    )
    op.create_index(
        op.f("ix_stage_company_id_state_planned_end"),
        "stage",
        ["company_id", "state", "planned_end"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stage_company_id_state_planned_start"),
        "stage",
        ["company_id", "state", "planned_start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stage_project_id_order"), "stage", ["project_id", "order"], unique=False
    )
    op.create_index(
        "uq_stage_active",
        "stage",
        ["project_id"],
        unique=True,
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_table(
        "contract",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("budget_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("discount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("fee_rate", sa.Numeric(precision=5, scale=4), nullable=False),
        sa.Column("tax_rate", sa.Numeric(precision=5, scale=4), nullable=False),
        sa.Column("signing_date", sa.Date(), nullable=False),
        sa.Column("duration_days", sa.Integer(), nullable=False),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "signature", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("photos", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount >= 0", name=op.f("ck_contract_amount")),
        sa.ForeignKeyConstraint(
            ["budget_id"], ["budget.id"], name=op.f("fk_contract_budget_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("fk_contract_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["project.id"], name=op.f("fk_contract_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contract")),
    )
    op.create_index(op.f("ix_contract_budget_id"), "contract", ["budget_id"], unique=False)
    op.create_index(
        op.f("ix_contract_company_id_signing_date"),
        "contract",
        ["company_id", "signing_date"],
        unique=False,
    )
    op.create_index(op.f("ix_contract_project_id"), "contract", ["project_id"], unique=False)
    op.create_index(
        "uq_contract_current",
        "contract",
        ["project_id"],
        unique=True,
        postgresql_where=sa.text("voided_at IS NULL"),
    )
    op.create_table(
        "inspection",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("inspector_id", sa.Uuid(), nullable=False),
        sa.Column("stage_id", sa.Uuid(), nullable=True),
        sa.Column("template_id", sa.Uuid(), nullable=True),
        sa.Column("template_name", sa.Text(), nullable=False),
        sa.Column("results", postgresql.JSONB(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("score", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("has_critical_failure", sa.Boolean(), nullable=False),
        sa.Column("customer_signature", postgresql.JSONB(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_inspection_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["inspector_id"], ["user.id"], name=op.f("fk_inspection_inspector_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("fk_inspection_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["stage_id"], ["stage.id"], name=op.f("fk_inspection_stage_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["template_id"],
            ["checklist_template.id"],
            name=op.f("fk_inspection_template_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inspection")),
    )
    op.create_index(
        op.f("ix_inspection_company_id_at_id"),
        "inspection",
        ["company_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspection_project_id_at_id"),
        "inspection",
        ["project_id", "at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_inspection_stage_id"), "inspection", ["stage_id"], unique=False)
    op.create_index(op.f("ix_inspection_template_id"), "inspection", ["template_id"], unique=False)
    op.create_table(
        "pending_import",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "price_list", "budget", "customers", name="importkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("budget_id", sa.Uuid(), nullable=True),
        sa.Column("encoded_sheets", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["budget_id"],
            ["budget.id"],
            name=op.f("fk_pending_import_budget_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_pending_import_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["user.id"],
            name=op.f("fk_pending_import_uploader_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_import")),
    )
    op.create_index(
        op.f("ix_pending_import_budget_id"), "pending_import", ["budget_id"], unique=False
    )
    op.create_index(
        op.f("ix_pending_import_company_id_created_at"),
        "pending_import",
        ["company_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "site_log",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("stage_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photos", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("room_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["user.id"], name=op.f("fk_site_log_author_id")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("fk_site_log_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["stage_id"], ["stage.id"], name=op.f("fk_site_log_stage_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_site_log")),
    )
    op.create_index(
        op.f("ix_site_log_stage_id_created_at_id"),
        "site_log",
        ["stage_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "warranty_ticket",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("handover_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "general", "waterproofing", name="warrantycategory", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("photos", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("reported_on", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("open", "resolved", name="warrantyticketstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolution_note", sa.Text(), nullable=False),
        sa.Column("resolution_photos", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("reopening_reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["user.id"], name=op.f("fk_warranty_ticket_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["user.id"], name=op.f("fk_warranty_ticket_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_warranty_ticket_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["handover_id"],
            ["handover.id"],
            name=op.f("fk_warranty_ticket_handover_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("fk_warranty_ticket_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_warranty_ticket")),
    )
    op.create_index(
        op.f("ix_warranty_ticket_assignee_id"), "warranty_ticket", ["assignee_id"], unique=False
    )
    op.create_index(
        op.f("ix_warranty_ticket_company_id_state_due_date_id"),
        "warranty_ticket",
        ["company_id", "state", "due_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_warranty_ticket_handover_id"), "warranty_ticket", ["handover_id"], unique=False
    )
    op.create_index(
        op.f("ix_warranty_ticket_project_id_created_at_id"),
        "warranty_ticket",
        ["project_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "change_order",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("added_days", sa.Integer(), nullable=False),
        sa.Column("lines", postgresql.JSONB(), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("fee", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("tax", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("returned_discount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "submitted",
                "approved",
                "rejected",
                name="reviewstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("review_comment", sa.Text(), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "signature", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("photos", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["user.id"], name=op.f("fk_change_order_author_id")),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_change_order_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["contract_id"],
            ["contract.id"],
            name=op.f("fk_change_order_contract_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("fk_change_order_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["user.id"], name=op.f("fk_change_order_reviewer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_change_order")),
        sa.UniqueConstraint(
            "project_id", "version", name=op.f("uq_change_order_project_id_version")
        ),
    )
    op.create_index(
        op.f("ix_change_order_contract_id"), "change_order", ["contract_id"], unique=False
    )
    op.create_index(
        "ix_change_order_submitted",
        "change_order",
        ["company_id"],
        unique=False,
        postgresql_where=sa.text("state = 'submitted'"),
    )
    op.create_index(
        "uq_change_order_draft",
        "change_order",
        ["project_id"],
        unique=True,
        postgresql_where=sa.text("state = 'draft'"),
    )
    op.create_table(
        "defect",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("inspection_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column("item_text", sa.Text(), nullable=False),
        sa.Column("is_critical", sa.Boolean(), nullable=False),
        sa.Column("photo", sa.Text(), nullable=False),
        sa.Column("annotation", postgresql.JSONB(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("fix_photo", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "fixed",
                "verified",
                "voided",
                name="defectstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("events", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("fk_defect_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["inspection_id"],
            ["inspection.id"],
            name=op.f("fk_defect_inspection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["project.id"], name=op.f("fk_defect_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_defect")),
    )
    op.create_index(
        op.f("ix_defect_company_id_due_date_id"),
        "defect",
        ["company_id", "due_date", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_defect_inspection_id"), "defect", ["inspection_id"], unique=False)
    op.create_index(op.f("ix_defect_project_id"), "defect", ["project_id"], unique=False)
    op.create_index(
        "ix_defect_unresolved",
        "defect",
        ["company_id", "due_date", "id"],
        unique=False,
        postgresql_where=sa.text("state IN ('open', 'fixed')"),
    )
    op.create_table(
        "inspection_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("stage_id", sa.Uuid(), nullable=True),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("inspector_id", sa.Uuid(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "done",
                "cancelled",
                name="inspectionrequeststate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("inspection_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_inspection_request_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["inspection_id"],
            ["inspection.id"],
            name=op.f("fk_inspection_request_inspection_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["inspector_id"], ["user.id"], name=op.f("fk_inspection_request_inspector_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("fk_inspection_request_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["user.id"], name=op.f("fk_inspection_request_requester_id")
        ),
        sa.ForeignKeyConstraint(
            ["stage_id"],
            ["stage.id"],
            name=op.f("fk_inspection_request_stage_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inspection_request")),
    )
    op.create_index(
        op.f("ix_inspection_request_company_id_state_due_date_id"),
        "inspection_request",
        ["company_id", "state", "due_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspection_request_inspection_id"),
        "inspection_request",
        ["inspection_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspection_request_project_id"), "inspection_request", ["project_id"], unique=False
    )
    op.create_index(
        op.f("ix_inspection_request_stage_id"), "inspection_request", ["stage_id"], unique=False
    )
    op.create_table(
        "instalment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("change_order_id", sa.Uuid(), nullable=True),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("original_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("paid_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column(
            "is_unpaid",
            sa.Boolean(),
            sa.Computed("paid_amount < amount", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "trigger",
            sa.Enum(
                "date",
                "stage_start",
                "stage_completion",
                name="instalmenttrigger",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("trigger_date", sa.Date(), nullable=True),
        sa.Column("stage_name", sa.Text(), nullable=False),
        sa.Column("stage_id", sa.Uuid(), nullable=True),
        sa.Column("due_on", sa.Date(), nullable=True),
        sa.Column("needs_stage", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "paid_amount BETWEEN 0 AND amount", name=op.f("ck_instalment_paid_amount")
        ),
        sa.ForeignKeyConstraint(
            ["change_order_id"],
            ["change_order.id"],
            name=op.f("fk_instalment_change_order_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_instalment_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("fk_instalment_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["stage_id"], ["stage.id"], name=op.f("fk_instalment_stage_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_instalment")),
        sa.UniqueConstraint("change_order_id", name=op.f("uq_instalment_change_order_id")),
    )
    op.create_index(
        "ix_instalment_needs_stage",
        "instalment",
        ["company_id"],
        unique=False,
        postgresql_where=sa.text("needs_stage"),
    )
    op.create_index(
        op.f("ix_instalment_project_id_order"), "instalment", ["project_id", "order"], unique=False
    )
    op.create_index(op.f("ix_instalment_stage_id"), "instalment", ["stage_id"], unique=False)
    op.create_index(
        "ix_instalment_unpaid",
        "instalment",
        ["company_id", "due_on"],
        unique=False,
        postgresql_where=sa.text("is_unpaid"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_instalment_unpaid", table_name="instalment", postgresql_where=sa.text("is_unpaid")
    )
    op.drop_index(op.f("ix_instalment_stage_id"), table_name="instalment")
    op.drop_index(op.f("ix_instalment_project_id_order"), table_name="instalment")
    op.drop_index(
        "ix_instalment_needs_stage",
        table_name="instalment",
        postgresql_where=sa.text("needs_stage"),
    )
    op.drop_table("instalment")
    op.drop_index(op.f("ix_inspection_request_stage_id"), table_name="inspection_request")
    op.drop_index(op.f("ix_inspection_request_project_id"), table_name="inspection_request")
    op.drop_index(op.f("ix_inspection_request_inspection_id"), table_name="inspection_request")
    op.drop_index(
        op.f("ix_inspection_request_company_id_state_due_date_id"), table_name="inspection_request"
    )
    op.drop_table("inspection_request")
    op.drop_index(
        "ix_defect_unresolved",
        table_name="defect",
        postgresql_where=sa.text("state IN ('open', 'fixed')"),
    )
    op.drop_index(op.f("ix_defect_project_id"), table_name="defect")
    op.drop_index(op.f("ix_defect_inspection_id"), table_name="defect")
    op.drop_index(op.f("ix_defect_company_id_due_date_id"), table_name="defect")
    op.drop_table("defect")
    op.drop_index(
        "uq_change_order_draft",
        table_name="change_order",
        postgresql_where=sa.text("state = 'draft'"),
    )
    op.drop_index(
        "ix_change_order_submitted",
        table_name="change_order",
        postgresql_where=sa.text("state = 'submitted'"),
    )
    op.drop_index(op.f("ix_change_order_contract_id"), table_name="change_order")
    op.drop_table("change_order")
    op.drop_index(op.f("ix_warranty_ticket_project_id_created_at_id"), table_name="warranty_ticket")
    op.drop_index(op.f("ix_warranty_ticket_handover_id"), table_name="warranty_ticket")
    op.drop_index(
        op.f("ix_warranty_ticket_company_id_state_due_date_id"), table_name="warranty_ticket"
    )
    op.drop_index(op.f("ix_warranty_ticket_assignee_id"), table_name="warranty_ticket")
    op.drop_table("warranty_ticket")
    op.drop_index(op.f("ix_site_log_stage_id_created_at_id"), table_name="site_log")
    op.drop_table("site_log")
    op.drop_index(op.f("ix_pending_import_company_id_created_at"), table_name="pending_import")
    op.drop_index(op.f("ix_pending_import_budget_id"), table_name="pending_import")
    op.drop_table("pending_import")
    op.drop_index(op.f("ix_inspection_template_id"), table_name="inspection")
    op.drop_index(op.f("ix_inspection_stage_id"), table_name="inspection")
    op.drop_index(op.f("ix_inspection_project_id_at_id"), table_name="inspection")
    op.drop_index(op.f("ix_inspection_company_id_at_id"), table_name="inspection")
    op.drop_table("inspection")
    op.drop_index(
        "uq_contract_current", table_name="contract", postgresql_where=sa.text("voided_at IS NULL")
    )
    op.drop_index(op.f("ix_contract_project_id"), table_name="contract")
    op.drop_index(op.f("ix_contract_company_id_signing_date"), table_name="contract")
    op.drop_index(op.f("ix_contract_budget_id"), table_name="contract")
    op.drop_table("contract")
    op.drop_index(
        "uq_stage_active", table_name="stage", postgresql_where=sa.text("state = 'active'")
    )
    op.drop_index(op.f("ix_stage_project_id_order"), table_name="stage")
    op.drop_index(op.f("ix_stage_company_id_state_planned_start"), table_name="stage")
    op.drop_index(op.f("ix_stage_company_id_state_planned_end"), table_name="stage")
    op.drop_index(op.f("ix_stage_company_id_actual_end"), table_name="stage")
    op.drop_table("stage")
    op.drop_index(op.f("ix_payment_project_id_paid_on"), table_name="payment")
    op.drop_index(op.f("ix_payment_company_id_paid_on_id"), table_name="payment")
    op.drop_table("payment")
    op.drop_index(op.f("ix_media_project_id"), table_name="media")
    op.drop_index(op.f("ix_media_customer_id"), table_name="media")
    op.drop_index(
        op.f("ix_media_record_id"),
        table_name="media",
        postgresql_where=sa.text("record_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_media_expires_at"),
        table_name="media",
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.drop_table("media")
    op.drop_index(op.f("ix_measurement_customer_id"), table_name="measurement")
    op.drop_index(op.f("ix_measurement_company_id_created_at_id"), table_name="measurement")
    op.drop_index(op.f("ix_measurement_appointment_id"), table_name="measurement")
    op.drop_table("measurement")
    op.drop_table("handover")
    op.drop_index(
        "uq_design_draft", table_name="design", postgresql_where=sa.text("state = 'draft'")
    )
    op.drop_index(
        "ix_design_submitted", table_name="design", postgresql_where=sa.text("state = 'submitted'")
    )
    op.drop_table("design")
    op.drop_index(op.f("ix_cost_project_id_incurred_on_id"), table_name="cost")
    op.drop_table("cost")
    op.drop_index(
        "uq_budget_draft", table_name="budget", postgresql_where=sa.text("state = 'draft'")
    )
    op.drop_index(
        "ix_budget_submitted", table_name="budget", postgresql_where=sa.text("state = 'submitted'")
    )
    op.drop_table("budget")
    op.drop_index(op.f("ix_activity_entry_project_id_created_at_id"), table_name="activity_entry")
    op.drop_index(op.f("ix_activity_entry_customer_id_created_at_id"), table_name="activity_entry")
    op.drop_index(op.f("ix_activity_entry_company_id_created_at_id"), table_name="activity_entry")
    op.drop_table("activity_entry")
    op.drop_index("ix_project_search_grams", table_name="project", postgresql_using="gin")
    op.drop_index(op.f("ix_project_pm_id"), table_name="project")
    op.drop_index(op.f("ix_project_designer_id"), table_name="project")
    op.drop_index(op.f("ix_project_customer_id"), table_name="project")
    op.drop_index(op.f("ix_project_company_id_stage_created_at_id"), table_name="project")
    op.drop_index(op.f("ix_project_company_id_created_at_id"), table_name="project")
    op.drop_table("project")
    op.drop_index(op.f("ix_follow_up_customer_id_created_at_id"), table_name="follow_up")
    op.drop_table("follow_up")
    op.drop_index(op.f("ix_appointment_designer_id_state_at"), table_name="appointment")
    op.drop_index(op.f("ix_appointment_customer_id"), table_name="appointment")
    op.drop_index(op.f("ix_appointment_company_id_at_id"), table_name="appointment")
    op.drop_table("appointment")
    op.drop_index(op.f("ix_socket_connection_user_id"), table_name="socket_connection")
    op.drop_index(op.f("ix_socket_connection_session_id"), table_name="socket_connection")
    op.drop_table("socket_connection")
    op.drop_table("notification_settings")
    op.drop_index(
        "uq_notification_reminder",
        table_name="notification",
        postgresql_where=sa.text("reminder_key IS NOT NULL"),
    )
    op.drop_index(op.f("ix_notification_user_id_created_at_id"), table_name="notification")
    op.drop_index(
        "ix_notification_unread", table_name="notification", postgresql_where=sa.text("NOT read")
    )
    op.drop_table("notification")
    op.drop_index(op.f("ix_invite_company_id"), table_name="invite")
    op.drop_table("invite")
    op.drop_index(op.f("ix_idempotency_key_created_at"), table_name="idempotency_key")
    op.drop_table("idempotency_key")
    op.drop_index("ix_customer_search_grams", table_name="customer", postgresql_using="gin")
    op.drop_index(op.f("ix_customer_owner_id_updated_at_id"), table_name="customer")
    op.drop_index(
        op.f("ix_customer_owner_id_next_follow_up_at"),
        table_name="customer",
        postgresql_where=sa.text("next_follow_up_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_customer_company_id_updated_at_id"), table_name="customer")
    op.drop_index(
        op.f("ix_customer_company_id_status_updated_at_id"),
        table_name="customer",
        postgresql_include=["archived_at"],
    )
    op.drop_index(op.f("ix_customer_company_id_phone"), table_name="customer")
    op.drop_table("customer")
    op.drop_index("uq_user_active_account", table_name="user", postgresql_where=sa.text("active"))
    op.drop_index(op.f("ix_user_company_id"), table_name="user")
    op.drop_table("user")
    op.drop_index(op.f("ix_stage_template_company_id"), table_name="stage_template")
    op.drop_table("stage_template")
    op.drop_index("ix_price_item_search_grams", table_name="price_item", postgresql_using="gin")
    op.drop_index(op.f("ix_price_item_company_id_category_name_id"), table_name="price_item")
    op.drop_table("price_item")
    op.drop_table("instalment_schedule")
    op.drop_index(op.f("ix_checklist_template_company_id"), table_name="checklist_template")
    op.drop_table("checklist_template")
    op.drop_index(op.f("ix_budget_template_company_id"), table_name="budget_template")
    op.drop_table("budget_template")
    op.drop_index(op.f("ix_auth_session_account_id"), table_name="auth_session")
    op.drop_table("auth_session")
    op.drop_table("sign_in_code")
    op.drop_table("rate_limit_counter")
    op.drop_table("company")
    op.drop_table("account")
