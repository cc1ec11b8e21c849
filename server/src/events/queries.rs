//! Event queries.

use sqlx::PgConnection;
use uuid::Uuid;

use super::model::Event;
use crate::database::collect_column;
use crate::error::{ApiError, ApiResult};
use crate::limits::MAX_EVENTS_PER_SEASON;
use crate::sync::transaction::WriteTransaction;

/// Returns the events among `ids` that belong to the account.
pub async fn find_events(
    connection: &mut PgConnection,
    account_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Event>> {
    sqlx::query_as!(
        Event,
        r#"SELECT id, season_id, source_game_id, starts_at, time_tbd, opponent, opponent_team_id,
                  is_home, is_neutral_site, venue, game_type AS "game_type: _", manual, cancelled,
                  is_postponed, source_note, purchase_type AS "purchase_type: _",
                  purchase_cost_cents, schedule_updated_at, purchase_updated_at
           FROM events WHERE account_id = $1 AND id = ANY($2)"#,
        account_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_season_events(
    connection: &mut PgConnection,
    account_id: Uuid,
    season_id: Uuid,
) -> sqlx::Result<Vec<Event>> {
    sqlx::query_as!(
        Event,
        r#"SELECT id, season_id, source_game_id, starts_at, time_tbd, opponent, opponent_team_id,
                  is_home, is_neutral_site, venue, game_type AS "game_type: _", manual, cancelled,
                  is_postponed, source_note, purchase_type AS "purchase_type: _",
                  purchase_cost_cents, schedule_updated_at, purchase_updated_at
           FROM events WHERE account_id = $1 AND season_id = $2
           ORDER BY starts_at, id"#,
        account_id,
        season_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_changed_events(
    connection: &mut PgConnection,
    account_id: Uuid,
    since_version: i64,
) -> sqlx::Result<Vec<Event>> {
    sqlx::query_as!(
        Event,
        r#"SELECT id, season_id, source_game_id, starts_at, time_tbd, opponent, opponent_team_id,
                  is_home, is_neutral_site, venue, game_type AS "game_type: _", manual, cancelled,
                  is_postponed, source_note, purchase_type AS "purchase_type: _",
                  purchase_cost_cents, schedule_updated_at, purchase_updated_at
           FROM events WHERE account_id = $1 AND sync_version > $2
           ORDER BY season_id, starts_at"#,
        account_id,
        since_version,
    )
    .fetch_all(connection)
    .await
}

/// Inserts or replaces `events` in one statement. Ids must be distinct; limits are not checked.
pub async fn save_events(transaction: &mut WriteTransaction, events: &[Event]) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO events (
             account_id, sync_version, id, season_id, source_game_id, starts_at, time_tbd,
             opponent, opponent_team_id, is_home, is_neutral_site, venue, game_type, manual,
             cancelled, is_postponed, source_note, purchase_type, purchase_cost_cents,
             schedule_updated_at, purchase_updated_at
         )
         SELECT $1, $2, * FROM unnest(
             $3::uuid[], $4::uuid[], $5::text[], $6::timestamptz[], $7::boolean[], $8::text[],
             $9::text[], $10::boolean[], $11::boolean[], $12::text[], $13::game_type[],
             $14::boolean[], $15::boolean[], $16::boolean[], $17::text[], $18::purchase_type[],
             $19::integer[], $20::timestamptz[], $21::timestamptz[]
         )
         ON CONFLICT (id) DO UPDATE SET
             sync_version = excluded.sync_version,
             source_game_id = excluded.source_game_id,
             starts_at = excluded.starts_at,
             time_tbd = excluded.time_tbd,
             opponent = excluded.opponent,
             opponent_team_id = excluded.opponent_team_id,
             is_home = excluded.is_home,
             is_neutral_site = excluded.is_neutral_site,
             venue = excluded.venue,
             game_type = excluded.game_type,
             manual = excluded.manual,
             cancelled = excluded.cancelled,
             is_postponed = excluded.is_postponed,
             source_note = excluded.source_note,
             purchase_type = excluded.purchase_type,
             purchase_cost_cents = excluded.purchase_cost_cents,
             schedule_updated_at = excluded.schedule_updated_at,
             purchase_updated_at = excluded.purchase_updated_at
         WHERE events.account_id = excluded.account_id",
        transaction.account_id,
        transaction.sync_version,
        collect_column(events, |event| event.id) as _,
        collect_column(events, |event| event.season_id) as _,
        collect_column(events, |event| event.source_game_id.as_deref()) as _,
        collect_column(events, |event| event.starts_at) as _,
        collect_column(events, |event| event.time_tbd) as _,
        collect_column(events, |event| &event.opponent) as _,
        collect_column(events, |event| event.opponent_team_id.as_deref()) as _,
        collect_column(events, |event| event.is_home) as _,
        collect_column(events, |event| event.is_neutral_site) as _,
        collect_column(events, |event| event.venue.as_deref()) as _,
        collect_column(events, |event| event.game_type) as _,
        collect_column(events, |event| event.manual) as _,
        collect_column(events, |event| event.cancelled) as _,
        collect_column(events, |event| event.is_postponed) as _,
        collect_column(events, |event| event.source_note.as_deref()) as _,
        collect_column(events, |event| event.purchase_type) as _,
        collect_column(events, |event| event.purchase_cost_cents) as _,
        collect_column(events, |event| event.schedule_updated_at) as _,
        collect_column(events, |event| event.purchase_updated_at) as _,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// Checks the number of events that a season would have.
pub fn check_event_limit(event_count: usize) -> ApiResult<()> {
    if event_count > MAX_EVENTS_PER_SEASON {
        let message = format!("A season can have up to {MAX_EVENTS_PER_SEASON} games.");
        return Err(ApiError::LimitExceeded(message));
    }
    Ok(())
}
