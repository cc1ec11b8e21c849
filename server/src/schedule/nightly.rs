//! The nightly re-import.

use uuid::Uuid;

use super::import::import_schedule;
use super::model::SourceSchedule;
use crate::error::ApiResult;
use crate::state::AppState;
use crate::sync::transaction::WriteTransaction;
use crate::teams::catalog::get_team;

/// Postseason games are listed up to several weeks after a team's last known game.
const ACTIVE_DAYS_AFTER_LAST_GAME: i32 = 30;

struct ActiveSeason {
    id: Uuid,
    account_id: Uuid,
    team_id: String,
    year: i32,
    includes_preseason: bool,
}

/// Re-imports every imported season that has not ended, fetching once per team and year.
/// A failure is logged and does not stop the other seasons.
pub async fn reimport_active_seasons(state: AppState) -> ApiResult<()> {
    let seasons = sqlx::query_as!(
        ActiveSeason,
        "SELECT id, account_id, team_id, year, includes_preseason FROM seasons
         WHERE imported_at IS NOT NULL AND EXISTS (
             SELECT FROM events
             WHERE season_id = seasons.id AND starts_at > now() - make_interval(days => $1)
         )
         ORDER BY team_id, year",
        ACTIVE_DAYS_AFTER_LAST_GAME,
    )
    .fetch_all(&state.pool)
    .await?;

    for group in
        seasons.chunk_by(|left, right| (&left.team_id, left.year) == (&right.team_id, right.year))
    {
        if let Err(error) = reimport_team_seasons(&state, group).await {
            tracing::warn!(
                team_id = group[0].team_id,
                ?error,
                "cannot fetch the schedule"
            );
        }
    }
    Ok(())
}

/// `seasons` must be non-empty and share one team and year.
async fn reimport_team_seasons(state: &AppState, seasons: &[ActiveSeason]) -> ApiResult<()> {
    let team = get_team(&seasons[0].team_id)?;
    let includes_preseason = seasons.iter().any(|season| season.includes_preseason);
    let schedule = state
        .schedule_source
        .fetch_schedule(team, seasons[0].year, includes_preseason)
        .await?;
    for season in seasons {
        if let Err(error) = reimport_season(state, season, &schedule).await {
            tracing::warn!(season_id = %season.id, ?error, "cannot re-import the season");
        }
    }
    Ok(())
}

async fn reimport_season(
    state: &AppState,
    season: &ActiveSeason,
    schedule: &SourceSchedule,
) -> ApiResult<()> {
    let transaction = WriteTransaction::begin(&state.pool, season.account_id).await?;
    import_schedule(transaction, season.id, schedule).await?;
    Ok(())
}
