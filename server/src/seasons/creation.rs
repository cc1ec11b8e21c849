//! Validation and insertion of a new season.

use std::collections::HashSet;

use chrono::{Datelike, Utc};
use uuid::Uuid;

use super::model::{NewSeason, Season};
use super::queries::find_season;
use crate::error::{ApiError, ApiResult};
use crate::limits::{MAX_SEASONS_PER_ACCOUNT, MAX_SEATS_PER_SEASON};
use crate::sync::tombstones::find_unavailable_ids;
use crate::sync::transaction::WriteTransaction;
use crate::teams::catalog::validate_team_id;
use crate::teams::model::Team;
use crate::validation::{
    validate_amount, validate_field, validate_range, validate_required_text, validate_text,
};

/// Validates `season` and returns its team.
pub fn validate_new_season(season: &NewSeason) -> ApiResult<&'static Team> {
    let current_year = Utc::now().year();
    validate_range("year", season.year, current_year - 1..=current_year + 1)?;
    validate_text("section", &season.section)?;
    validate_text("row", &season.row)?;
    validate_seats(&season.seats)?;
    validate_amount("packageCostCents", season.package_cost_cents)?;
    validate_amount("faceValueCents", season.face_value_cents)?;
    validate_team_id("teamId", &season.team_id)
}

pub(super) fn validate_seats(seats: &[String]) -> ApiResult<()> {
    validate_field(
        "seats",
        (1..=MAX_SEATS_PER_SEASON).contains(&seats.len()),
        &format!(
            "must have 1 to {MAX_SEATS_PER_SEASON} items, got {}",
            seats.len()
        ),
    )?;
    let mut unique_seats = HashSet::new();
    for seat in seats {
        validate_required_text("seats", seat)?;
        validate_field(
            "seats",
            unique_seats.insert(seat),
            &format!("must not repeat {seat:?}"),
        )?;
    }
    Ok(())
}

/// Validates and inserts a season with no events. If the account already has the season `id`,
/// returns it unchanged. A deleted id and another account's id are `NotFound`.
pub async fn find_or_create_season(
    transaction: &mut WriteTransaction,
    id: Uuid,
    season: &NewSeason,
) -> ApiResult<Season> {
    let team = validate_new_season(season)?;
    let account_id = transaction.account_id;
    if let Some(stored_season) = find_season(transaction, account_id, id).await? {
        return Ok(stored_season);
    }
    if find_unavailable_ids(transaction, &[id])
        .await?
        .contains(&id)
    {
        return Err(ApiError::NotFound);
    }
    check_season_limit(transaction).await?;
    sqlx::query!(
        r#"INSERT INTO seasons (
               id, account_id, team_id, league, year, section, "row", seats, package_cost_cents,
               face_value_cents, package_scope, includes_preseason, sync_version
           )
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)"#,
        id,
        account_id,
        team.id,
        team.league as _,
        season.year,
        season.section,
        season.row,
        &season.seats,
        season.package_cost_cents,
        season.face_value_cents,
        season.package_scope as _,
        season.includes_preseason,
        transaction.sync_version,
    )
    .execute(transaction.connection())
    .await?;
    find_season(transaction, account_id, id)
        .await?
        .ok_or(ApiError::NotFound)
}

async fn check_season_limit(transaction: &mut WriteTransaction) -> ApiResult<()> {
    let season_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM seasons WHERE account_id = $1"#,
        transaction.account_id
    )
    .fetch_one(transaction.connection())
    .await?;
    if season_count >= MAX_SEASONS_PER_ACCOUNT {
        let message = format!("An account can have up to {MAX_SEASONS_PER_ACCOUNT} seasons.");
        return Err(ApiError::LimitExceeded(message));
    }
    Ok(())
}
