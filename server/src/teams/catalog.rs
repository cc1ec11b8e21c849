//! The teams of `data/teams.csv`, which is embedded in the binary.

use std::collections::BTreeMap;
use std::sync::LazyLock;

use serde::Deserialize;

use super::model::{League, Team};
use crate::error::{ApiError, ApiResult};
use crate::limits::MAX_TEXT_LENGTH;

static TEAMS_BY_ID: LazyLock<BTreeMap<String, Team>> = LazyLock::new(|| {
    csv::Reader::from_reader(include_bytes!("../../data/teams.csv").as_slice())
        .into_deserialize::<TeamRecord>()
        .map(|record| Team::from(record.expect("data/teams.csv must be valid")))
        .map(|team| (team.id.clone(), team))
        .collect()
});

#[derive(Deserialize)]
struct TeamRecord {
    league: League,
    source_id: String,
    name: String,
    short_name: String,
    abbreviation: String,
    color: Option<String>,
    logo_url: Option<String>,
}

impl From<TeamRecord> for Team {
    fn from(record: TeamRecord) -> Self {
        Self {
            id: format_team_id(record.league, &record.source_id),
            league: record.league,
            source_id: record.source_id,
            name: record.name,
            short_name: record.short_name,
            abbreviation: record.abbreviation,
            color: record.color,
            logo_url: record.logo_url,
        }
    }
}

/// Returns a team id such as `MLB-10`. Source ids are unique only within a league.
pub fn format_team_id(league: League, source_id: &str) -> String {
    format!("{}-{source_id}", league.as_str())
}

pub fn find_team(id: &str) -> Option<&'static Team> {
    TEAMS_BY_ID.get(id)
}

/// Returns the team of a stored season.
pub fn get_team(id: &str) -> ApiResult<&'static Team> {
    find_team(id).ok_or_else(|| ApiError::internal(format!("team_id {id} is not in the catalog")))
}

/// Returns the team that a request names in `field`.
pub fn validate_team_id(field: &str, id: &str) -> ApiResult<&'static Team> {
    find_team(id).ok_or_else(|| {
        let message = format!("{field} must be in the team catalog, got {id:.MAX_TEXT_LENGTH$}");
        ApiError::invalid_field(field, message)
    })
}

/// Returns the teams of `league`, sorted by name.
pub fn list_league_teams(league: League) -> Vec<&'static Team> {
    let mut teams: Vec<_> = TEAMS_BY_ID
        .values()
        .filter(|team| team.league == league)
        .collect();
    teams.sort_by_cached_key(|team| team.name.to_lowercase());
    teams
}
