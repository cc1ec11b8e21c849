//! The import route.

use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::import::import_schedule;
use super::model::{ImportSummary, SourceSchedule};
use crate::auth::session::Session;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::seasons::creation::{find_or_create_season, validate_new_season};
use crate::seasons::model::NewSeason;
use crate::seasons::queries::find_season;
use crate::state::AppState;
use crate::sync::transaction::WriteTransaction;
use crate::teams::catalog::get_team;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(import_season))
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct ImportRequest {
    /// Ignored when the season exists, so a retry is a re-import.
    #[schema(nullable = false)]
    season: Option<NewSeason>,
}

/// Imports or re-imports a season's games.
///
/// With `season`, creates the season and its games in one transaction. Nothing is saved when the
/// source fails (502 `scheduleSourceUnavailable`) or has no regular season for a season that was
/// never imported (422 `scheduleNotPublished`).
#[utoipa::path(
    post,
    path = "/seasons/{id}/import",
    params(("id" = Uuid, Path)),
    request_body = Option<ImportRequest>,
    responses((status = OK, body = ImportSummary))
)]
async fn import_season(
    State(state): State<AppState>,
    session: Session,
    Path(id): Path<Uuid>,
    request: Option<Json<ImportRequest>>,
) -> ApiResult<Json<ImportSummary>> {
    let new_season = request.and_then(|Json(request)| request.season);
    // The source is slow, so it is fetched before the account's write lock is taken.
    let schedule = fetch_schedule(&state, session.account_id, id, new_season.as_ref()).await?;

    let mut transaction = WriteTransaction::begin(&state.pool, session.account_id).await?;
    if let Some(new_season) = &new_season {
        find_or_create_season(&mut transaction, id, new_season).await?;
    }
    Ok(Json(import_schedule(transaction, id, &schedule).await?))
}

async fn fetch_schedule(
    state: &AppState,
    account_id: Uuid,
    season_id: Uuid,
    new_season: Option<&NewSeason>,
) -> ApiResult<SourceSchedule> {
    let stored_season =
        find_season(&mut *state.pool.acquire().await?, account_id, season_id).await?;
    let (team, year, includes_preseason) = match (stored_season, new_season) {
        (Some(season), _) => (
            get_team(&season.team_id)?,
            season.year,
            season.includes_preseason,
        ),
        (None, Some(season)) => (
            validate_new_season(season)?,
            season.year,
            season.includes_preseason,
        ),
        (None, None) => return Err(ApiError::NotFound),
    };
    Ok(state
        .schedule_source
        .fetch_schedule(team, year, includes_preseason)
        .await?)
}
