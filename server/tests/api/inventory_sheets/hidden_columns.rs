use serde_json::json;
use sqlx::PgPool;

use super::{BUYER_COLUMNS, Fixture};

/// Each hideable column, with a statement that changes its stored values and no other column's.
pub const COLUMN_CHANGES: [(&str, &str); 18] = [
    (
        "time",
        "UPDATE events SET starts_at = starts_at + interval '1 hour'",
    ),
    ("homeAway", "UPDATE events SET is_home = NOT is_home"),
    ("venue", "UPDATE events SET venue = venue || ' II'"),
    ("section", "UPDATE seasons SET section = section || 'A'"),
    ("row", r#"UPDATE seasons SET "row" = "row" || 'A'"#),
    (
        "seat",
        "UPDATE tickets SET seat = '1' || seat;
         UPDATE seasons SET seats = ARRAY(SELECT '1' || seat FROM unnest(seats) seat)",
    ),
    (
        "status",
        "UPDATE tickets SET status = 'unused' WHERE status = 'given'",
    ),
    (
        "faceValue",
        "UPDATE tickets SET face_value_cents = face_value_cents + 100",
    ),
    (
        "listPrice",
        "UPDATE tickets SET list_price_cents = list_price_cents + 100",
    ),
    (
        "soldPrice",
        "UPDATE tickets SET sold_price_cents = sold_price_cents + 100",
    ),
    (
        "fees",
        "UPDATE tickets SET fees_cents = fees_cents + 100 WHERE status = 'sold'",
    ),
    (
        "profit",
        "UPDATE seasons SET package_cost_cents = package_cost_cents + 1000",
    ),
    (
        "platform",
        "UPDATE tickets SET platform = platform || ' II'",
    ),
    (
        "attended",
        "UPDATE tickets SET attended = NOT attended WHERE status = 'held'",
    ),
    ("saleDate", "UPDATE tickets SET sale_date = sale_date + 1"),
    (
        "payoutReceived",
        "UPDATE tickets SET is_payout_received = true WHERE status = 'sold'",
    ),
    (
        "recipientName",
        "UPDATE tickets SET recipient_name = recipient_name || ' II'",
    ),
    (
        "buyerNote",
        "UPDATE tickets SET buyer_note = buyer_note || ' II'",
    ),
];

/// Asserts that running `change` alters every format with `column` on, and none with it off.
async fn assert_column_is_hidden(
    fixture: &Fixture,
    columns: &[&str],
    column: &str,
    change: &'static str,
) {
    let other_columns: Vec<_> = columns.iter().filter(|other| **other != column).collect();
    let showing_link = fixture.create_link(json!({ "columns": columns })).await;
    let hiding_link = fixture
        .create_link(json!({ "columns": other_columns }))
        .await;
    let shown_bodies = fixture.get_bodies(&showing_link).await;
    let hidden_bodies = fixture.get_bodies(&hiding_link).await;

    fixture.execute_sql(change).await;

    assert_eq!(
        fixture.get_bodies(&hiding_link).await,
        hidden_bodies,
        "{column} is off"
    );
    for (after, before) in fixture
        .get_bodies(&showing_link)
        .await
        .iter()
        .zip(&shown_bodies)
    {
        assert_ne!(after, before, "{column} is on");
    }
}

#[sqlx::test]
async fn hidden_column_affects_no_format_of_a_wide_sheet(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    for (column, change) in COLUMN_CHANGES {
        let mut columns = COLUMN_CHANGES.map(|(column, _)| column).to_vec();
        // A visible profit follows its terms; the app warns about that combination.
        if ["soldPrice", "fees"].contains(&column) {
            columns.retain(|other| *other != "profit");
        }
        assert_column_is_hidden(&fixture, &columns, column, change).await;
    }
}

#[sqlx::test]
async fn hidden_column_affects_no_format_of_a_listing(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    for (column, change) in COLUMN_CHANGES {
        if BUYER_COLUMNS.contains(&column) {
            assert_column_is_hidden(&fixture, &BUYER_COLUMNS, column, change).await;
        }
    }
}
