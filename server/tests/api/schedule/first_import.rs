use chrono::{Datelike, Utc};
use reqwest::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use super::ImportFixture;
use super::mock_source::{POSTSEASON, PRESEASON, REGULAR, Row};
use crate::support::fixtures::build_season;

#[sqlx::test]
async fn creates_a_held_ticket_with_the_face_value_for_each_seat_of_each_game(pool: PgPool) {
    let fixture = ImportFixture::spawn(pool).await;
    fixture
        .source
        .set_rows(REGULAR, &[Row::new(1, 10), Row::new(2, 11)]);

    let summary = fixture
        .import_season(json!({ "faceValueCents": 8000 }))
        .await
        .expect_ok();

    assert_eq!(summary["addedCount"], 2);
    assert_eq!(
        fixture.list_values("tickets", "seat").await,
        ["7", "8", "7", "8"]
    );
    assert_eq!(fixture.list_values("tickets", "status").await, ["held"; 4]);
    assert_eq!(
        fixture.list_values("tickets", "faceValueCents").await,
        [8000; 4]
    );
}

#[sqlx::test]
async fn home_package_covers_home_games_before_the_postseason(pool: PgPool) {
    let fixture = ImportFixture::spawn(pool).await;
    let away_row = Row {
        is_home: false,
        ..Row::new(3, 11)
    };
    fixture.source.set_rows(PRESEASON, &[Row::new(1, 1)]);
    fixture
        .source
        .set_rows(REGULAR, &[Row::new(2, 10), away_row]);
    fixture.source.set_rows(POSTSEASON, &[Row::new(4, 20)]);

    fixture
        .import_season(json!({ "includesPreseason": true }))
        .await
        .expect_ok();

    assert_eq!(
        fixture.list_values("events", "gameType").await,
        ["pre", "regular", "regular", "post"]
    );
    assert_eq!(
        fixture.list_values("events", "purchaseType").await,
        ["package", "package", "notPurchased", "notPurchased"]
    );
}

#[sqlx::test]
async fn requests_each_league_by_its_path_year_and_season_types(pool: PgPool) {
    let fixture = ImportFixture::spawn(pool).await;
    for (team_id, path, year_offset, season_types) in [
        ("MLB-10", "baseball/mlb/teams/10", 0, [1, 2, 3].as_slice()),
        ("NFL-10", "football/nfl/teams/10", 0, &[1, 2, 3]),
        ("NBA-10", "basketball/nba/teams/10", 1, &[1, 2, 3, 5]),
        ("NHL-10", "hockey/nhl/teams/10", 1, &[1, 2, 3]),
        ("NCAAF-2", "football/college-football/teams/2", 0, &[2, 3]),
        (
            "NCAAB-2",
            "basketball/mens-college-basketball/teams/2",
            1,
            &[2, 3],
        ),
    ] {
        fixture
            .import_season(json!({ "teamId": team_id, "includesPreseason": true }))
            .await;

        let year = Utc::now().year() + year_offset;
        let expected_uris: Vec<_> = season_types
            .iter()
            .map(|season_type| {
                format!(
                    "/apis/site/v2/sports/{path}/schedule?season={year}&seasontype={season_type}"
                )
            })
            .collect();
        let uris: Vec<_> = fixture
            .source
            .take_requests()
            .into_iter()
            .map(|request| request.uri)
            .collect();
        assert_eq!(uris, expected_uris);
    }
}

#[sqlx::test]
async fn user_agent_names_the_app_and_its_address(pool: PgPool) {
    let fixture = ImportFixture::spawn_with_season(pool, &[Row::new(1, 10)]).await;

    let version = env!("CARGO_PKG_VERSION");
    let expected = format!("homestand/{version} (+{})", fixture.app.base_url);
    assert_eq!(fixture.source.take_requests()[0].user_agent, expected);
}

#[sqlx::test]
async fn concurrent_retries_create_the_games_once(pool: PgPool) {
    let fixture = ImportFixture::spawn(pool).await;
    fixture.source.set_rows(REGULAR, &[Row::new(1, 10)]);

    let (first, second) = tokio::join!(
        fixture.import_season(json!({})),
        fixture.import_season(json!({}))
    );

    assert_eq!([first.status, second.status], [StatusCode::OK; 2]);
    assert_eq!(fixture.list_rows("tickets").await.len(), 2);
}

#[sqlx::test]
async fn invalid_season_is_rejected_before_the_source_is_called(pool: PgPool) {
    let fixture = ImportFixture::spawn(pool).await;

    fixture
        .import_season(json!({ "seats": [] }))
        .await
        .assert_invalid_field("seats");

    assert!(fixture.source.take_requests().is_empty());
}

#[sqlx::test]
async fn season_of_another_account_is_not_found(pool: PgPool) {
    let fixture = ImportFixture::spawn_with_season(pool, &[Row::new(1, 10)]).await;
    let other_client = fixture.app.create_authenticated_client().await;

    for body in [json!({}), json!({ "season": build_season(json!({})) })] {
        let response = other_client.post(&fixture.get_import_path(), body).await;
        response.assert_status(StatusCode::NOT_FOUND);
    }
}

#[sqlx::test]
async fn retry_does_not_revive_a_deleted_season(pool: PgPool) {
    let fixture = ImportFixture::spawn_with_season(pool, &[Row::new(1, 10)]).await;
    fixture
        .client
        .delete(&format!("/seasons/{}", fixture.season_id))
        .await;

    fixture
        .import_season(json!({}))
        .await
        .assert_status(StatusCode::NOT_FOUND);
}
