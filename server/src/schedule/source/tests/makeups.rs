use super::*;

/// Formats each game as its replaced ids and its own: `1>3`.
fn format_chains(rows: &[Value]) -> Vec<String> {
    let format_chain = |game: SourceGame| [game.replaced_ids, vec![game.id]].concat().join(">");
    parse_games(rows).into_iter().map(format_chain).collect()
}

#[test]
fn merges_a_makeup_by_the_eastern_date_of_the_postponed_game() {
    let chains = format_chains(&[
        build_row(
            "1",
            "2026-07-19T00:08Z",
            POSTPONED,
            "Rain - Makeup date July 19",
        ),
        build_row("2", "2026-07-19T16:35Z", SCHEDULED, "Doubleheader - Game 1"),
        build_row(
            "3",
            "2026-07-19T23:20Z",
            SCHEDULED,
            "Game 2 - Makeup from July 18",
        ),
    ]);
    assert_eq!(chains, ["2", "1>3"]);
}

#[test]
fn does_not_take_an_ordinary_game_on_the_makeup_date_for_the_makeup() {
    let chains = format_chains(&[
        build_row(
            "1",
            "2026-07-18T17:00Z",
            POSTPONED,
            "Rain - Makeup date July 19",
        ),
        build_row("2", "2026-07-19T17:00Z", SCHEDULED, ""),
    ]);
    assert_eq!(chains, ["1", "2"]);
}

#[test]
fn merges_a_makeup_that_is_earlier_than_the_postponed_game() {
    let chains = format_chains(&[
        build_row(
            "2",
            "2026-07-17T17:00Z",
            SCHEDULED,
            "Rescheduled from July 18",
        ),
        build_row("1", "2026-07-18T17:00Z", POSTPONED, ""),
    ]);
    assert_eq!(chains, ["1>2"]);
}

#[test]
fn merges_a_makeup_at_the_other_venue() {
    let mut makeup = build_row("2", "2026-08-01T17:00Z", SCHEDULED, "Makeup from July 18");
    makeup["competitions"][0]["competitors"][1]["homeAway"] = json!("away");

    let chains = format_chains(&[build_row("1", "2026-07-18T17:00Z", POSTPONED, ""), makeup]);

    assert_eq!(chains, ["1>2"]);
}

#[test]
fn does_not_merge_a_makeup_against_another_opponent() {
    let mut makeup = build_row("2", "2026-08-01T17:00Z", SCHEDULED, "Makeup from July 18");
    makeup["competitions"][0]["competitors"][0]["team"]["displayName"] = json!("Tampa Bay Rays");

    let chains = format_chains(&[build_row("1", "2026-07-18T17:00Z", POSTPONED, ""), makeup]);

    assert_eq!(chains, ["1", "2"]);
}

#[test]
fn merges_a_chain_whichever_dates_its_notes_name() {
    for notes in [
        ["", "Makeup from May 23", "Makeup from June 5"],
        ["", "Makeup from May 23", "Makeup from May 23"],
        [
            "Makeup date June 5",
            "Makeup date Sept 1",
            "Makeup from June 5",
        ],
        [
            "Makeup date Sept 1",
            "Makeup date Sept 1",
            "Makeup from May 23",
        ],
    ] {
        let chains = format_chains(&[
            build_row("1", "2026-05-23T17:00Z", POSTPONED, notes[0]),
            build_row("2", "2026-06-05T17:00Z", POSTPONED, notes[1]),
            build_row("3", "2026-09-01T17:00Z", SCHEDULED, notes[2]),
        ]);
        assert_eq!(chains, ["1>2>3"], "{notes:?}");
    }
}

#[test]
fn gives_each_game_of_a_postponed_doubleheader_its_own_makeup() {
    let chains = format_chains(&[
        build_row("1", "2026-05-23T17:00Z", POSTPONED, ""),
        build_row("2", "2026-05-23T23:00Z", POSTPONED, ""),
        build_row("3", "2026-09-01T17:00Z", SCHEDULED, "Makeup from May 23"),
        build_row("4", "2026-09-02T17:00Z", SCHEDULED, "Makeup from May 23"),
    ]);
    assert_eq!(chains, ["1>3", "2>4"]);
}
