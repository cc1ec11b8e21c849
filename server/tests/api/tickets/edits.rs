use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::fixtures::{
    Fixture, build_face_value, build_sale, build_schedule, build_status, build_timestamp,
    merge_json,
};

fn build_payout(second: u32) -> Value {
    json!({ "updatedAt": build_timestamp(second), "isPayoutReceived": true })
}

#[sqlx::test]
async fn edit_stores_every_field(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let sale = json!({
        "status": "sold", "listPriceCents": 15_000, "soldPriceCents": 12_000, "feesCents": 1800,
        "platform": "StubHub", "saleDate": "2025-04-30",
    });
    let recipient = json!({ "recipientName": "O'Neil", "buyerNote": "Gate 4 🎟" });

    let response = fixture.put_ticket(json!({
        "faceValue": build_face_value(1, 8000),
        "statusDetails": build_status(2, sale.clone()),
        "payout": build_payout(3),
        "recipientDetails": merge_json(recipient.clone(), json!({ "updatedAt": build_timestamp(4) })),
    })).await;

    assert_eq!(response.expect_ok()["result"], "applied");
    let other_fields = json!({
        "id": fixture.ticket_ids[0], "eventId": fixture.event_id, "seat": "7",
        "faceValueCents": 8000, "isPayoutReceived": true,
        "isAttendancePlanned": false, "attended": false,
        "faceValueUpdatedAt": build_timestamp(1), "statusDetailsUpdatedAt": build_timestamp(2),
        "payoutUpdatedAt": build_timestamp(3), "recipientDetailsUpdatedAt": build_timestamp(4),
    });
    assert_eq!(
        fixture.pull_ticket().await,
        merge_json(merge_json(sale, recipient), other_fields)
    );
}

#[sqlx::test]
async fn invalid_status_details_name_the_field(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let cases = [
        ("soldPriceCents", json!({ "status": "sold" })),
        ("soldPriceCents", json!({ "soldPriceCents": 100 })),
        (
            "soldPriceCents",
            json!({ "status": "sold", "soldPriceCents": -1 }),
        ),
        (
            "soldPriceCents",
            json!({ "status": "sold", "soldPriceCents": 10_000_001 }),
        ),
        (
            "soldPriceCents",
            json!({ "status": "sold", "soldPriceCents": 1.5 }),
        ),
        ("listPriceCents", json!({ "status": "listed" })),
        ("listPriceCents", json!({ "listPriceCents": 100 })),
        ("feesCents", json!({ "feesCents": 100 })),
        ("saleDate", json!({ "saleDate": "2025-04-30" })),
        (
            "saleDate",
            json!({ "status": "sold", "soldPriceCents": 1, "saleDate": "0001-01-01" }),
        ),
        ("platform", json!({ "platform": "a".repeat(101) })),
        (
            "isAttendancePlanned",
            json!({ "status": "given", "isAttendancePlanned": true }),
        ),
        ("attended", json!({ "status": "unused", "attended": true })),
        ("updatedAt", json!({ "updatedAt": "1969-12-31T00:00:00Z" })),
        ("price", json!({ "price": 1 })),
    ];

    for (field, overrides) in cases {
        let edit = json!({ "statusDetails": build_status(1, overrides) });
        fixture.put_ticket(edit).await.assert_invalid_field(field);
    }
}

#[sqlx::test]
async fn older_or_simultaneous_edit_is_superseded(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.sell_ticket().await;

    for second in [9, 10] {
        let response = fixture
            .put_ticket(json!({ "statusDetails": build_sale(second, 1) }))
            .await;
        assert_eq!(response.expect_ok()["result"], "superseded");
    }
    assert_eq!(fixture.pull_ticket().await["soldPriceCents"], 12_000);
}

#[sqlx::test]
async fn groups_are_merged_independently(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.sell_ticket().await;

    let edit = json!({ "faceValue": build_face_value(5, 8000), "statusDetails": build_sale(5, 1) });
    let result = fixture.put_ticket(edit).await.expect_ok();

    assert_eq!(result["rejectedGroups"], json!(["statusDetails"]));
    assert_eq!(fixture.pull_ticket().await["faceValueCents"], 8000);
}

#[sqlx::test]
async fn replayed_edit_is_applied(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.sell_ticket().await;

    let response = fixture
        .put_ticket(json!({ "statusDetails": build_sale(10, 12_000) }))
        .await;

    assert_eq!(response.expect_ok()["result"], "applied");
}

#[sqlx::test]
async fn newer_edit_with_stored_values_advances_timestamp(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.sell_ticket().await;

    fixture
        .put_ticket(json!({ "statusDetails": build_sale(20, 12_000) }))
        .await
        .expect_ok();

    assert_eq!(
        fixture.pull_ticket().await["statusDetailsUpdatedAt"],
        build_timestamp(20)
    );
}

#[sqlx::test]
async fn edit_that_removes_unseen_sale_is_conflict(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.sell_ticket().await;

    let edit = json!({ "statusDetails": build_status(20, json!({ "status": "given" })) });

    assert_eq!(
        fixture.put_ticket(edit).await.expect_ok()["result"],
        "conflict"
    );
    assert_eq!(fixture.pull_ticket().await["status"], "sold");
}

#[sqlx::test]
async fn newer_sale_replaces_unseen_sale(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.sell_ticket().await;

    fixture
        .put_ticket(json!({ "statusDetails": build_sale(20, 9000) }))
        .await
        .expect_ok();

    assert_eq!(fixture.pull_ticket().await["soldPriceCents"], 9000);
}

#[sqlx::test]
async fn clearing_sale_clears_payout(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.sell_ticket().await;
    fixture
        .put_ticket(json!({ "payout": build_payout(11) }))
        .await
        .expect_ok();

    let edit = json!({ "statusDetails": build_status(20, json!({ "expectedStatus": "sold" })) });
    fixture.put_ticket(edit).await.expect_ok();

    assert_eq!(fixture.pull_ticket().await["isPayoutReceived"], false);
}

#[sqlx::test]
async fn payout_of_unsold_ticket_is_rejected(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    let result = fixture
        .put_ticket(json!({ "payout": build_payout(1) }))
        .await
        .expect_ok();

    assert_eq!(result["rejectedGroups"], json!(["payout"]));
}

#[sqlx::test]
async fn attended_is_refused_before_event_starts(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let schedule = build_schedule(2, json!({ "startsAt": Utc::now() + TimeDelta::hours(1) }));
    fixture
        .put_event(json!({ "schedule": schedule }))
        .await
        .expect_ok();

    let edit = json!({ "statusDetails": build_status(3, json!({ "attended": true })) });

    fixture
        .put_ticket(edit)
        .await
        .assert_invalid_field("attended");
}

#[sqlx::test]
async fn attended_is_accepted_from_earliest_local_midnight_of_tbd_event(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let latest_local_date = (Utc::now() + TimeDelta::hours(14)).date_naive();
    let start = json!({ "startsAt": format!("{latest_local_date}T00:00:00Z"), "timeTbd": true });
    fixture
        .put_event(json!({ "schedule": build_schedule(2, start) }))
        .await
        .expect_ok();

    let edit = json!({ "statusDetails": build_status(3, json!({ "attended": true })) });

    assert_eq!(
        fixture.put_ticket(edit).await.expect_ok()["result"],
        "applied"
    );
}
