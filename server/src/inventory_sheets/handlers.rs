//! The public `/s/{slug}` routes.

use askama::Template;
use axum::extract::State;
use axum::http::{HeaderMap, HeaderName, StatusCode, header};
use axum::middleware::map_response;
use axum::response::{Html, IntoResponse, Response};
use axum::routing::get;
use chrono::Utc;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::builder::build_sheet;
use super::csv_export::{format_file_name, write_csv};
use super::fonts::get_font;
use super::model::InventorySheet;
use super::page::{InactiveLinkPage, SheetPage};
use super::queries::load_link_records;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::state::AppState;

/// The origin of every `logo_url` in the team catalog.
const LOGO_ORIGIN: &str = "https://a.espncdn.com";

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_sheet))
        .routes(routes!(download_csv))
        .route_layer(map_response(add_privacy_headers))
        .route("/fonts/{file_name}", get(get_font))
}

/// The slug is a secret that can be revoked, so no cache, search index or logo host may keep it.
async fn add_privacy_headers(response: Response) -> impl IntoResponse {
    let headers = [
        (header::CACHE_CONTROL, "no-store"),
        (header::REFERRER_POLICY, "no-referrer"),
        (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
        (HeaderName::from_static("x-robots-tag"), "noindex, nofollow"),
    ];
    (headers, response)
}

async fn load_sheet(state: &AppState, slug: &str) -> ApiResult<InventorySheet> {
    let (season, options) = load_link_records(&state.pool, slug).await?;
    Ok(build_sheet(&season, options, Utc::now()))
}

/// `render_html` receives the nonce that allows the page's one `style` element.
fn render_page(
    status: StatusCode,
    render_html: impl FnOnce(&str) -> askama::Result<String>,
) -> ApiResult<Response> {
    let nonce = Uuid::new_v4().simple().to_string();
    let policy = format!(
        "default-src 'none'; style-src 'nonce-{nonce}'; font-src 'self'; \
         img-src data: {LOGO_ORIGIN}; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    );
    let html = render_html(&nonce).map_err(ApiError::internal)?;
    Ok((
        status,
        [(header::CONTENT_SECURITY_POLICY, policy)],
        Html(html),
    )
        .into_response())
}

/// Renders `LinkInactive` as a page, and passes any other error on.
fn render_error(error: ApiError) -> ApiResult<Response> {
    match error {
        ApiError::LinkInactive => render_page(StatusCode::GONE, |style_nonce| {
            InactiveLinkPage { style_nonce }.render()
        }),
        error => Err(error),
    }
}

fn accepts_json(headers: &HeaderMap) -> bool {
    let accept = headers
        .get(header::ACCEPT)
        .and_then(|value| value.to_str().ok());
    accept.is_some_and(|accept| accept.starts_with("application/json"))
}

/// Returns a link's sheet: as JSON when `Accept` lists it first, otherwise as a page.
#[utoipa::path(
    get,
    path = "/s/{slug}",
    security(()),
    params(("slug" = String, Path)),
    responses(
        (status = OK, content((InventorySheet = "application/json"), (String = "text/html"))),
        (status = GONE, description = "The slug is revoked, deleted or unknown"),
    )
)]
async fn get_sheet(
    State(state): State<AppState>,
    Path(slug): Path<String>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let sheet = load_sheet(&state, &slug).await;
    if accepts_json(&headers) {
        return Ok(Json(sheet?).into_response());
    }
    match sheet {
        Ok(sheet) => render_page(StatusCode::OK, |nonce| {
            SheetPage::new(&sheet, &slug, nonce).render()
        }),
        Err(error) => render_error(error),
    }
}

/// Returns a link's sheet as a CSV file.
#[utoipa::path(
    get,
    path = "/s/{slug}/sheet.csv",
    security(()),
    params(("slug" = String, Path)),
    responses(
        (status = OK, body = String, content_type = "text/csv"),
        (status = GONE, description = "The slug is revoked, deleted or unknown"),
    )
)]
async fn download_csv(
    State(state): State<AppState>,
    Path(slug): Path<String>,
) -> ApiResult<Response> {
    let sheet = match load_sheet(&state, &slug).await {
        Ok(sheet) => sheet,
        Err(error) => return render_error(error),
    };
    let disposition = format!("attachment; filename=\"{}\"", format_file_name(&sheet));
    let headers = [
        (header::CONTENT_TYPE, "text/csv; charset=utf-8"),
        (header::CONTENT_DISPOSITION, disposition.as_str()),
    ];
    Ok((headers, write_csv(&sheet).map_err(ApiError::internal)?).into_response())
}
