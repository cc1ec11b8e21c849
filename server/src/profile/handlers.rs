//! The `/profile` route.

use std::ops::RangeInclusive;

use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::model::ProfileEdit;
use super::queries::{get_profile, update_profile};
use crate::auth::session::Session;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::state::AppState;
use crate::sync::merge::MergeReport;
use crate::sync::model::EditResult;
use crate::sync::transaction::WriteTransaction;
use crate::validation::{validate_note, validate_range};

const REMINDER_HOURS: RangeInclusive<i32> = 1..=168;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(edit_profile))
}

/// Edits the reminder settings.
#[utoipa::path(put, path = "/profile", responses((status = OK, body = EditResult)))]
async fn edit_profile(
    State(state): State<AppState>,
    session: Session,
    Json(edit): Json<ProfileEdit>,
) -> ApiResult<Json<EditResult>> {
    validate_range("reminderHours", edit.reminder_hours, REMINDER_HOURS)?;
    // Device push tokens exceed the length of a short text.
    validate_note("pushToken", edit.push_token.as_ref())?;

    let mut transaction = WriteTransaction::begin(&state.pool, session.account_id).await?;
    let mut profile = get_profile(&mut transaction, session.account_id).await?;
    let mut report = MergeReport::default();
    report.merge_group(&mut profile, Some(&edit));
    update_profile(&mut transaction, &profile).await?;
    transaction.commit().await?;
    Ok(Json(report.into_result(profile.id)))
}
