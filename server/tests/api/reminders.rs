use chrono::{TimeDelta, Utc};
use homestand_server::jobs::{delete_expired_rows, mark_due_reminders_sent};
use reqwest::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::fixtures::{Fixture, collect_field, merge_json};

fn build_reminder(event_id: Uuid, kind: &str, days_from_now: i64) -> Value {
    json!({ "eventId": event_id, "kind": kind, "fireAt": Utc::now() + TimeDelta::days(days_from_now) })
}

async fn upload_reminders(fixture: &Fixture, reminders: &[Value]) {
    let response = fixture
        .client
        .put("/reminders", json!({ "reminders": reminders }))
        .await;
    response.assert_status(StatusCode::NO_CONTENT);
}

async fn list_field(fixture: &Fixture, field: &str) -> Vec<Value> {
    collect_field(
        &fixture.client.get("/reminders").await.expect_ok()["reminders"],
        field,
    )
}

#[sqlx::test]
async fn upload_replaces_pending_and_keeps_due_reminders(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let id = fixture.event_id;
    upload_reminders(
        &fixture,
        &[
            build_reminder(id, "unsold", -1),
            build_reminder(id, "game", 1),
        ],
    )
    .await;

    upload_reminders(&fixture, &[build_reminder(id, "unpriced", 2)]).await;

    assert_eq!(list_field(&fixture, "kind").await, ["unsold", "unpriced"]);
}

#[sqlx::test]
async fn repeated_reminder_is_stored_once(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let reminder = build_reminder(fixture.event_id, "game", 1);

    upload_reminders(&fixture, &[reminder.clone(), reminder]).await;

    assert_eq!(list_field(&fixture, "kind").await, ["game"]);
}

#[sqlx::test]
async fn reminder_of_unknown_event_is_skipped(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    upload_reminders(
        &fixture,
        &[
            build_reminder(Uuid::new_v4(), "unsold", 1),
            build_reminder(fixture.event_id, "game", 2),
        ],
    )
    .await;

    assert_eq!(list_field(&fixture, "kind").await, ["game"]);
}

#[sqlx::test]
async fn unknown_ticket_id_is_stored_as_null(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let reminders = [(1, fixture.ticket_ids[0]), (2, Uuid::new_v4())].map(|(days, id)| {
        merge_json(
            build_reminder(fixture.event_id, "unpriced", days),
            json!({ "ticketId": id }),
        )
    });

    upload_reminders(&fixture, &reminders).await;

    assert_eq!(
        list_field(&fixture, "ticketId").await,
        [json!(fixture.ticket_ids[0]), Value::Null]
    );
}

#[sqlx::test]
async fn job_marks_only_due_reminders_sent(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    upload_reminders(
        &fixture,
        &[-1, 1].map(|days| build_reminder(fixture.event_id, "game", days)),
    )
    .await;

    mark_due_reminders_sent(fixture.app.state.clone())
        .await
        .unwrap();

    assert_eq!(list_field(&fixture, "sent").await, [true, false]);
}

#[sqlx::test]
async fn job_deletes_reminders_after_30_days(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let id = fixture.event_id;
    upload_reminders(
        &fixture,
        &[
            build_reminder(id, "unsold", -31),
            build_reminder(id, "game", -29),
        ],
    )
    .await;

    delete_expired_rows(fixture.app.state.clone())
        .await
        .unwrap();

    assert_eq!(list_field(&fixture, "kind").await, ["game"]);
}
