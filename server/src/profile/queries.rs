//! Profile queries.

use sqlx::PgConnection;
use uuid::Uuid;

use super::model::Profile;

pub async fn get_profile(connection: &mut PgConnection, account_id: Uuid) -> sqlx::Result<Profile> {
    sqlx::query_as!(
        Profile,
        r#"SELECT id, email, password_hash IS NOT NULL AS "has_password!", reminder_hours,
                  action_reminders_on, push_token, created_at, profile_updated_at AS updated_at
           FROM accounts WHERE id = $1"#,
        account_id,
    )
    .fetch_one(connection)
    .await
}
