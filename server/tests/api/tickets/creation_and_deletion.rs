use reqwest::{Method, StatusCode};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::fixtures::{Fixture, collect_field};

async fn delete_ticket(fixture: &Fixture) -> StatusCode {
    fixture
        .client
        .delete(&format!("/tickets/{}", fixture.ticket_ids[0]))
        .await
        .status
}

fn build_creation(fixture: &Fixture, seat: &str) -> Value {
    json!({ "create": { "eventId": fixture.event_id, "seat": seat } })
}

#[sqlx::test]
async fn deleted_seat_can_be_added_back_idempotently(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    delete_ticket(&fixture).await;
    let path = format!("/tickets/{}", Uuid::new_v4());

    for _ in 0..2 {
        let response = fixture
            .client
            .put(&path, build_creation(&fixture, "7"))
            .await;
        assert_eq!(response.expect_ok()["result"], "applied");
    }

    let tickets = &fixture.client.pull_snapshot().await["tickets"];
    assert_eq!(collect_field(tickets, "faceValueCents"), [4000, 4000]);
}

#[sqlx::test]
async fn create_never_revives_deleted_id(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    delete_ticket(&fixture).await;

    let response = fixture.put_ticket(build_creation(&fixture, "7")).await;

    response.assert_status(StatusCode::NOT_FOUND);
}

#[sqlx::test]
async fn create_for_occupied_seat_is_conflict(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let path = format!("/tickets/{}", Uuid::new_v4());

    let response = fixture
        .client
        .put(&path, build_creation(&fixture, "7"))
        .await;

    assert_eq!(response.expect_ok()["result"], "conflict");
}

#[sqlx::test]
async fn create_for_seat_outside_season_is_invalid(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let path = format!("/tickets/{}", Uuid::new_v4());

    let response = fixture
        .client
        .put(&path, build_creation(&fixture, "9"))
        .await;

    response.assert_invalid_field("seat");
}

#[sqlx::test]
async fn delete_of_unseen_sale_is_409(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.sell_ticket().await;

    assert_eq!(delete_ticket(&fixture).await, StatusCode::CONFLICT);
}

#[sqlx::test]
async fn delete_of_expected_sale_leaves_tombstone(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.sell_ticket().await;
    let before = fixture.client.pull_snapshot().await;
    let id = fixture.ticket_ids[0];

    let body = json!({ "expectedSoldTicketIds": [id] });
    fixture
        .client
        .send_json(Method::DELETE, &format!("/tickets/{id}"), body)
        .await;

    let changes = fixture.client.pull_since(&before).await;
    assert_eq!(
        changes["tombstones"],
        json!([{ "entityType": "ticket", "entityId": id }])
    );
}
