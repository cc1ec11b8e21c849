use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::fixtures::{
    Fixture, build_face_value, build_sale, build_status, collect_field,
};

async fn put_batch(fixture: &Fixture, items: &Value) -> Vec<Value> {
    let response = fixture
        .client
        .put("/tickets", json!({ "items": items }))
        .await;
    collect_field(&response.expect_ok()["results"], "result")
}

fn build_list_then_sell(id: Uuid) -> Value {
    let listing = build_status(1, json!({ "status": "listed", "listPriceCents": 9000 }));
    json!([{ "id": id, "statusDetails": listing }, { "id": id, "statusDetails": build_sale(2, 8000) }])
}

#[sqlx::test]
async fn bad_items_do_not_discard_the_rest(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let id = fixture.ticket_ids[0];
    let items = json!([
        "not an object",
        { "id": id, "faceValue": build_face_value(1, -1) },
        { "id": id, "unknownGroup": {} },
        { "id": Uuid::new_v4(), "faceValue": build_face_value(1, 1) },
        { "id": id, "faceValue": build_face_value(1, 8000) },
    ]);

    let results = put_batch(&fixture, &items).await;

    assert_eq!(
        results,
        ["invalid", "invalid", "invalid", "deleted", "applied"]
    );
    assert_eq!(fixture.pull_ticket().await["faceValueCents"], 8000);
}

#[sqlx::test]
async fn repeated_id_applies_in_order(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    let results = put_batch(&fixture, &build_list_then_sell(fixture.ticket_ids[0])).await;

    assert_eq!(results, ["applied", "applied"]);
    assert_eq!(fixture.pull_ticket().await["status"], "sold");
}

#[sqlx::test]
async fn replayed_batch_with_repeated_id_is_applied(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let items = build_list_then_sell(fixture.ticket_ids[0]);
    put_batch(&fixture, &items).await;

    assert_eq!(put_batch(&fixture, &items).await, ["applied", "applied"]);
}

#[sqlx::test]
async fn batch_of_501_items_is_refused(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let items = vec![json!({ "id": fixture.ticket_ids[0] }); 501];

    fixture
        .client
        .put("/tickets", json!({ "items": items }))
        .await
        .assert_invalid_field("items");
}
