use chrono::Utc;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::ImportFixture;
use super::mock_source::{PRESEASON, REGULAR, Row};

#[sqlx::test]
async fn moved_game_keeps_its_sale(pool: PgPool) {
    let fixture = ImportFixture::spawn_with_season(pool, &[Row::new(1, 10)]).await;
    fixture
        .sell_ticket(&fixture.list_rows("tickets").await[0], 15_000)
        .await;
    let initial_tickets = fixture.list_rows("tickets").await;
    let moved_row = Row::new(1, 11);
    let expected_start = json!(moved_row.starts_at);
    fixture.source.set_rows(REGULAR, &[moved_row]);

    let summary = fixture.reimport_season().await.expect_ok();

    assert_eq!(summary["timeChangedCount"], 1);
    assert_eq!(
        fixture.list_values("events", "startsAt").await,
        [expected_start]
    );
    assert_eq!(fixture.list_rows("tickets").await, initial_tickets);
}

#[sqlx::test]
async fn sold_game_follows_a_chain_of_makeups(pool: PgPool) {
    let mut rows = vec![Row::new(1, 10)];
    let fixture = ImportFixture::spawn_with_season(pool, &rows).await;
    fixture
        .sell_ticket(&fixture.list_rows("tickets").await[0], 15_000)
        .await;
    let initial_tickets = fixture.list_rows("tickets").await;

    for (makeup_id, day_offset) in [(2, 20), (3, 30)] {
        let makeup = rows.last_mut().unwrap().postpone(makeup_id, day_offset);
        rows.push(makeup);
        fixture.source.set_rows(REGULAR, &rows);

        assert_eq!(
            fixture.reimport_season().await.expect_ok()["rescheduledCount"],
            1
        );
        assert_eq!(
            fixture.list_values("events", "sourceGameId").await,
            [makeup_id.to_string()]
        );
        assert_eq!(fixture.list_rows("tickets").await, initial_tickets);
    }
}

#[sqlx::test]
async fn moving_a_game_clears_attended_only_when_it_moves_into_the_future(pool: PgPool) {
    let fixture = ImportFixture::spawn_with_season(pool, &[Row::new(1, -5)]).await;
    let ticket = &fixture.list_rows("tickets").await[0];
    fixture
        .set_status_details(ticket, json!({ "attended": true }))
        .await;

    for (day_offset, expected) in [(-3, true), (3, false)] {
        fixture.source.set_rows(REGULAR, &[Row::new(1, day_offset)]);
        fixture.reimport_season().await.expect_ok();

        assert_eq!(fixture.list_rows("tickets").await[0]["attended"], expected);
    }
}

#[sqlx::test]
async fn empty_reply_changes_nothing(pool: PgPool) {
    let fixture = ImportFixture::spawn_with_season(pool, &[Row::new(1, 10)]).await;
    let initial_rows = fixture.pull_rows().await;
    fixture.source.set_rows(REGULAR, &[]);

    fixture.reimport_season().await.expect_ok();

    assert_eq!(fixture.pull_rows().await, initial_rows);
}

#[sqlx::test]
async fn updated_game_keeps_its_purchase_and_its_deleted_ticket(pool: PgPool) {
    let fixture = ImportFixture::spawn_with_season(pool, &[Row::new(1, 10)]).await;
    let ticket = &fixture.list_rows("tickets").await[0];
    fixture
        .client
        .delete(&format!("/tickets/{}", ticket["id"].as_str().unwrap()))
        .await;
    let purchase =
        json!({ "updatedAt": Utc::now(), "purchaseType": "separate", "purchaseCostCents": 9000 });
    let event_path = format!("/events/{}", ticket["eventId"].as_str().unwrap());
    fixture
        .client
        .put(&event_path, json!({ "purchase": purchase }))
        .await
        .expect_ok();
    fixture.source.set_rows(REGULAR, &[Row::new(1, 11)]);

    fixture.reimport_season().await.expect_ok();

    assert_eq!(
        fixture.list_values("events", "purchaseCostCents").await,
        [9000]
    );
    assert_eq!(fixture.list_values("tickets", "seat").await, ["8"]);
}

#[sqlx::test]
async fn first_published_schedule_adopts_a_manual_event(pool: PgPool) {
    let mut fixture = ImportFixture::spawn(pool).await;
    fixture.season_id = fixture.client.create_season(json!({})).await;
    let (event_id, row, now) = (Uuid::new_v4(), Row::new(1, 10), Utc::now());
    let creation = json!({
        "create": { "seasonId": fixture.season_id, "tickets": [{ "id": Uuid::new_v4(), "seat": "7" }] },
        "schedule": {
            "updatedAt": now, "startsAt": row.starts_at, "timeTbd": false, "opponent": "Red Sox",
            "isHome": true, "gameType": "regular", "cancelled": false,
        },
        "purchase": { "updatedAt": now, "purchaseType": "package" },
    });
    fixture
        .client
        .put(&format!("/events/{event_id}"), creation)
        .await
        .expect_ok();
    fixture.source.set_rows(REGULAR, &[row]);

    fixture.reimport_season().await.expect_ok();

    assert_eq!(fixture.list_values("events", "id").await, [json!(event_id)]);
    assert_eq!(fixture.list_values("events", "manual").await, [false]);
}

#[sqlx::test]
async fn excluding_the_preseason_removes_only_its_games_without_records(pool: PgPool) {
    let fixture = ImportFixture::spawn(pool).await;
    fixture
        .source
        .set_rows(PRESEASON, &[Row::new(1, 1), Row::new(2, 2)]);
    fixture.source.set_rows(REGULAR, &[Row::new(3, 10)]);
    fixture
        .import_season(json!({ "includesPreseason": true, "faceValueCents": 8000 }))
        .await
        .expect_ok();
    let initial_rows = fixture.pull_rows().await;
    let is_second_game = |ticket: &Value| ticket["eventId"] == initial_rows["events"][1]["id"];
    let ticket = fixture
        .list_rows("tickets")
        .await
        .into_iter()
        .find(is_second_game)
        .unwrap();
    fixture.sell_ticket(&ticket, 2000).await;
    let package_details = json!({
        "updatedAt": Utc::now(), "section": "112", "row": "F", "packageCostCents": 0,
        "faceValueCents": 8000, "packageScope": "home", "includesPreseason": false,
    });
    let season_path = format!("/seasons/{}", fixture.season_id);
    fixture
        .client
        .put(&season_path, json!({ "packageDetails": package_details }))
        .await
        .expect_ok();

    fixture.reimport_season().await.expect_ok();

    assert_eq!(
        fixture.list_values("events", "sourceGameId").await,
        ["2", "3"]
    );
    let pull_path = format!("/sync?since={}", initial_rows["cursor"].as_str().unwrap());
    let tombstones = &fixture.client.get(&pull_path).await.expect_ok()["tombstones"];
    assert_eq!(tombstones[0]["entityId"], initial_rows["events"][0]["id"]);
}
