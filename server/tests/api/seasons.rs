use serde_json::json;
use sqlx::PgPool;

use crate::support::TestApp;

#[sqlx::test]
async fn created_season_is_pulled_with_its_team(pool: PgPool) {
    let client = TestApp::spawn(pool)
        .await
        .create_authenticated_client()
        .await;

    let season_id = client.create_season(json!({})).await;

    let snapshot = client.pull_snapshot().await;
    assert_eq!(snapshot["seasons"][0]["id"], json!(season_id));
    assert_eq!(snapshot["teams"][0]["name"], "New York Yankees");
}
