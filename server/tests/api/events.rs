use chrono::{TimeDelta, Utc};
use reqwest::StatusCode;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::execute_sql;
use crate::support::fixtures::{
    Fixture, build_event_batch, build_event_creation, build_schedule, build_status,
    build_timestamp, collect_field,
};

async fn create_imported_fixture(pool: PgPool) -> Fixture {
    let fixture = Fixture::create(pool.clone()).await;
    execute_sql(
        &pool,
        "UPDATE events SET manual = false, source_game_id = '1'",
    )
    .await;
    fixture
}

async fn delete_event(fixture: &Fixture) -> StatusCode {
    fixture
        .client
        .delete(&format!("/events/{}", fixture.event_id))
        .await
        .status
}

#[sqlx::test]
async fn created_event_has_requested_tickets_at_season_face_value(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    let tickets = &fixture.client.pull_snapshot().await["tickets"];

    assert_eq!(
        json!(collect_field(tickets, "id")),
        json!(fixture.ticket_ids)
    );
    assert_eq!(collect_field(tickets, "faceValueCents"), [4000, 4000]);
}

#[sqlx::test]
async fn created_event_follows_current_seats(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let before = fixture.client.pull_snapshot().await;
    let ticket_id = Uuid::new_v4();
    let stale_tickets =
        json!([{ "id": Uuid::new_v4(), "seat": "6" }, { "id": ticket_id, "seat": "7" }]);

    let edit = build_event_creation(fixture.season_id, stale_tickets);
    fixture
        .client
        .put(&format!("/events/{}", Uuid::new_v4()), edit)
        .await
        .expect_ok();

    let tickets = &fixture.client.pull_since(&before).await["tickets"];
    assert_eq!(collect_field(tickets, "seat"), ["7", "8"]);
    assert_eq!(tickets[0]["id"], json!(ticket_id));
}

#[sqlx::test]
async fn created_event_never_overwrites_existing_ticket(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.sell_ticket().await;
    let tickets = json!([{ "id": fixture.ticket_ids[0], "seat": "7" }]);

    let edit = build_event_creation(fixture.season_id, tickets);
    fixture
        .client
        .put(&format!("/events/{}", Uuid::new_v4()), edit)
        .await
        .expect_ok();

    let statuses = collect_field(&fixture.client.pull_snapshot().await["tickets"], "status");
    assert_eq!(
        statuses.iter().filter(|status| *status == "sold").count(),
        1
    );
}

#[sqlx::test]
async fn replayed_create_changes_nothing(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let before = fixture.client.pull_snapshot().await;

    let response = fixture
        .put_event(build_event_creation(fixture.season_id, json!([])))
        .await;

    assert_eq!(response.expect_ok()["result"], "applied");
    assert_eq!(
        fixture.client.pull_snapshot().await["cursor"],
        before["cursor"]
    );
}

#[sqlx::test]
async fn create_never_revives_deleted_id(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    delete_event(&fixture).await;

    let response = fixture
        .put_event(build_event_creation(fixture.season_id, json!([])))
        .await;

    response.assert_status(StatusCode::NOT_FOUND);
}

#[sqlx::test]
async fn invalid_schedule_names_the_field(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let cases = [
        ("opponent", json!({ "opponent": " " })),
        ("venue", json!({ "venue": "a\0b" })),
        ("opponentTeamId", json!({ "opponentTeamId": "MLB-0" })),
        ("startsAt", json!({ "timeTbd": true })),
    ];

    for (field, overrides) in cases {
        let edit = json!({ "schedule": build_schedule(2, overrides) });
        fixture.put_event(edit).await.assert_invalid_field(field);
    }
}

#[sqlx::test]
async fn purchase_cost_requires_separate_purchase(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let purchase = json!({ "updatedAt": build_timestamp(2), "purchaseType": "package", "purchaseCostCents": 1 });

    fixture
        .put_event(json!({ "purchase": purchase }))
        .await
        .assert_invalid_field("purchaseCostCents");
}

#[sqlx::test]
async fn imported_event_accepts_purchase_edit(pool: PgPool) {
    let fixture = create_imported_fixture(pool).await;
    let purchase = json!({ "updatedAt": build_timestamp(2), "purchaseType": "separate", "purchaseCostCents": 500 });

    fixture
        .put_event(json!({ "purchase": purchase }))
        .await
        .expect_ok();

    assert_eq!(
        fixture.client.pull_snapshot().await["events"][0]["purchaseCostCents"],
        500
    );
}

#[sqlx::test]
async fn imported_event_refuses_schedule_edit(pool: PgPool) {
    let fixture = create_imported_fixture(pool).await;

    let response = fixture
        .put_event(json!({ "schedule": build_schedule(2, json!({})) }))
        .await;

    response.assert_invalid_field("schedule");
}

#[sqlx::test]
async fn imported_event_cannot_be_deleted(pool: PgPool) {
    let fixture = create_imported_fixture(pool).await;

    assert_eq!(
        delete_event(&fixture).await,
        StatusCode::UNPROCESSABLE_ENTITY
    );
}

#[sqlx::test]
async fn moving_event_into_future_clears_attended_in_next_pull(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let attendance = build_status(2, json!({ "attended": true }));
    fixture
        .put_ticket(json!({ "statusDetails": attendance }))
        .await
        .expect_ok();
    let before = fixture.client.pull_snapshot().await;

    let schedule = build_schedule(3, json!({ "startsAt": Utc::now() + TimeDelta::days(1) }));
    fixture
        .put_event(json!({ "schedule": schedule }))
        .await
        .expect_ok();

    let changes = fixture.client.pull_since(&before).await;
    assert_eq!(collect_field(&changes["tickets"], "attended"), [false]);
}

#[sqlx::test]
async fn delete_with_unseen_sale_is_409(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.sell_ticket().await;

    assert_eq!(delete_event(&fixture).await, StatusCode::CONFLICT);
}

#[sqlx::test]
async fn delete_leaves_one_tombstone(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let before = fixture.client.pull_snapshot().await;

    delete_event(&fixture).await;

    let changes = fixture.client.pull_since(&before).await;
    assert_eq!(
        changes["tombstones"],
        json!([{ "entityType": "event", "entityId": fixture.event_id }])
    );
}

#[sqlx::test]
async fn event_401_of_a_season_exceeds_limit(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    let batch = build_event_batch(fixture.season_id, 400);
    let response = fixture.client.put("/events", batch).await.expect_ok();

    assert_eq!(response["results"][398]["result"], "applied");
    assert_eq!(response["results"][399]["error"]["code"], "limitExceeded");
}

#[sqlx::test]
async fn ticket_50001_of_an_account_exceeds_limit(pool: PgPool) {
    let fixture = Fixture::create(pool.clone()).await;
    execute_sql(
        &pool,
        "INSERT INTO tickets (id, account_id, event_id, seat, sync_version)
         SELECT gen_random_uuid(), account_id, id, 'extra ' || seat, 1
         FROM events, generate_series(1, 49996) AS seat",
    )
    .await;

    let batch = build_event_batch(fixture.season_id, 2);
    let response = fixture.client.put("/events", batch).await.expect_ok();

    assert_eq!(
        collect_field(&response["results"], "result"),
        ["applied", "invalid"]
    );
}
