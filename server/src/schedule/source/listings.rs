//! Combines the replies for a season's types into one schedule.

use std::collections::{HashMap, HashSet};

use chrono::{DateTime, Utc};

use super::makeups::merge_makeups;
use super::reply::{SeasonType, TypeListing};
use crate::events::model::GameType;
use crate::schedule::model::SourceSchedule;

/// Keeps the first row of each id, and treats a postponed game and its makeup as one game.
pub fn merge_listings(listings: Vec<TypeListing>) -> SourceSchedule {
    let coverage_starts = get_coverage_starts(&listings);
    let mut seen_ids = HashSet::new();
    let mut rows: Vec<_> = listings
        .into_iter()
        .flat_map(|listing| listing.rows)
        .collect();
    rows.retain(|row| seen_ids.insert(row.id.clone()));
    rows.sort_by_key(|row| row.details.starts_at);
    SourceSchedule {
        games: merge_makeups(rows),
        coverage_starts,
    }
}

/// Play-in games are stored as postseason games and precede them. When the play-in reply is empty,
/// the postseason reply therefore says nothing about the time before its first game.
fn get_coverage_starts(listings: &[TypeListing]) -> HashMap<GameType, DateTime<Utc>> {
    let is_play_in_empty = listings
        .iter()
        .any(|listing| listing.season_type == SeasonType::PlayIn && listing.rows.is_empty());
    let get_coverage_start = |listing: &TypeListing| {
        let first_start = listing.rows.iter().map(|row| row.details.starts_at).min()?;
        match listing.season_type {
            SeasonType::PlayIn => None,
            SeasonType::Postseason if is_play_in_empty => Some(first_start),
            _ => Some(DateTime::<Utc>::MIN_UTC),
        }
    };
    listings
        .iter()
        .filter_map(|listing| Some((listing.season_type.into(), get_coverage_start(listing)?)))
        .collect()
}
