//! Profile queries.

use sqlx::PgConnection;
use uuid::Uuid;

use super::model::Profile;
use crate::sync::transaction::WriteTransaction;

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

pub(super) async fn update_profile(
    transaction: &mut WriteTransaction,
    profile: &Profile,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE accounts SET
             reminder_hours = $2, action_reminders_on = $3, push_token = $4, profile_updated_at = $5
         WHERE id = $1",
        transaction.account_id,
        profile.reminder_hours,
        profile.action_reminders_on,
        profile.push_token,
        profile.updated_at,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
