//! The `/tickets` routes.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use serde_json::value::RawValue;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::deletion::delete_tickets;
use super::editor::apply_ticket_edits;
use super::model::TicketEdit;
use super::queries::find_tickets;
use crate::auth::session::Session;
use crate::error::{ApiResult, ErrorBody};
use crate::extract::{Json, Path};
use crate::state::AppState;
use crate::sync::batch::{
    BatchItem, BatchResponse, build_items_schema, into_single_result, parse_batch,
};
use crate::sync::model::{DeleteRequest, EditResult};
use crate::sync::transaction::WriteTransaction;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(edit_tickets))
        .routes(routes!(edit_ticket, delete_ticket))
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct TicketBatch {
    #[schema(schema_with = build_items_schema::<TicketEdit>)]
    items: Vec<Box<RawValue>>,
}

/// Creates or edits tickets, in order. An id can occur more than once.
#[utoipa::path(put, path = "/tickets", responses((status = OK, body = BatchResponse)))]
async fn edit_tickets(
    State(state): State<AppState>,
    session: Session,
    Json(batch): Json<TicketBatch>,
) -> ApiResult<Json<BatchResponse>> {
    let items = parse_batch(&batch.items)?;
    let reports = apply_ticket_edits(&state.pool, session.account_id, items).await?;
    Ok(Json(reports.into()))
}

/// Creates or edits one ticket. An invalid edit is 422, and an unknown or deleted id is 404.
#[utoipa::path(
    put,
    path = "/tickets/{id}",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = EditResult))
)]
async fn edit_ticket(
    State(state): State<AppState>,
    session: Session,
    Path(id): Path<Uuid>,
    Json(edit): Json<TicketEdit>,
) -> ApiResult<Json<EditResult>> {
    let items = vec![BatchItem { id, edit: Ok(edit) }];
    let reports = apply_ticket_edits(&state.pool, session.account_id, items).await?;
    into_single_result(reports).map(Json)
}

/// Deletes a ticket. An unknown id is 204 too.
#[utoipa::path(
    delete,
    path = "/tickets/{id}",
    params(("id" = Uuid, Path)),
    request_body = Option<DeleteRequest>,
    responses(
        (status = NO_CONTENT),
        (status = CONFLICT, description = "The ticket has an unexpected sale", body = ErrorBody),
    )
)]
async fn delete_ticket(
    State(state): State<AppState>,
    session: Session,
    Path(id): Path<Uuid>,
    request: Option<Json<DeleteRequest>>,
) -> ApiResult<StatusCode> {
    let Json(request) = request.unwrap_or_default();
    let mut transaction = WriteTransaction::begin(&state.pool, session.account_id).await?;
    let tickets = find_tickets(&mut transaction, session.account_id, &[id]).await?;
    if !tickets.is_empty() {
        delete_tickets(
            &mut transaction,
            &tickets,
            &request.expected_sold_ticket_ids,
        )
        .await?;
        transaction.commit().await?;
    }
    Ok(StatusCode::NO_CONTENT)
}
