//! The `DELETE /account` route.

use axum::extract::State;
use axum::http::StatusCode;

use super::email::parse_email;
use super::session::Session;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::sync::notifications::notify_sessions_ended;

/// Deletes the account and all of its rows.
#[utoipa::path(delete, path = "/account", responses((status = NO_CONTENT)))]
pub async fn delete_account(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let email = sqlx::query_scalar!(
        "DELETE FROM accounts WHERE id = $1 RETURNING email",
        session.account_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::Unauthorized)?;
    let email_hash = state.keys.hash_email(&parse_email(&email)?);
    sqlx::query!(
        "DELETE FROM sign_in_codes WHERE email_hash = $1",
        email_hash
    )
    .execute(&mut *transaction)
    .await?;
    notify_sessions_ended(&mut transaction, session.account_id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
