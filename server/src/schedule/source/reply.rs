//! Converts the source's replies to games.

use chrono::{DateTime, Datelike, NaiveDateTime, NaiveTime, SubsecRound, Utc};
use chrono_tz::America::New_York;

use super::SourceError;
use super::wire_format::{Reply, ReplyEvent};
use crate::events::model::GameType;
use crate::limits::{MAX_NOTE_LENGTH, MAX_TEXT_LENGTH};
use crate::schedule::model::{GameDetails, SourceGame};
use crate::teams::catalog::{find_team, format_team_id};
use crate::teams::model::Team;
use crate::validation::SUPPORTED_YEARS;

const UNKNOWN_OPPONENT_NAME: &str = "TBD";

/// The values of the `seasontype` parameter.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum SeasonType {
    Preseason = 1,
    Regular = 2,
    Postseason = 3,
    PlayIn = 5,
}

impl From<SeasonType> for GameType {
    fn from(season_type: SeasonType) -> Self {
        match season_type {
            SeasonType::Preseason => Self::Pre,
            SeasonType::Regular => Self::Regular,
            SeasonType::Postseason | SeasonType::PlayIn => Self::Post,
        }
    }
}

/// The rows of one reply, in which a postponed game and its makeup are still separate.
#[derive(Debug)]
pub struct TypeListing {
    pub season_type: SeasonType,
    pub rows: Vec<SourceGame>,
}

/// Parses one reply. A reply for another year or season type has no rows.
pub fn parse_reply(
    body: &[u8],
    team: &Team,
    source_year: i32,
    season_type: SeasonType,
) -> Result<TypeListing, SourceError> {
    let mut reply: Reply = serde_json::from_slice(body)?;
    if let Some(served) = reply.requested_season
        && (served.year != source_year
            || served
                .r#type
                .is_some_and(|number| number != season_type as i32))
    {
        reply.events.clear();
    }
    let rows = reply.events.into_iter().map(|event| {
        let id = event.id.clone();
        match convert_event(event, team, season_type.into()) {
            Ok(details) => Ok(SourceGame {
                id,
                replaced_ids: Vec::new(),
                details,
            }),
            Err(reason) => Err(SourceError::InvalidGame {
                game_id: id,
                reason,
            }),
        }
    });
    let rows = rows.collect::<Result<_, _>>()?;
    Ok(TypeListing { season_type, rows })
}

fn convert_event(
    event: ReplyEvent,
    team: &Team,
    game_type: GameType,
) -> Result<GameDetails, String> {
    if sanitize_text(&event.id, MAX_TEXT_LENGTH).as_ref() != Some(&event.id) {
        return Err(format!(
            "id must be 1 to {MAX_TEXT_LENGTH} printable characters"
        ));
    }
    let competition = event
        .competitions
        .into_iter()
        .flatten()
        .next()
        .unwrap_or_default();
    let time_tbd = event.time_valid.or(competition.time_valid) == Some(false);
    let date = event.date.or(competition.date).ok_or("date is missing")?;

    let competitors = competition.competitors.unwrap_or_default();
    let (own, others): (Vec<_>, Vec<_>) = competitors
        .iter()
        .partition(|competitor| competitor.source_id() == Some(&team.source_id));
    if own.is_empty() && others.len() > 1 {
        return Err(format!(
            "competitors do not include team {}",
            team.source_id
        ));
    }
    let opponent = others.first();
    let catalog_opponent = opponent
        .and_then(|opponent| find_team(&format_team_id(team.league, opponent.source_id()?)));
    let opponent_name = opponent
        .and_then(|opponent| opponent.team.as_ref()?.display_name.as_deref())
        .and_then(|name| sanitize_text(name, MAX_TEXT_LENGTH))
        .or_else(|| catalog_opponent.map(|opponent| opponent.name.clone()));

    // The source calls one side "home" at a neutral site too.
    let is_neutral_site = competition.neutral_site == Some(true);
    let is_home_side = own
        .iter()
        .any(|own| own.home_away.as_deref() == Some("home"));
    let status_name = competition.status.and_then(|status| status.r#type?.name);
    let notes = competition.notes.into_iter().flatten();
    let headlines: Vec<_> = notes.filter_map(|note| note.headline).collect();
    Ok(GameDetails {
        starts_at: parse_start(&date, time_tbd)?,
        time_tbd,
        opponent: opponent_name.unwrap_or_else(|| UNKNOWN_OPPONENT_NAME.to_owned()),
        opponent_team_id: catalog_opponent.map(|opponent| opponent.id.clone()),
        is_home: is_home_side && !is_neutral_site,
        is_neutral_site,
        venue: competition
            .venue
            .and_then(|venue| sanitize_text(&venue.full_name?, MAX_TEXT_LENGTH)),
        game_type,
        cancelled: status_name.as_deref() == Some("STATUS_CANCELED"),
        is_postponed: status_name.as_deref() == Some("STATUS_POSTPONED"),
        source_note: sanitize_text(&headlines.join(" - "), MAX_NOTE_LENGTH),
    })
}

/// The source usually omits the seconds, and puts a TBD game at midnight US Eastern.
fn parse_start(date: &str, time_tbd: bool) -> Result<DateTime<Utc>, String> {
    let start = NaiveDateTime::parse_from_str(date, "%Y-%m-%dT%H:%MZ")
        .map(|start| start.and_utc())
        .or_else(|_| date.parse())
        .ok()
        .filter(|start| SUPPORTED_YEARS.contains(&start.year()))
        .ok_or_else(|| {
            format!(
                "date must be an ISO 8601 timestamp in the years {SUPPORTED_YEARS:?}, got {date:?}"
            )
        })?;
    if !time_tbd {
        // At the stored precision, so that a re-import finds no change.
        return Ok(start.trunc_subsecs(3));
    }
    let eastern_date = start.with_timezone(&New_York).date_naive();
    Ok(eastern_date.and_time(NaiveTime::MIN).and_utc())
}

/// Returns `text` within the limits of a stored text, or `None` if it is blank.
fn sanitize_text(text: &str, max_length: usize) -> Option<String> {
    let characters = text
        .trim()
        .chars()
        .filter(|character| !character.is_control());
    Some(characters.take(max_length).collect::<String>()).filter(|text| !text.is_empty())
}
