//! The `/events` routes.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use serde_json::value::RawValue;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::editor::apply_event_edits;
use super::model::EventEdit;
use super::queries::find_events;
use crate::auth::session::Session;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::extract::{Json, Path};
use crate::state::AppState;
use crate::sync::batch::{
    BatchItem, BatchResponse, build_items_schema, into_single_result, parse_batch,
};
use crate::sync::model::{DeleteRequest, EditResult, EntityType};
use crate::sync::tombstones::insert_tombstones;
use crate::sync::transaction::WriteTransaction;
use crate::tickets::deletion::check_expected_sales;
use crate::tickets::queries::list_event_tickets;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(edit_events))
        .routes(routes!(edit_event, delete_event))
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct EventBatch {
    #[schema(schema_with = build_items_schema::<EventEdit>)]
    items: Vec<Box<RawValue>>,
}

/// Creates or edits events, in order. An id can occur more than once.
#[utoipa::path(put, path = "/events", responses((status = OK, body = BatchResponse)))]
async fn edit_events(
    State(state): State<AppState>,
    session: Session,
    Json(batch): Json<EventBatch>,
) -> ApiResult<Json<BatchResponse>> {
    let items = parse_batch(&batch.items)?;
    let reports = apply_event_edits(&state.pool, session.account_id, items).await?;
    Ok(Json(reports.into()))
}

/// Creates or edits one event. An invalid edit is 422, and an unknown or deleted id is 404.
#[utoipa::path(
    put,
    path = "/events/{id}",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = EditResult))
)]
async fn edit_event(
    State(state): State<AppState>,
    session: Session,
    Path(id): Path<Uuid>,
    Json(edit): Json<EventEdit>,
) -> ApiResult<Json<EditResult>> {
    let items = vec![BatchItem { id, edit: Ok(edit) }];
    let reports = apply_event_edits(&state.pool, session.account_id, items).await?;
    into_single_result(reports).map(Json)
}

/// Deletes a manual event with its tickets and reminders. An unknown id is 204 too.
#[utoipa::path(
    delete,
    path = "/events/{id}",
    params(("id" = Uuid, Path)),
    request_body = Option<DeleteRequest>,
    responses(
        (status = NO_CONTENT),
        (status = CONFLICT, description = "A ticket has an unexpected sale", body = ErrorBody),
    )
)]
async fn delete_event(
    State(state): State<AppState>,
    session: Session,
    Path(id): Path<Uuid>,
    request: Option<Json<DeleteRequest>>,
) -> ApiResult<StatusCode> {
    let Json(request) = request.unwrap_or_default();
    let mut transaction = WriteTransaction::begin(&state.pool, session.account_id).await?;
    let Some(event) = find_events(&mut transaction, session.account_id, &[id])
        .await?
        .pop()
    else {
        return Ok(StatusCode::NO_CONTENT);
    };
    if !event.manual {
        return Err(ApiError::invalid_field(
            "manual",
            "An imported game can’t be deleted.",
        ));
    }
    let tickets = list_event_tickets(&mut transaction, session.account_id, &[id]).await?;
    check_expected_sales(&tickets, &request.expected_sold_ticket_ids)?;
    sqlx::query!("DELETE FROM events WHERE id = $1", id)
        .execute(transaction.connection())
        .await?;
    insert_tombstones(&mut transaction, EntityType::Event, &[id]).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
