//! Applies a fetched schedule to a stored season.

use std::collections::{HashMap, HashSet};

use chrono::DateTime;
use uuid::Uuid;

use super::model::{GameDetails, ImportSummary, SourceSchedule};
use super::reconcile::{EventChange, ImportSettings, StoredEvent, reconcile_events};
use crate::error::{ApiError, ApiResult};
use crate::events::model::{Event, PurchaseType};
use crate::events::queries::{check_event_limit, list_season_events, save_events};
use crate::seasons::model::Season;
use crate::seasons::queries::find_season;
use crate::sync::model::EntityType;
use crate::sync::tombstones::insert_tombstones;
use crate::sync::transaction::WriteTransaction;
use crate::tickets::model::Ticket;
use crate::tickets::queries::{clear_future_attendance, insert_tickets};

/// Commits `transaction` if the import changes anything, and otherwise rolls it back.
pub async fn import_schedule(
    mut transaction: WriteTransaction,
    season_id: Uuid,
    schedule: &SourceSchedule,
) -> ApiResult<ImportSummary> {
    let account_id = transaction.account_id;
    let season = find_season(&mut transaction, account_id, season_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    if season.imported_at.is_none() && !schedule.is_published() {
        return Err(ApiError::ScheduleNotPublished);
    }

    let events = list_season_events(&mut transaction, account_id, season_id).await?;
    let ids_with_user_data = list_event_ids_with_user_data(&mut transaction, &season).await?;
    let stored_events: Vec<_> = events
        .iter()
        .map(|event| convert_to_stored_event(event, ids_with_user_data.contains(&event.id)))
        .collect();
    let settings = ImportSettings {
        package_scope: season.package_scope,
        includes_preseason: season.includes_preseason,
        is_first_import: events.is_empty(),
    };
    let changes = reconcile_events(&stored_events, schedule, settings);
    if changes.is_empty() {
        return Ok(changes.summary);
    }

    check_event_limit(events.len() + changes.additions.len() - changes.removed_event_ids.len())?;
    delete_events(&mut transaction, &changes.removed_event_ids).await?;
    update_events(&mut transaction, events, changes.updates).await?;
    add_events(&mut transaction, &season, changes.additions).await?;
    sqlx::query!(
        "UPDATE seasons SET imported_at = now(), sync_version = $2 WHERE id = $1",
        season_id,
        transaction.sync_version,
    )
    .execute(transaction.connection())
    .await?;
    transaction.commit().await?;
    Ok(changes.summary)
}

async fn list_event_ids_with_user_data(
    transaction: &mut WriteTransaction,
    season: &Season,
) -> sqlx::Result<HashSet<Uuid>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM events
         WHERE season_id = $1 AND (purchase_type = 'separate' OR EXISTS (
             SELECT FROM tickets
             WHERE event_id = events.id AND (
                 status <> 'held' OR attended OR is_attendance_planned
                 OR num_nonnulls(platform, recipient_name, buyer_note, nullif(face_value_cents, $2)) > 0
             )
         ))",
        season.id,
        season.face_value_cents,
    )
    .fetch_all(transaction.connection())
    .await?;
    Ok(ids.into_iter().collect())
}

async fn delete_events(transaction: &mut WriteTransaction, ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM events WHERE id = ANY($1)", ids)
        .execute(transaction.connection())
        .await?;
    insert_tombstones(transaction, EntityType::Event, ids).await
}

async fn update_events(
    transaction: &mut WriteTransaction,
    events: Vec<Event>,
    mut updates: HashMap<Uuid, EventChange>,
) -> sqlx::Result<()> {
    let update_event = |event: Event| {
        let change = updates.remove(&event.id)?;
        Some(Event {
            id: event.id,
            purchase_cost_cents: event.purchase_cost_cents,
            schedule_updated_at: event.schedule_updated_at,
            purchase_updated_at: event.purchase_updated_at,
            ..build_event(event.season_id, change, event.purchase_type)
        })
    };
    let updated_events: Vec<_> = events.into_iter().filter_map(update_event).collect();
    save_events(transaction, &updated_events).await?;
    clear_future_attendance(transaction, &updated_events).await
}

async fn add_events(
    transaction: &mut WriteTransaction,
    season: &Season,
    additions: Vec<(EventChange, PurchaseType)>,
) -> ApiResult<()> {
    let events: Vec<_> = additions
        .into_iter()
        .map(|(change, purchase_type)| build_event(season.id, change, purchase_type))
        .collect();
    let tickets: Vec<_> = events
        .iter()
        .flat_map(|event| season.seats.iter().map(|seat| (event.id, seat.clone())))
        .map(|(event_id, seat)| {
            Ticket::new(Uuid::new_v4(), event_id, seat, season.face_value_cents)
        })
        .collect();
    save_events(transaction, &events).await?;
    insert_tickets(transaction, &tickets).await
}

fn build_event(season_id: Uuid, change: EventChange, purchase_type: PurchaseType) -> Event {
    let details = change.details;
    Event {
        id: Uuid::new_v4(),
        season_id,
        source_game_id: Some(change.source_game_id),
        starts_at: details.starts_at,
        time_tbd: details.time_tbd,
        opponent: details.opponent,
        opponent_team_id: details.opponent_team_id,
        is_home: details.is_home,
        is_neutral_site: details.is_neutral_site,
        venue: details.venue,
        game_type: details.game_type,
        manual: false,
        cancelled: details.cancelled,
        is_postponed: details.is_postponed,
        source_note: details.source_note,
        purchase_type,
        purchase_cost_cents: None,
        schedule_updated_at: DateTime::UNIX_EPOCH,
        purchase_updated_at: DateTime::UNIX_EPOCH,
    }
}

fn convert_to_stored_event(event: &Event, has_user_data: bool) -> StoredEvent {
    let details = GameDetails {
        starts_at: event.starts_at,
        time_tbd: event.time_tbd,
        opponent: event.opponent.clone(),
        opponent_team_id: event.opponent_team_id.clone(),
        is_home: event.is_home,
        is_neutral_site: event.is_neutral_site,
        venue: event.venue.clone(),
        game_type: event.game_type,
        cancelled: event.cancelled,
        is_postponed: event.is_postponed,
        source_note: event.source_note.clone(),
    };
    StoredEvent {
        id: event.id,
        source_game_id: event.source_game_id.clone(),
        details,
        has_user_data,
    }
}
