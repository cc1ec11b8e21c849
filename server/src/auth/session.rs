//! Sessions and the extractor that authenticates a request.

use axum::extract::FromRequestParts;
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::keys::Keys;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::sync::cursor::Cursor;

/// The session of the request's bearer token. Extracting it rejects with 401.
pub struct Session {
    pub id: Uuid,
    pub account_id: Uuid,
    pub expires_at: DateTime<Utc>,
    /// The account's cursor when the session was read.
    pub cursor: Cursor,
}

impl Session {
    pub async fn authenticate(state: &AppState, token: &str) -> ApiResult<Self> {
        let id = state.keys.decode_token(token)?;
        let row = sqlx::query!(
            r#"SELECT account_id, expires_at, sync_version, (SELECT epoch FROM sync_epoch) AS "epoch!"
               FROM sessions JOIN accounts ON accounts.id = sessions.account_id
               WHERE sessions.id = $1 AND expires_at > now()"#,
            id,
        )
        .fetch_optional(&state.pool)
        .await?
        .ok_or(ApiError::Unauthorized)?;
        let cursor = Cursor {
            epoch: row.epoch,
            sync_version: row.sync_version,
        };
        Ok(Self {
            id,
            account_id: row.account_id,
            expires_at: row.expires_at,
            cursor,
        })
    }
}

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = parts
            .headers
            .get(AUTHORIZATION)
            .and_then(|header| header.to_str().ok()?.strip_prefix("Bearer "))
            .ok_or(ApiError::Unauthorized)?;
        Self::authenticate(state, token).await
    }
}

/// Inserts a session and returns its token.
pub(super) async fn create_session(
    connection: &mut PgConnection,
    keys: &Keys,
    account_id: Uuid,
) -> ApiResult<String> {
    let session = sqlx::query!(
        "INSERT INTO sessions (account_id, expires_at) VALUES ($1, now() + interval '1 year')
         RETURNING id, expires_at",
        account_id,
    )
    .fetch_one(connection)
    .await?;
    keys.encode_token(session.id, session.expires_at)
}
