//! Schedule types that do not depend on the source's format.

use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::America::New_York;
use serde::Serialize;
use utoipa::ToSchema;

use crate::events::model::GameType;

/// The fields of an event that an import controls.
#[derive(Clone, Debug, PartialEq)]
pub struct GameDetails {
    /// With `time_tbd`, 00:00 UTC of the calendar date.
    pub starts_at: DateTime<Utc>,
    pub time_tbd: bool,
    pub opponent: String,
    pub opponent_team_id: Option<String>,
    /// False at a neutral site.
    pub is_home: bool,
    pub is_neutral_site: bool,
    pub venue: Option<String>,
    pub game_type: GameType,
    pub cancelled: bool,
    pub is_postponed: bool,
    pub source_note: Option<String>,
}

impl GameDetails {
    /// Returns the calendar date in US Eastern time, in which the leagues publish schedules.
    pub fn eastern_date(&self) -> NaiveDate {
        if self.time_tbd {
            self.starts_at.date_naive()
        } else {
            self.starts_at.with_timezone(&New_York).date_naive()
        }
    }

    /// Whether the game is neither cancelled nor postponed.
    pub fn is_scheduled(&self) -> bool {
        !self.cancelled && !self.is_postponed
    }
}

/// One game of the source.
#[derive(Clone, Debug, PartialEq)]
pub struct SourceGame {
    pub id: String,
    /// The ids of the postponed rows that this game makes up for.
    pub replaced_ids: Vec<String>,
    pub details: GameDetails,
}

/// What the source lists for one team and year.
#[derive(Clone, Debug, Default)]
pub struct SourceSchedule {
    /// Ordered by start time, with unique ids.
    pub games: Vec<SourceGame>,
    /// For each game type with a non-empty reply, the time from which `games` is complete.
    pub coverage_starts: HashMap<GameType, DateTime<Utc>>,
}

impl SourceSchedule {
    /// Whether the absence of `game` from `games` means that the source removed it.
    pub fn covers(&self, game: &GameDetails) -> bool {
        let coverage_start = self.coverage_starts.get(&game.game_type);
        coverage_start.is_some_and(|start| *start <= game.starts_at)
    }

    /// Whether the source lists a regular season.
    pub fn is_published(&self) -> bool {
        self.coverage_starts.contains_key(&GameType::Regular)
    }
}

/// How many games an import changed. Each game is counted once.
#[derive(Clone, Debug, Default, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportSummary {
    pub added_count: u32,
    /// Preseason games without records, after `includesPreseason` was turned off.
    pub removed_count: u32,
    pub cancelled_count: u32,
    pub postponed_count: u32,
    /// Games that moved to their makeup.
    pub rescheduled_count: u32,
    /// Cancelled games that returned.
    pub restored_count: u32,
    pub time_changed_count: u32,
    pub venue_changed_count: u32,
    /// Games with any other change, such as an adopted manual event or a new opponent.
    pub other_changed_count: u32,
}
