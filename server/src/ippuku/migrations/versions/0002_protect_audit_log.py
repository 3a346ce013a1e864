"""Make the audit log append-only"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute(
        """
        CREATE FUNCTION reject_audit_entry_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION USING MESSAGE = 'audit_entries is append-only and rejects ' || TG_OP;
        END
        $$
        """
    )
    op.execute(
        """
        CREATE TRIGGER reject_change BEFORE UPDATE OR DELETE ON audit_entries
        FOR EACH ROW EXECUTE FUNCTION reject_audit_entry_change()
        """
    )


def downgrade() -> None:
    op.execute("DROP TRIGGER reject_change ON audit_entries")
    op.execute("DROP FUNCTION reject_audit_entry_change")
