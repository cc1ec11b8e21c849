//! The sync protocol: cursors, pulls, edits and change notifications.

pub mod batch;
pub mod cursor;
pub mod merge;
pub mod model;
pub mod notifications;
mod pull;
pub mod tombstones;
pub mod transaction;
mod websocket;
pub mod working_set;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(pull::pull_changes))
        .routes(routes!(websocket::open_websocket))
}
