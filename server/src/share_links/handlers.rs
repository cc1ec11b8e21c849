//! The `/links` routes.

use axum::extract::State;
use axum::http::StatusCode;
use chrono_tz::Tz;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::model::{NewShareLink, ShareLink, ShareLinkSettings, SheetColumn};
use super::queries::{count_other_active_links, find_season_id, mark_revoked, upsert_link};
use crate::auth::session::Session;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::limits::MAX_ACTIVE_LINKS_PER_SEASON;
use crate::seasons::queries::find_season;
use crate::state::AppState;
use crate::sync::transaction::WriteTransaction;
use crate::validation::{validate_field, validate_note, validate_text};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_link))
        .routes(routes!(update_link, revoke_link))
}

/// Validates `settings`, puts the columns in display order and drops blank texts.
fn normalize_settings(mut settings: ShareLinkSettings) -> ApiResult<ShareLinkSettings> {
    validate_text("privateLabel", settings.private_label.as_ref())?;
    validate_note("publicMessage", settings.public_message.as_ref())?;
    validate_text("timeZone", &settings.time_zone)?;
    validate_field(
        "timeZone",
        settings.time_zone.parse::<Tz>().is_ok(),
        &format!(
            "must be an IANA time zone name, got {:?}",
            settings.time_zone
        ),
    )?;

    settings.columns.extend(SheetColumn::REQUIRED);
    settings.columns.sort_unstable();
    settings.columns.dedup();
    settings
        .private_label
        .take_if(|label| label.trim().is_empty());
    settings
        .public_message
        .take_if(|message| message.trim().is_empty());
    Ok(settings)
}

/// Creates a link. A retry returns the same address.
#[utoipa::path(post, path = "/links", responses((status = OK, body = ShareLink)))]
async fn create_link(
    State(state): State<AppState>,
    session: Session,
    Json(new_link): Json<NewShareLink>,
) -> ApiResult<Json<ShareLink>> {
    let (id, season_id) = (new_link.id, new_link.season_id);
    let settings = normalize_settings(new_link.into())?;
    let mut transaction = WriteTransaction::begin(&state.pool, session.account_id).await?;
    find_season(&mut transaction, session.account_id, season_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    if count_other_active_links(&mut transaction, season_id, id).await?
        >= MAX_ACTIVE_LINKS_PER_SEASON
    {
        return Err(ApiError::LimitExceeded(format!(
            "A season can have up to {MAX_ACTIVE_LINKS_PER_SEASON} active links. Revoke one first."
        )));
    }
    let base_url = &state.config.public_base_url;
    let link = upsert_link(&mut transaction, id, season_id, &settings, base_url).await?;
    transaction.commit().await?;
    Ok(Json(link))
}

/// Replaces the settings of an active link, keeping its address.
#[utoipa::path(put, path = "/links/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = ShareLink)))]
async fn update_link(
    State(state): State<AppState>,
    session: Session,
    Path(id): Path<Uuid>,
    Json(settings): Json<ShareLinkSettings>,
) -> ApiResult<Json<ShareLink>> {
    let settings = normalize_settings(settings)?;
    let mut transaction = WriteTransaction::begin(&state.pool, session.account_id).await?;
    let season_id = find_season_id(&mut transaction, id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let base_url = &state.config.public_base_url;
    let link = upsert_link(&mut transaction, id, season_id, &settings, base_url).await?;
    transaction.commit().await?;
    Ok(Json(link))
}

/// Revokes a link permanently. An unknown id succeeds too.
#[utoipa::path(delete, path = "/links/{id}", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn revoke_link(
    State(state): State<AppState>,
    session: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state.pool, session.account_id).await?;
    mark_revoked(&mut transaction, id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
