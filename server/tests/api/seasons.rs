use chrono::{Datelike, Utc};
use reqwest::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::fixtures::{Fixture, build_season, build_timestamp, collect_field};
use crate::support::{TestApp, TestClient, TestResponse};

async fn post_season(client: &TestClient, id: Uuid, overrides: Value) -> TestResponse {
    client
        .post(
            "/seasons",
            json!({ "id": id, "season": build_season(overrides) }),
        )
        .await
}

fn build_seat_edit(seats: &[&str], expected_sold_ids: &[Uuid]) -> Value {
    json!({ "seatList": { "seats": seats, "expectedSoldTicketIds": expected_sold_ids } })
}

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

#[sqlx::test]
async fn retried_create_returns_stored_season(pool: PgPool) {
    let client = TestApp::spawn(pool)
        .await
        .create_authenticated_client()
        .await;
    let id = Uuid::new_v4();

    let first = post_season(&client, id, json!({})).await.expect_ok();
    let second = post_season(&client, id, json!({})).await.expect_ok();

    assert_eq!(first, second);
}

#[sqlx::test]
async fn create_never_revives_deleted_id(pool: PgPool) {
    let Fixture {
        client, season_id, ..
    } = Fixture::create(pool).await;
    client.delete(&format!("/seasons/{season_id}")).await;

    post_season(&client, season_id, json!({}))
        .await
        .assert_status(StatusCode::NOT_FOUND);
}

#[sqlx::test]
async fn invalid_season_names_the_field(pool: PgPool) {
    let client = TestApp::spawn(pool)
        .await
        .create_authenticated_client()
        .await;
    let cases = [
        ("teamId", json!("MLB-0")),
        ("year", json!(Utc::now().year() + 2)),
        ("year", json!(Utc::now().year() - 2)),
        ("section", json!("a".repeat(101))),
        ("seats", json!([])),
        ("seats", json!([""])),
        ("seats", json!(["7", "7"])),
        ("seats", (1..=21).map(|seat| seat.to_string()).collect()),
        ("packageCostCents", json!(10_000_001)),
        ("faceValueCents", json!(-1)),
    ];

    for (field, value) in cases {
        post_season(&client, Uuid::new_v4(), json!({ field: value }))
            .await
            .assert_invalid_field(field);
    }
}

#[sqlx::test]
async fn season_201_exceeds_limit(pool: PgPool) {
    let client = TestApp::spawn(pool)
        .await
        .create_authenticated_client()
        .await;
    for _ in 0..200 {
        client.create_season(json!({})).await;
    }

    let response = post_season(&client, Uuid::new_v4(), json!({})).await;

    assert_eq!(response.json()["code"], "limitExceeded");
}

#[sqlx::test]
async fn groups_are_merged_independently(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let net_cost = json!({ "updatedAt": build_timestamp(10), "netCostOn": false });
    fixture
        .put_season(json!({ "netCost": net_cost }))
        .await
        .expect_ok();
    let before = fixture.client.pull_snapshot().await;

    let response = fixture.put_season(json!({
        "netCost": { "updatedAt": build_timestamp(5), "netCostOn": true },
        "packageDetails": {
            "updatedAt": build_timestamp(5), "section": "200", "row": "A", "packageCostCents": 1,
            "packageScope": "all", "includesPreseason": true,
        },
    })).await;

    assert_eq!(response.expect_ok()["rejectedGroups"], json!(["netCost"]));
    let season = &fixture.client.pull_since(&before).await["seasons"][0];
    assert_eq!(
        (&season["section"], &season["netCostOn"]),
        (&json!("200"), &json!(false))
    );
}

#[sqlx::test]
async fn seat_change_creates_and_deletes_tickets(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let before = fixture.client.pull_snapshot().await;

    fixture
        .put_season(build_seat_edit(&["8", "9"], &[]))
        .await
        .expect_ok();

    let changes = fixture.client.pull_since(&before).await;
    assert_eq!(changes["seasons"][0]["seats"], json!(["8", "9"]));
    assert_eq!(collect_field(&changes["tickets"], "seat"), ["9"]);
    assert_eq!(
        collect_field(&changes["tombstones"], "entityId"),
        [json!(fixture.ticket_ids[0])]
    );
}

#[sqlx::test]
async fn seat_change_leaves_deleted_ticket_deleted(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture
        .client
        .delete(&format!("/tickets/{}", fixture.ticket_ids[0]))
        .await;

    fixture
        .put_season(build_seat_edit(&["7", "8", "9"], &[]))
        .await
        .expect_ok();

    assert_eq!(
        collect_field(&fixture.client.pull_snapshot().await["tickets"], "seat"),
        ["8", "9"]
    );
}

#[sqlx::test]
async fn removing_sold_seat_requires_expected_id(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.sell_ticket().await;

    let unexpected = fixture.put_season(build_seat_edit(&["8"], &[])).await;
    let expected = fixture
        .put_season(build_seat_edit(&["8"], &fixture.ticket_ids[..1]))
        .await;

    unexpected.assert_status(StatusCode::CONFLICT);
    expected.assert_status(StatusCode::OK);
}

#[sqlx::test]
async fn delete_leaves_one_tombstone(pool: PgPool) {
    let Fixture {
        client, season_id, ..
    } = Fixture::create(pool).await;
    let before = client.pull_snapshot().await;

    client
        .delete(&format!("/seasons/{season_id}"))
        .await
        .assert_status(StatusCode::NO_CONTENT);

    let changes = client.pull_since(&before).await;
    assert_eq!(
        changes["tombstones"],
        json!([{ "entityType": "season", "entityId": season_id }])
    );
}
