use reqwest::StatusCode;
use sqlx::PgPool;

use crate::support::TestApp;

#[sqlx::test]
async fn catalog_lists_every_team_of_a_league(pool: PgPool) {
    let client = TestApp::spawn(pool)
        .await
        .create_authenticated_client()
        .await;

    for (league, team_count) in [
        ("MLB", 30),
        ("NBA", 30),
        ("NFL", 32),
        ("NHL", 32),
        ("NCAAF", 755),
    ] {
        let teams = client
            .get(&format!("/teams?league={league}"))
            .await
            .expect_ok();
        assert_eq!(teams.as_array().unwrap().len(), team_count, "{league}");
    }
}

#[sqlx::test]
async fn unknown_league_is_400(pool: PgPool) {
    let client = TestApp::spawn(pool)
        .await
        .create_authenticated_client()
        .await;

    client
        .get("/teams?league=XFL")
        .await
        .assert_status(StatusCode::BAD_REQUEST);
}
