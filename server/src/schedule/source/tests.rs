mod makeups;

use serde_json::{Value, json};

use super::*;
use crate::events::model::GameType;
use crate::schedule::model::{GameDetails, SourceGame};
use crate::teams::catalog::find_team;

const POSTPONED: &str = "STATUS_POSTPONED";
const SCHEDULED: &str = "STATUS_SCHEDULED";

/// Builds a home game of the Yankees against the Red Sox.
fn build_row(id: &str, date: &str, status: &str, note: &str) -> Value {
    json!({
        "id": id,
        "date": date,
        "timeValid": true,
        "competitions": [{
            "venue": { "fullName": "Yankee Stadium" },
            "competitors": [
                { "id": "2", "homeAway": "away", "team": { "displayName": "Boston Red Sox" } },
                { "id": "10", "homeAway": "home", "team": { "displayName": "New York Yankees" } },
            ],
            "notes": [{ "headline": note }],
            "status": { "type": { "name": status } },
        }],
    })
}

fn build_scheduled_row() -> Value {
    build_row("1", "2026-07-19T23:20Z", SCHEDULED, "")
}

fn parse_json(reply: &Value, season_type: SeasonType) -> Result<TypeListing, SourceError> {
    let team = find_team("MLB-10").unwrap();
    parse_reply(reply.to_string().as_bytes(), team, 2026, season_type)
}

fn parse_rows(rows: &[Value], season_type: SeasonType) -> TypeListing {
    parse_json(&json!({ "events": rows }), season_type).unwrap()
}

fn parse_games(rows: &[Value]) -> Vec<SourceGame> {
    merge_listings(vec![parse_rows(rows, SeasonType::Regular)]).games
}

fn parse_details(row: Value) -> GameDetails {
    parse_games(&[row]).remove(0).details
}

#[test]
fn parses_a_home_game() {
    let expected = GameDetails {
        starts_at: "2026-07-19T23:20:00Z".parse().unwrap(),
        time_tbd: false,
        opponent: "Boston Red Sox".into(),
        opponent_team_id: Some("MLB-2".into()),
        is_home: true,
        is_neutral_site: false,
        venue: Some("Yankee Stadium".into()),
        game_type: GameType::Regular,
        cancelled: false,
        is_postponed: false,
        source_note: None,
    };
    assert_eq!(parse_details(build_scheduled_row()), expected);
}

#[test]
fn accepts_a_start_with_seconds() {
    let row = build_row("1", "2026-07-19T23:20:00Z", SCHEDULED, "");
    assert_eq!(parse_details(row), parse_details(build_scheduled_row()));
}

#[test]
fn stores_a_tbd_game_at_midnight_utc_of_its_eastern_date() {
    let mut row = build_row("1", "2026-07-20T03:59Z", SCHEDULED, "");
    row["timeValid"] = json!(false);

    let details = parse_details(row);

    assert!(details.time_tbd);
    assert_eq!(details.starts_at.to_rfc3339(), "2026-07-19T00:00:00+00:00");
}

#[test]
fn neutral_site_game_is_not_a_home_game() {
    let mut row = build_scheduled_row();
    row["competitions"][0]["neutralSite"] = json!(true);

    let details = parse_details(row);

    assert_eq!((details.is_home, details.is_neutral_site), (false, true));
}

#[test]
fn opponent_outside_the_catalog_has_no_team_id() {
    let mut row = build_scheduled_row();
    row["competitions"][0]["competitors"][0] =
        json!({ "id": "-2", "team": { "displayName": "TBD" } });

    let details = parse_details(row);

    assert_eq!(
        (details.opponent.as_str(), details.opponent_team_id),
        ("TBD", None)
    );
}

#[test]
fn row_needs_only_an_id_and_a_date() {
    let details =
        parse_details(json!({ "id": "1", "date": "2026-07-19T23:20Z", "competitions": null }));

    assert_eq!(
        (details.opponent.as_str(), details.is_scheduled()),
        ("TBD", true)
    );
}

#[test]
fn unknown_status_counts_as_scheduled() {
    assert!(
        parse_details(build_row("1", "2026-07-19T23:20Z", "STATUS_RAIN_DELAY", "")).is_scheduled()
    );
}

#[test]
fn truncates_a_venue_and_removes_its_control_characters() {
    let mut row = build_scheduled_row();
    row["competitions"][0]["venue"]["fullName"] = json!(format!("\0{}", "é".repeat(150)));

    assert_eq!(parse_details(row).venue, Some("é".repeat(100)));
}

#[test]
fn rejects_a_game_between_two_other_teams() {
    let mut row = build_scheduled_row();
    row["competitions"][0]["competitors"][1]["id"] = json!("19");

    let result = parse_json(&json!({ "events": [row] }), SeasonType::Regular);

    assert!(matches!(result, Err(SourceError::InvalidGame { .. })));
}

#[test]
fn rejects_a_game_that_the_database_cannot_store() {
    for (id, date) in [
        ("1\0", "2026-07-19T23:20Z"),
        (&"1".repeat(5000), "2026-07-19T23:20Z"),
        ("1", "-9999-07-19T23:20Z"),
    ] {
        let row = build_row(id, date, SCHEDULED, "");

        let result = parse_json(&json!({ "events": [row] }), SeasonType::Regular);

        assert!(
            matches!(result, Err(SourceError::InvalidGame { .. })),
            "{date}"
        );
    }
}

#[test]
fn truncates_a_start_to_the_stored_precision() {
    let row = build_row("1", "2026-07-19T23:20:00.0009Z", SCHEDULED, "");

    assert_eq!(parse_details(row), parse_details(build_scheduled_row()));
}

#[test]
fn reply_for_another_year_or_type_has_no_rows() {
    for served in [
        json!({ "year": 2025, "type": 2 }),
        json!({ "year": 2026, "type": 1 }),
    ] {
        let reply = json!({ "requestedSeason": served, "events": [build_scheduled_row()] });
        assert_eq!(parse_json(&reply, SeasonType::Regular).unwrap().rows, []);
    }
}

#[test]
fn game_listed_under_two_types_takes_the_first() {
    let rows = [build_scheduled_row()];
    let listings = [SeasonType::Regular, SeasonType::Postseason].map(|t| parse_rows(&rows, t));

    let games = merge_listings(listings.into()).games;

    let game_types: Vec<_> = games.iter().map(|game| game.details.game_type).collect();
    assert_eq!(game_types, [GameType::Regular]);
}

#[test]
fn empty_play_in_reply_does_not_cover_games_before_the_playoffs() {
    let playoffs = parse_rows(&[build_scheduled_row()], SeasonType::Postseason);
    let schedule = merge_listings(vec![playoffs, parse_rows(&[], SeasonType::PlayIn)]);
    let is_covered = |date| {
        let details = parse_details(build_row("2", date, SCHEDULED, ""));
        schedule.covers(&GameDetails {
            game_type: GameType::Post,
            ..details
        })
    };

    assert!(!is_covered("2026-07-15T23:20Z"));
    assert!(is_covered("2026-07-25T23:20Z"));
}
