use reqwest::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use super::{BUYER_COLUMNS, Fixture, get_header};
use crate::support::links::format_sheet_path;
use crate::support::logs::count_queries;

#[sqlx::test]
async fn rows_follow_the_seat_order_in_the_time_zone_of_the_link(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let settings = json!({ "columns": ["time", "seat"], "timeZone": "Europe/London" });
    let link = fixture.create_link(settings).await;

    let sheet = fixture.viewer.get_sheet_json(&link).await.json();

    let expected_rows =
        ["8", "9", "10", "11"].map(|seat| ["2099-01-19", "12:10 AM", "Boston Red Sox", seat]);
    assert_eq!(sheet["events"][0]["rows"], json!(expected_rows));
}

#[sqlx::test]
async fn listing_splits_seats_with_different_visible_prices(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    let html = fixture
        .get_page(json!({ "columns": BUYER_COLUMNS, "rowFilter": "available" }))
        .await;

    for expected in [
        "vs Red Sox",
        "7:10 PM",
        ">Seat 9<",
        ">$130<",
        ">Seat 10<",
        ">Ask<",
    ] {
        assert!(html.contains(expected), "{expected}");
    }
}

#[sqlx::test]
async fn listing_merges_seats_whose_different_prices_are_hidden(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    let html = fixture
        .get_page(json!({ "columns": ["seat"], "rowFilter": "available" }))
        .await;

    assert!(html.contains(">Seats 9–10<"));
}

#[sqlx::test]
async fn sheet_without_rows_shows_an_empty_state(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture
        .execute_sql("UPDATE events SET cancelled = true")
        .await;

    let html = fixture.get_page(json!({ "rowFilter": "available" })).await;

    assert!(html.contains("No tickets available right now"));
}

#[sqlx::test]
async fn csv_is_named_after_the_team_and_season(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture
        .execute_sql("UPDATE seasons SET team_id = 'NCAAB-23', year = 2026")
        .await;
    let link = fixture.create_link(json!({})).await;

    let [_, _, csv] = fixture.viewer.get_sheet_formats(&link).await;

    assert_eq!(
        get_header(&csv, "content-disposition"),
        r#"attachment; filename="san-jose-state-spartans-2026-27.csv""#
    );
}

#[sqlx::test]
async fn page_runs_three_queries(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let path = format_sheet_path(&fixture.create_link(json!({})).await);

    let query_count = count_queries(async {
        fixture
            .viewer
            .get(&path)
            .await
            .assert_status(StatusCode::OK);
    })
    .await;

    assert_eq!(query_count, 3);
}
