//! The `/reminders` routes.

use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::model::{NewReminder, ScheduledReminder};
use crate::auth::session::Session;
use crate::database::collect_column;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_reminders, replace_reminders))
}

#[derive(Serialize, ToSchema)]
struct ReminderList {
    reminders: Vec<ScheduledReminder>,
}

/// Lists the pending reminders and those that were due in the last 30 days, earliest first.
#[utoipa::path(get, path = "/reminders", responses((status = OK, body = ReminderList)))]
async fn list_reminders(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<ReminderList>> {
    let reminders = sqlx::query_as!(
        ScheduledReminder,
        r#"SELECT id, event_id, ticket_id, kind AS "kind: _", fire_at, sent
           FROM scheduled_reminders WHERE account_id = $1
           ORDER BY fire_at, event_id, kind"#,
        session.account_id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(ReminderList { reminders }))
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct ReminderUpload {
    reminders: Vec<NewReminder>,
}

/// Replaces the pending reminders, and keeps those that are already due.
///
/// A reminder of an unknown event is skipped, and an unknown `ticketId` is stored as null.
#[utoipa::path(put, path = "/reminders", responses((status = NO_CONTENT)))]
async fn replace_reminders(
    State(state): State<AppState>,
    session: Session,
    Json(upload): Json<ReminderUpload>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    // Takes the lock of a `WriteTransaction` but not a new `sync_version`: no pull has reminders.
    sqlx::query!(
        "SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE",
        session.account_id
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "DELETE FROM scheduled_reminders WHERE account_id = $1 AND fire_at > now()",
        session.account_id
    )
    .execute(&mut *transaction)
    .await?;
    insert_reminders(&mut transaction, session.account_id, &upload.reminders).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn insert_reminders(
    connection: &mut PgConnection,
    account_id: Uuid,
    reminders: &[NewReminder],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO scheduled_reminders (account_id, event_id, ticket_id, kind, fire_at)
         SELECT $1, events.id, tickets.id, uploaded.kind, uploaded.fire_at
         FROM unnest($2::uuid[], $3::uuid[], $4::reminder_kind[], $5::timestamptz[])
             AS uploaded (event_id, ticket_id, kind, fire_at)
         JOIN events ON events.id = uploaded.event_id AND events.account_id = $1
         LEFT JOIN tickets ON tickets.id = uploaded.ticket_id AND tickets.event_id = events.id
         ON CONFLICT (event_id, kind, fire_at) DO NOTHING",
        account_id,
        collect_column(reminders, |reminder| reminder.event_id) as _,
        collect_column(reminders, |reminder| reminder.ticket_id) as _,
        collect_column(reminders, |reminder| reminder.kind) as _,
        collect_column(reminders, |reminder| reminder.fire_at) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}
