//! The routes and their middleware.

use std::time::Duration;

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::{HeaderValue, Method, StatusCode, header};
use axum::middleware::{self, Next};
use axum::response::Response;
use tower_http::CompressionLevel;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::SizeAbove;
use tower_http::cors::CorsLayer;
use tower_http::trace::{DefaultOnResponse, TraceLayer};
use tracing::{Level, Span};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::config::Config;
use crate::error::{ApiError, ApiResult};
use crate::limits::MAX_REQUEST_BYTES;
use crate::state::AppState;
use crate::{
    auth, events, inventory_sheets, profile, reminders, schedule, seasons, share_links, sync,
    teams, tickets,
};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);
const CORS_MAX_AGE: Duration = Duration::from_hours(2);
const GZIP_LEVEL: CompressionLevel = CompressionLevel::Precise(2);
/// A smaller body fits in one packet, so it is not worth allocating a compressor for.
const MIN_GZIP_BYTES: u64 = 1024;

pub fn create_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_health))
        .merge(auth::create_router())
        .merge(events::create_router())
        .merge(profile::create_router())
        .merge(reminders::create_router())
        .merge(schedule::create_router())
        .merge(inventory_sheets::create_router())
        .merge(seasons::create_router())
        .merge(share_links::create_router())
        .merge(sync::create_router())
        .merge(teams::create_router())
        .merge(tickets::create_router())
}

pub fn create_router(state: AppState) -> Router {
    let trace_layer = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_response(DefaultOnResponse::new().level(Level::INFO))
        .on_failure(());
    let compression_layer = CompressionLayer::new()
        .quality(GZIP_LEVEL)
        .compress_when(SizeAbove::new(MIN_GZIP_BYTES));
    Router::from(create_api_router())
        .fallback(async || ApiError::NotFound)
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .layer(DefaultBodyLimit::max(MAX_REQUEST_BYTES))
        .layer(middleware::from_fn(enforce_timeout))
        .layer(middleware::map_response(disable_caching))
        .layer(compression_layer)
        .layer(create_cors_layer(&state.config))
        .layer(trace_layer)
        .with_state(state)
}

/// Reports that the server accepts requests.
#[utoipa::path(get, path = "/health", security(()), responses((status = NO_CONTENT)))]
async fn get_health() -> StatusCode {
    StatusCode::NO_CONTENT
}

async fn enforce_timeout(request: Request, next: Next) -> ApiResult<Response> {
    tokio::time::timeout(REQUEST_TIMEOUT, next.run(request))
        .await
        .map_err(|_| ApiError::Timeout)
}

/// By default, a phone's HTTP stack writes a response to disk, and may reuse it for the same URL.
async fn disable_caching(mut response: Response) -> Response {
    response
        .headers_mut()
        .entry(header::CACHE_CONTROL)
        .or_insert(HeaderValue::from_static("no-store"));
    response
}

fn create_cors_layer(config: &Config) -> CorsLayer {
    CorsLayer::new()
        .allow_origin(config.cors_origins.clone())
        .allow_methods([Method::GET, Method::POST, Method::PUT, Method::DELETE])
        .allow_headers([header::AUTHORIZATION, header::CONTENT_TYPE])
        .max_age(CORS_MAX_AGE)
}

/// Records the route pattern and not the URI, which can contain a share link's slug.
fn create_request_span(request: &Request) -> Span {
    let route = request.extensions().get().map(MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}
