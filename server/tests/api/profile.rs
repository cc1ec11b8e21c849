use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::TestApp;
use crate::support::fixtures::build_timestamp;

fn build_edit(second: u32, reminder_hours: i32) -> Value {
    json!({
        "updatedAt": build_timestamp(second),
        "reminderHours": reminder_hours,
        "actionRemindersOn": false,
    })
}

#[sqlx::test]
async fn newest_edit_reaches_next_pull(pool: PgPool) {
    let client = TestApp::spawn(pool)
        .await
        .create_authenticated_client()
        .await;
    let before = client.pull_snapshot().await;

    client.put("/profile", build_edit(2, 48)).await.expect_ok();
    let stale_result = client.put("/profile", build_edit(1, 3)).await.expect_ok();

    assert_eq!(stale_result["result"], "superseded");
    assert_eq!(
        client.pull_since(&before).await["profile"]["reminderHours"],
        48
    );
}

#[sqlx::test]
async fn reminder_hours_outside_1_to_168_are_refused(pool: PgPool) {
    let client = TestApp::spawn(pool)
        .await
        .create_authenticated_client()
        .await;

    for hours in [0, 169] {
        client
            .put("/profile", build_edit(1, hours))
            .await
            .assert_invalid_field("reminderHours");
    }
}
