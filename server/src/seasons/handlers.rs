//! The `/seasons` routes.

use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::creation::find_or_create_season;
use super::model::{NewSeason, Season};
use crate::auth::session::Session;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::state::AppState;
use crate::sync::transaction::WriteTransaction;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(create_season))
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
