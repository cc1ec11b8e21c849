//! Parses recorded replies of the schedule source and compares them with their expected counts.
//!
//! Usage: `cargo run --example check_recordings -- <directory that holds index.tsv>`

use std::error::Error;
use std::path::{Path, PathBuf};
use std::process::ExitCode;

use chrono::NaiveDate;
use homestand_server::schedule::source::{SeasonType, merge_listings, parse_reply};
use homestand_server::teams::catalog::{find_team, format_team_id};
use homestand_server::teams::model::League;
use serde::Deserialize;

#[derive(Deserialize)]
struct RecordingRequest {
    file: PathBuf,
    league: League,
    source_team_id: String,
    /// Blank, like the type, for a reply with no games.
    source_season: Option<i32>,
    source_season_type: Option<i32>,
}

#[derive(Debug, PartialEq, Deserialize)]
struct RecordingCounts {
    row_count: usize,
    game_count: usize,
    home_game_count: usize,
    tbd_count: usize,
    first_tbd_date: Option<NaiveDate>,
}

fn count_games(
    directory: &Path,
    request: &RecordingRequest,
) -> Result<RecordingCounts, Box<dyn Error>> {
    let team =
        find_team(&format_team_id(request.league, &request.source_team_id)).ok_or_else(|| {
            format!(
                "source_team_id {} is not in the catalog",
                request.source_team_id
            )
        })?;
    let season_type = match request.source_season_type {
        Some(1) => SeasonType::Preseason,
        Some(2) | None => SeasonType::Regular,
        Some(3) => SeasonType::Postseason,
        Some(5) => SeasonType::PlayIn,
        Some(other) => {
            return Err(format!("source_season_type must be 1, 2, 3 or 5, got {other}").into());
        }
    };
    let body = std::fs::read(directory.join(&request.file))?;
    let listing = parse_reply(
        &body,
        team,
        request.source_season.unwrap_or_default(),
        season_type,
    )?;
    let row_count = listing.rows.len();
    let games = merge_listings(vec![listing]).games;
    let tbd_games: Vec<_> = games.iter().filter(|game| game.details.time_tbd).collect();
    Ok(RecordingCounts {
        row_count,
        game_count: games.len(),
        home_game_count: games.iter().filter(|game| game.details.is_home).count(),
        tbd_count: tbd_games.len(),
        first_tbd_date: tbd_games
            .first()
            .map(|game| game.details.starts_at.date_naive()),
    })
}

fn main() -> Result<ExitCode, Box<dyn Error>> {
    let directory: PathBuf = std::env::args_os()
        .nth(1)
        .ok_or("usage: check_recordings <directory>")?
        .into();
    let mut index = csv::ReaderBuilder::new()
        .delimiter(b'\t')
        .from_path(directory.join("index.tsv"))?;
    let headers = index.headers()?.clone();
    let mut exit_code = ExitCode::SUCCESS;
    for record in index.records() {
        let record = record?;
        let request: RecordingRequest = record.deserialize(Some(&headers))?;
        let expected: RecordingCounts = record.deserialize(Some(&headers))?;
        let file = request.file.display();
        match count_games(&directory, &request) {
            Ok(actual) if actual == expected => println!("ok      {file}"),
            result => {
                println!("FAILED  {file}: expected {expected:?}, got {result:?}");
                exit_code = ExitCode::FAILURE;
            }
        }
    }
    Ok(exit_code)
}
