//! The `/auth` routes.

use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgTransaction};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::account_deletion;
use super::code::{consume_code, issue_code};
use super::email::parse_email;
use super::password::{hash_password, validate_password, verify_password};
use super::rate_limit::RateLimit;
use super::session::{Session, create_session};
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::profile::model::Profile;
use crate::profile::queries::get_profile;
use crate::state::AppState;
use crate::sync::notifications::notify_sessions_ended;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_code))
        .routes(routes!(verify_code))
        .routes(routes!(sign_in_with_password))
        .routes(routes!(log_out))
        .routes(routes!(account_deletion::delete_account))
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct CodeRequest {
    email: String,
}

/// E-mails a six-digit code. The response is the same whether or not the account exists.
#[utoipa::path(post, path = "/auth/code", security(()), responses((status = NO_CONTENT)))]
async fn request_code(
    State(state): State<AppState>,
    Json(request): Json<CodeRequest>,
) -> ApiResult<StatusCode> {
    issue_code(&state, &parse_email(&request.email)?).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct VerifyRequest {
    email: String,
    code: String,
    /// Replaces the account's password and ends its other sessions.
    #[schema(nullable = false)]
    password: Option<String>,
}

#[derive(Serialize, ToSchema)]
struct SignInResponse {
    token: String,
    profile: Profile,
}

/// Signs in with a code, creating the account if it is new. A wrong code is 422.
#[utoipa::path(post, path = "/auth/verify", security(()), responses((status = OK, body = SignInResponse)))]
async fn verify_code(
    State(state): State<AppState>,
    Json(request): Json<VerifyRequest>,
) -> ApiResult<Json<SignInResponse>> {
    let email = parse_email(&request.email)?;
    request
        .password
        .as_deref()
        .map(validate_password)
        .transpose()?;
    let email_hash = state.keys.hash_email(&email);
    let rate_limit = RateLimit::for_code_failures(&email_hash);
    rate_limit.count_attempt(&state.pool).await?;

    let mut transaction = state.pool.begin().await?;
    consume_code(&mut transaction, &state.keys, &email, &request.code).await?;
    // The no-op update makes the statement return and lock an existing row.
    let account_id = sqlx::query_scalar!(
        "INSERT INTO accounts (email) VALUES ($1)
         ON CONFLICT (email) DO UPDATE SET email = excluded.email
         RETURNING id",
        email.to_string(),
    )
    .fetch_one(&mut *transaction)
    .await?;
    if let Some(password) = request.password {
        replace_password(&mut transaction, account_id, password).await?;
    }
    complete_sign_in(&state, transaction, account_id, &rate_limit).await
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct PasswordRequest {
    email: String,
    password: String,
}

/// Signs in to an existing account. A wrong password and an unknown address are the same 422.
#[utoipa::path(post, path = "/auth/password", security(()), responses((status = OK, body = SignInResponse)))]
async fn sign_in_with_password(
    State(state): State<AppState>,
    Json(request): Json<PasswordRequest>,
) -> ApiResult<Json<SignInResponse>> {
    let create_refusal =
        || ApiError::invalid_field("password", "That e-mail and password don’t match.");
    let email = parse_email(&request.email)?;
    let email_hash = state.keys.hash_email(&email);
    let rate_limit = RateLimit::for_password_failures(&email_hash);
    rate_limit.count_attempt(&state.pool).await?;

    let password_hash = sqlx::query_scalar!(
        "SELECT password_hash FROM accounts WHERE email = $1",
        email.to_string()
    )
    .fetch_optional(&state.pool)
    .await?
    .flatten();
    if !verify_password(request.password, password_hash.as_deref()).await? {
        return Err(create_refusal());
    }

    let mut transaction = state.pool.begin().await?;
    // The password can be replaced, or the account deleted, during verification.
    let account_id = sqlx::query_scalar!(
        "SELECT id FROM accounts WHERE email = $1 AND password_hash = $2 FOR SHARE",
        email.to_string(),
        password_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_refusal)?;
    complete_sign_in(&state, transaction, account_id, &rate_limit).await
}

/// Ends the session of the request's token.
#[utoipa::path(post, path = "/auth/logout", responses((status = NO_CONTENT)))]
async fn log_out(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session.id)
        .execute(&mut *transaction)
        .await?;
    notify_sessions_ended(&mut transaction, session.account_id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn replace_password(
    connection: &mut PgConnection,
    account_id: Uuid,
    password: String,
) -> ApiResult<()> {
    // `sync_version` changes because the profile's `hasPassword` does.
    sqlx::query!(
        "UPDATE accounts SET password_hash = $2, sync_version = sync_version + 1 WHERE id = $1",
        account_id,
        hash_password(password).await?,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!("DELETE FROM sessions WHERE account_id = $1", account_id)
        .execute(&mut *connection)
        .await?;
    Ok(notify_sessions_ended(connection, account_id).await?)
}

async fn complete_sign_in(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    account_id: Uuid,
    failure_limit: &RateLimit<'_>,
) -> ApiResult<Json<SignInResponse>> {
    failure_limit.refund_attempt(&mut *transaction).await?;
    let token = create_session(&mut transaction, &state.keys, account_id).await?;
    let profile = get_profile(&mut transaction, account_id).await?;
    transaction.commit().await?;
    Ok(Json(SignInResponse { token, profile }))
}
