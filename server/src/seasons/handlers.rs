//! The `/seasons` routes.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::creation::find_or_create_season;
use super::editor::apply_season_edit;
use super::model::{NewSeason, Season, SeasonEdit};
use crate::auth::session::Session;
use crate::error::{ApiResult, ErrorBody};
use crate::extract::{Json, Path};
use crate::state::AppState;
use crate::sync::model::{EditResult, EntityType};
use crate::sync::tombstones::insert_tombstones;
use crate::sync::transaction::WriteTransaction;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_season))
        .routes(routes!(edit_season, delete_season))
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct CreateSeasonRequest {
    id: Uuid,
    season: NewSeason,
}

/// Creates a season with no events. A retry returns the stored season.
#[utoipa::path(post, path = "/seasons", responses((status = OK, body = Season)))]
async fn create_season(
    State(state): State<AppState>,
    session: Session,
    Json(request): Json<CreateSeasonRequest>,
) -> ApiResult<Json<Season>> {
    let mut transaction = WriteTransaction::begin(&state.pool, session.account_id).await?;
    let season = find_or_create_season(&mut transaction, request.id, &request.season).await?;
    transaction.commit().await?;
    Ok(Json(season))
}

/// Edits a season. An invalid edit is 422, and an unknown or deleted id is 404.
#[utoipa::path(
    put,
    path = "/seasons/{id}",
    params(("id" = Uuid, Path)),
    responses(
        (status = OK, body = EditResult),
        (status = CONFLICT, description = "A removed seat has an unexpected sale", body = ErrorBody),
    )
)]
async fn edit_season(
    State(state): State<AppState>,
    session: Session,
    Path(id): Path<Uuid>,
    Json(edit): Json<SeasonEdit>,
) -> ApiResult<Json<EditResult>> {
    let mut transaction = WriteTransaction::begin(&state.pool, session.account_id).await?;
    let report = apply_season_edit(&mut transaction, id, &edit).await?;
    transaction.commit().await?;
    Ok(Json(report.into_result(id)))
}

/// Deletes a season with its events, tickets, links and reminders. An unknown id is 204 too.
#[utoipa::path(
    delete,
    path = "/seasons/{id}",
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT))
)]
async fn delete_season(
    State(state): State<AppState>,
    session: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state.pool, session.account_id).await?;
    let result = sqlx::query!(
        "DELETE FROM seasons WHERE account_id = $1 AND id = $2",
        session.account_id,
        id
    )
    .execute(transaction.connection())
    .await?;
    if result.rows_affected() > 0 {
        insert_tombstones(&mut transaction, EntityType::Season, &[id]).await?;
        transaction.commit().await?;
    }
    Ok(StatusCode::NO_CONTENT)
}
