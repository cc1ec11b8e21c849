use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::execute_sql;
use crate::support::fixtures::{Fixture, build_face_value, build_schedule, collect_field};

#[sqlx::test]
async fn pull_returns_only_changed_rows(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let before = fixture.client.pull_snapshot().await;
    fixture.sell_ticket().await;

    let changes = fixture.client.pull_since(&before).await;

    assert_eq!(changes["isFullSnapshot"], false);
    assert_eq!(collect_field(&changes["tickets"], "seat"), ["7"]);
    assert_eq!(
        (&changes["seasons"], &changes["events"]),
        (&json!([]), &json!([]))
    );
}

#[sqlx::test]
async fn pull_with_current_cursor_is_empty(pool: PgPool) {
    let client = Fixture::create(pool).await.client;
    let before = client.pull_snapshot().await;

    let changes = client.pull_since(&before).await;

    assert_eq!(changes["cursor"], before["cursor"]);
    assert_eq!(
        (&changes["profile"], &changes["tickets"]),
        (&json!(null), &json!([]))
    );
}

#[sqlx::test]
async fn pull_includes_opponent_teams(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let before = fixture.client.pull_snapshot().await;
    let schedule = build_schedule(2, json!({ "opponentTeamId": "MLB-2" }));
    fixture
        .put_event(json!({ "schedule": schedule }))
        .await
        .expect_ok();

    let changes = fixture.client.pull_since(&before).await;

    assert_eq!(collect_field(&changes["teams"], "id"), ["MLB-2"]);
}

#[sqlx::test]
async fn malformed_or_future_cursor_returns_full_snapshot(pool: PgPool) {
    let client = Fixture::create(pool).await.client;
    let current = client.pull_snapshot().await;
    let future_cursor = format!("{}0", current["cursor"].as_str().unwrap());

    for cursor in ["", "unknown", "%00", &future_cursor] {
        let response = client.pull_since(&json!({ "cursor": cursor })).await;
        assert_eq!(response["isFullSnapshot"], true, "{cursor}");
        assert_eq!(response["tickets"], current["tickets"]);
    }
}

#[sqlx::test]
async fn cursor_of_another_epoch_returns_full_snapshot(pool: PgPool) {
    let client = Fixture::create(pool.clone()).await.client;
    let before = client.pull_snapshot().await;

    execute_sql(&pool, "UPDATE sync_epoch SET epoch = gen_random_uuid()").await;

    assert_eq!(client.pull_since(&before).await["isFullSnapshot"], true);
}

#[sqlx::test]
async fn newest_of_concurrent_edits_wins(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let edits = (1..=20)
        .rev()
        .map(|second| json!({ "faceValue": build_face_value(second, second as i32) }));

    join_all(edits.map(|edit| fixture.put_ticket(edit))).await;

    assert_eq!(fixture.pull_ticket().await["faceValueCents"], 20);
}
