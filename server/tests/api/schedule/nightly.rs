use homestand_server::schedule::nightly::reimport_active_seasons;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::ImportFixture;
use super::mock_source::{REGULAR, Row};

#[sqlx::test]
async fn updates_every_season_of_a_team_with_one_fetch(pool: PgPool) {
    let mut fixture = ImportFixture::spawn_with_season(pool, &[Row::new(1, 10)]).await;
    fixture.season_id = Uuid::new_v4();
    fixture.import_season(json!({})).await.expect_ok();
    let moved_row = Row::new(1, 11);
    let expected_start = json!(moved_row.starts_at);
    fixture.source.set_rows(REGULAR, &[moved_row]);
    fixture.source.take_requests();

    reimport_active_seasons(fixture.app.state.clone())
        .await
        .unwrap();

    assert_eq!(
        fixture.list_values("events", "startsAt").await,
        vec![expected_start; 2]
    );
    assert_eq!(
        fixture.source.take_requests().len(),
        2,
        "one request for each season type"
    );
}

#[sqlx::test]
async fn skips_finished_and_manual_seasons(pool: PgPool) {
    let fixture = ImportFixture::spawn_with_season(pool, &[Row::new(1, -60)]).await;
    fixture.client.create_season(json!({})).await;
    fixture.source.take_requests();

    reimport_active_seasons(fixture.app.state.clone())
        .await
        .unwrap();

    assert!(fixture.source.take_requests().is_empty());
}

#[sqlx::test]
async fn continues_after_a_team_fails(pool: PgPool) {
    let row = Row {
        opponent_id: 1,
        ..Row::new(1, 10)
    };
    let mut fixture = ImportFixture::spawn_with_season(pool, &[row]).await;
    fixture.season_id = Uuid::new_v4();
    fixture
        .import_season(json!({ "teamId": "MLB-1" }))
        .await
        .expect_ok();
    // Team 1 is fetched first, and a game between teams 10 and 2 is an invalid reply for it.
    fixture.source.set_rows(REGULAR, &[Row::new(1, 10)]);

    reimport_active_seasons(fixture.app.state.clone())
        .await
        .unwrap();

    let opponent_ids = fixture.list_values("events", "opponentTeamId").await;
    assert!(opponent_ids.contains(&json!("MLB-2")), "{opponent_ids:?}");
}
