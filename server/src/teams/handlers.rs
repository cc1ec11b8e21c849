//! The `/teams` route.

use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::catalog::list_league_teams;
use super::model::{League, Team};
use crate::auth::session::Session;
use crate::extract::{Json, Query};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_teams))
}

#[derive(Deserialize, IntoParams)]
struct TeamsQuery {
    league: League,
}

/// Lists the teams of a league, sorted by name.
#[utoipa::path(get, path = "/teams", params(TeamsQuery), responses((status = OK, body = [Team])))]
async fn list_teams(
    _session: Session,
    Query(query): Query<TeamsQuery>,
) -> Json<Vec<&'static Team>> {
    Json(list_league_teams(query.league))
}
