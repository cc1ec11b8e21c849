//! Computes the changes that bring a season's events in line with the source. It does no I/O.

mod matching;
#[cfg(test)]
mod tests;

use std::collections::HashMap;

use uuid::Uuid;

use self::matching::match_games;
use super::model::{GameDetails, ImportSummary, SourceGame, SourceSchedule};
use crate::events::model::{GameType, PurchaseType};
use crate::seasons::model::PackageScope;

/// The fields of a season that decide what an import does.
#[derive(Clone, Copy, Debug)]
pub struct ImportSettings {
    pub package_scope: PackageScope,
    pub includes_preseason: bool,
    /// Whether the season has no events yet.
    pub is_first_import: bool,
}

#[derive(Clone, Debug, PartialEq)]
pub struct StoredEvent {
    pub id: Uuid,
    /// `None` for a manual event.
    pub source_game_id: Option<String>,
    pub details: GameDetails,
    /// Whether the holder has recorded anything on the event or its tickets.
    pub has_user_data: bool,
}

/// The values that an import writes to one event.
#[derive(Debug, PartialEq)]
pub struct EventChange {
    pub source_game_id: String,
    pub details: GameDetails,
}

#[derive(Debug, Default, PartialEq)]
pub struct ScheduleChanges {
    pub additions: Vec<(EventChange, PurchaseType)>,
    /// Keyed by event id.
    pub updates: HashMap<Uuid, EventChange>,
    pub removed_event_ids: Vec<Uuid>,
    pub summary: ImportSummary,
}

impl ScheduleChanges {
    pub fn is_empty(&self) -> bool {
        *self == Self::default()
    }

    fn record_addition(&mut self, game: &SourceGame, settings: ImportSettings) {
        self.summary.added_count += 1;
        let change = EventChange {
            source_game_id: game.id.clone(),
            details: game.details.clone(),
        };
        self.additions
            .push((change, get_purchase_type(&game.details, settings)));
    }

    fn record_update(&mut self, event: &StoredEvent, game_id: &str, details: &GameDetails) {
        if event.source_game_id.as_deref() == Some(game_id) && event.details == *details {
            return;
        }
        *select_count(&mut self.summary, event, game_id, details) += 1;
        let change = EventChange {
            source_game_id: game_id.to_owned(),
            details: details.clone(),
        };
        self.updates.insert(event.id, change);
    }
}

/// Returns the changes from `events` to `schedule`. Applying them and reconciling again gives none.
pub fn reconcile_events(
    events: &[StoredEvent],
    schedule: &SourceSchedule,
    settings: ImportSettings,
) -> ScheduleChanges {
    let is_excluded =
        |details: &GameDetails| details.game_type == GameType::Pre && !settings.includes_preseason;
    let games = schedule
        .games
        .iter()
        .filter(|game| !is_excluded(&game.details));
    let matching = match_games(events, games.collect());
    let mut changes = ScheduleChanges::default();

    for (event, game) in matching.pairs {
        changes.record_update(event, &game.id, &game.details);
    }
    for game in matching.games {
        // A game that is unknown and already postponed is the old row of a makeup whose note the
        // source has dropped, or one that the holder never had.
        if settings.is_first_import || game.details.is_scheduled() {
            changes.record_addition(game, settings);
        }
    }
    for event in matching.events {
        let Some(game_id) = &event.source_game_id else {
            continue;
        };
        if is_excluded(&event.details) {
            if !event.has_user_data {
                changes.summary.removed_count += 1;
                changes.removed_event_ids.push(event.id);
            }
        } else if schedule.covers(&event.details) {
            let details = GameDetails {
                cancelled: true,
                is_postponed: false,
                ..event.details.clone()
            };
            changes.record_update(event, game_id, &details);
        }
    }
    changes
}

fn get_purchase_type(details: &GameDetails, settings: ImportSettings) -> PurchaseType {
    let is_in_scope = match settings.package_scope {
        PackageScope::All => true,
        PackageScope::Home => details.is_home,
        PackageScope::Selected => details.is_home && settings.is_first_import,
    };
    if is_in_scope && details.game_type != GameType::Post {
        PurchaseType::Package
    } else {
        PurchaseType::NotPurchased
    }
}

/// Returns the count for the change that matters most to the holder.
fn select_count<'a>(
    summary: &'a mut ImportSummary,
    event: &StoredEvent,
    game_id: &str,
    new: &GameDetails,
) -> &'a mut u32 {
    let old = &event.details;
    let has_new_id = event
        .source_game_id
        .as_deref()
        .is_some_and(|id| id != game_id);
    if new.cancelled && !old.cancelled {
        &mut summary.cancelled_count
    } else if new.is_postponed && !old.is_postponed {
        &mut summary.postponed_count
    } else if new.is_scheduled() && (has_new_id || old.is_postponed) {
        &mut summary.rescheduled_count
    } else if old.cancelled && !new.cancelled {
        &mut summary.restored_count
    } else if (old.starts_at, old.time_tbd) != (new.starts_at, new.time_tbd) {
        &mut summary.time_changed_count
    } else if old.venue != new.venue {
        &mut summary.venue_changed_count
    } else {
        &mut summary.other_changed_count
    }
}
