//! Change notifications between server instances. The payload is the account id.

use sqlx::PgConnection;
use uuid::Uuid;

pub(super) const SYNC_VERSION_CHANNEL: &str = "sync_version_changed";
const SESSIONS_CHANNEL: &str = "sessions_ended";

/// On commit, makes every WebSocket of the account check that its session still exists.
pub async fn notify_sessions_ended(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM pg_notify($1, $2)",
        SESSIONS_CHANNEL,
        account_id.to_string()
    )
    .execute(connection)
    .await?;
    Ok(())
}
