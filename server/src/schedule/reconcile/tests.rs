use chrono::{DateTime, Utc};

use super::*;

const SETTINGS: ImportSettings = ImportSettings {
    package_scope: PackageScope::Home,
    includes_preseason: false,
    is_first_import: false,
};

/// Builds a home game against the Red Sox that starts at `start`, such as `05-23T17:00`.
fn build_game(id: &str, start: &str) -> SourceGame {
    let details = GameDetails {
        starts_at: format!("2026-{start}:00Z").parse().unwrap(),
        time_tbd: false,
        opponent: "Boston Red Sox".into(),
        opponent_team_id: Some("MLB-2".into()),
        is_home: true,
        is_neutral_site: false,
        venue: None,
        game_type: GameType::Regular,
        cancelled: false,
        is_postponed: false,
        source_note: None,
    };
    SourceGame {
        id: id.into(),
        replaced_ids: Vec::new(),
        details,
    }
}

fn build_event(game_id: &str, start: &str) -> StoredEvent {
    StoredEvent {
        id: Uuid::new_v4(),
        source_game_id: Some(game_id.into()),
        details: build_game(game_id, start).details,
        has_user_data: false,
    }
}

fn build_manual_event(opponent: &str, start: &str) -> StoredEvent {
    let mut event = build_event("", start);
    event.source_game_id = None;
    event.details.opponent = opponent.into();
    event.details.opponent_team_id = None;
    event
}

/// Reconciles with a schedule that covers the game types in `games`.
fn reconcile_games(
    events: &[StoredEvent],
    games: &[SourceGame],
    settings: ImportSettings,
) -> ScheduleChanges {
    let coverage_starts: HashMap<_, _> = games
        .iter()
        .map(|game| (game.details.game_type, DateTime::<Utc>::MIN_UTC))
        .collect();
    let schedule = SourceSchedule {
        games: games.to_vec(),
        coverage_starts,
    };
    reconcile_events(events, &schedule, settings)
}

fn list_updated_game_ids(changes: &ScheduleChanges) -> Vec<&str> {
    changes
        .updates
        .values()
        .map(|update| update.source_game_id.as_str())
        .collect()
}

#[test]
fn purchase_type_of_a_new_game_follows_the_package_scope() {
    use GameType::{Post, Pre, Regular};
    use PackageScope::{All, Home, Selected};
    use PurchaseType::{NotPurchased, Package};
    for case @ (package_scope, is_first_import, game_type, is_home, expected) in [
        (Home, false, Regular, true, Package),
        (Home, true, Regular, false, NotPurchased),
        (Home, true, Pre, true, Package),
        (Selected, true, Regular, true, Package),
        (Selected, false, Regular, true, NotPurchased),
        (All, false, Regular, false, Package),
        (All, true, Post, true, NotPurchased),
    ] {
        let mut game = build_game("1", "05-23T17:00");
        (game.details.game_type, game.details.is_home) = (game_type, is_home);
        let settings = ImportSettings {
            package_scope,
            is_first_import,
            includes_preseason: true,
        };

        let changes = reconcile_games(&[], &[game], settings);

        assert_eq!(changes.additions[0].1, expected, "{case:?}");
    }
}

#[test]
fn unchanged_game_gives_no_changes() {
    let changes = reconcile_games(
        &[build_event("1", "05-23T17:00")],
        &[build_game("1", "05-23T17:00")],
        SETTINGS,
    );
    assert!(changes.is_empty());
}

#[test]
fn cancels_a_game_that_the_source_dropped() {
    let events = [
        build_event("1", "05-23T17:00"),
        build_event("2", "05-24T17:00"),
    ];

    let changes = reconcile_games(&events, &[build_game("1", "05-23T17:00")], SETTINGS);

    assert_eq!(list_updated_game_ids(&changes), ["2"]);
    assert!(changes.updates[&events[1].id].details.cancelled);
}

#[test]
fn cancels_nothing_of_a_type_with_an_empty_reply() {
    let mut playoff_event = build_event("2", "10-05T17:00");
    playoff_event.details.game_type = GameType::Post;
    let events = [build_event("1", "05-23T17:00"), playoff_event];

    assert!(reconcile_games(&events, &[build_game("1", "05-23T17:00")], SETTINGS).is_empty());
}

#[test]
fn restores_a_cancelled_game_that_returns() {
    let mut event = build_event("1", "05-23T17:00");
    event.details.cancelled = true;

    let changes = reconcile_games(&[event], &[build_game("1", "05-23T17:00")], SETTINGS);

    assert_eq!(changes.summary.restored_count, 1);
    assert!(
        changes
            .updates
            .values()
            .all(|update| update.details.is_scheduled())
    );
}

#[test]
fn moves_an_event_to_a_makeup_whose_postponed_row_is_gone() {
    let mut makeup = build_game("2", "09-22T17:00");
    makeup.details.source_note = Some("Makeup from May 23".into());

    let changes = reconcile_games(&[build_event("1", "05-23T17:00")], &[makeup], SETTINGS);

    assert_eq!(
        changes.summary,
        ImportSummary {
            rescheduled_count: 1,
            ..Default::default()
        }
    );
}

#[test]
fn moves_an_event_back_when_its_makeup_is_withdrawn() {
    let mut event = build_event("2", "09-22T17:00");
    event.details.source_note = Some("Makeup from May 23".into());
    let mut game = build_game("1", "05-23T17:00");
    game.details.is_postponed = true;

    let changes = reconcile_games(&[event], &[game], SETTINGS);

    assert_eq!(
        changes.summary,
        ImportSummary {
            postponed_count: 1,
            ..Default::default()
        }
    );
}

#[test]
fn does_not_add_the_postponed_row_again_when_the_makeup_loses_its_note() {
    let mut postponed_game = build_game("1", "05-23T17:00");
    postponed_game.details.is_postponed = true;
    let games = [postponed_game, build_game("2", "09-22T17:00")];

    assert!(reconcile_games(&[build_event("2", "09-22T17:00")], &games, SETTINGS).is_empty());
}

#[test]
fn adopts_a_manual_event_as_the_closest_game_of_a_doubleheader() {
    let games = [
        build_game("1", "05-23T17:00"),
        build_game("2", "05-23T23:00"),
    ];

    let changes = reconcile_games(
        &[build_manual_event("red sox", "05-24T00:00")],
        &games,
        SETTINGS,
    );

    assert_eq!(list_updated_game_ids(&changes), ["2"]);
    assert_eq!(changes.summary.added_count, 1);
}

#[test]
fn leaves_a_manual_event_with_another_date_or_opponent() {
    let events = [
        build_manual_event("White Sox", "05-23T17:00"),
        build_manual_event("Red Sox", "05-24T17:00"),
    ];

    let changes = reconcile_games(&events, &[build_game("1", "05-23T17:00")], SETTINGS);

    assert_eq!(
        changes.summary,
        ImportSummary {
            added_count: 1,
            ..Default::default()
        }
    );
}

#[test]
fn removes_excluded_preseason_events_unless_they_have_user_data() {
    let mut events = [
        build_event("1", "03-01T17:00"),
        build_event("2", "03-02T17:00"),
    ];
    events
        .iter_mut()
        .for_each(|event| event.details.game_type = GameType::Pre);
    events[0].has_user_data = true;

    let changes = reconcile_games(&events, &[], SETTINGS);

    assert_eq!(changes.removed_event_ids, [events[1].id]);
    assert!(changes.updates.is_empty());
}
