use reqwest::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::links::{format_link_path, format_sheet_path};
use crate::support::logs::{capture_logs, count_queries};
use crate::support::{TestApp, TestClient, TestResponse, execute_sql};

const BUYER_COLUMNS: [&str; 6] = ["time", "homeAway", "section", "row", "seat", "listPrice"];

/// Each hideable column, with a statement that changes its stored values and no other column's.
const COLUMN_CHANGES: [(&str, &str); 18] = [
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

/// One future game at 7:10 PM Eastern, whose four seats are sold, listed, held and given.
const INSERT_EVENT: &str = "
    INSERT INTO events (id, account_id, season_id, starts_at, time_tbd, opponent, opponent_team_id,
                        is_home, venue, game_type, manual, purchase_type, sync_version)
    SELECT gen_random_uuid(), account_id, id, '2099-01-19T00:10Z', false, 'Boston Red Sox',
           'MLB-2', true, 'Yankee Stadium', 'regular', true, 'package', 1
    FROM seasons;
    INSERT INTO tickets (id, account_id, event_id, seat, status, sync_version)
    SELECT gen_random_uuid(), account_id, id, seat, 'held', 1
    FROM events, unnest(ARRAY['11', '10', '9', '8']) seat;
    UPDATE tickets SET status = 'sold', sold_price_cents = 24500, fees_cents = 3675,
        platform = 'StubHub', sale_date = '2027-01-08', recipient_name = 'Sam', buyer_note = 'Sent'
    WHERE seat = '8';
    UPDATE tickets SET status = 'listed', list_price_cents = 13000, face_value_cents = 8000
    WHERE seat = '9';
    UPDATE tickets SET status = 'given' WHERE seat = '11'";

struct Fixture {
    pool: PgPool,
    holder: TestClient,
    viewer: TestClient,
    season_id: Uuid,
}

impl Fixture {
    async fn create(pool: PgPool) -> Self {
        let app = TestApp::spawn(pool.clone()).await;
        let holder = app.create_authenticated_client().await;
        let season_id = holder
            .create_season(json!({ "seats": ["8", "9", "10", "11"] }))
            .await;
        let fixture = Self {
            pool,
            holder,
            viewer: app.create_anonymous_client(),
            season_id,
        };
        fixture.execute_sql(INSERT_EVENT).await;
        fixture
    }

    async fn execute_sql(&self, sql: &'static str) {
        execute_sql(&self.pool, sql).await;
    }

    async fn create_link(&self, settings: Value) -> Value {
        self.holder.create_link(self.season_id, settings).await
    }

    async fn get_page(&self, settings: Value) -> String {
        let link = self.create_link(settings).await;
        self.viewer.get(&format_sheet_path(&link)).await.text
    }

    /// Returns the HTML, JSON and CSV bodies, without the nonce that differs per response.
    async fn get_bodies(&self, link: &Value) -> [String; 3] {
        self.viewer.get_sheet_formats(link).await.map(|response| {
            response.assert_status(StatusCode::OK);
            response
                .text
                .lines()
                .filter(|line| !line.contains("<style nonce"))
                .collect()
        })
    }

    /// Asserts that running `change` alters every format with `column` on, and none with it off.
    async fn assert_column_is_hidden(&self, columns: &[&str], column: &str, change: &'static str) {
        let other_columns: Vec<_> = columns.iter().filter(|other| **other != column).collect();
        let showing_link = self.create_link(json!({ "columns": columns })).await;
        let hiding_link = self.create_link(json!({ "columns": other_columns })).await;
        let shown_bodies = self.get_bodies(&showing_link).await;
        let hidden_bodies = self.get_bodies(&hiding_link).await;

        self.execute_sql(change).await;

        assert_eq!(
            self.get_bodies(&hiding_link).await,
            hidden_bodies,
            "{column} is off"
        );
        for (after, before) in self
            .get_bodies(&showing_link)
            .await
            .iter()
            .zip(&shown_bodies)
        {
            assert_ne!(after, before, "{column} is on");
        }
    }
}

fn get_header<'a>(response: &'a TestResponse, name: &str) -> &'a str {
    response.headers[name].to_str().unwrap()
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
        fixture
            .assert_column_is_hidden(&columns, column, change)
            .await;
    }
}

#[sqlx::test]
async fn hidden_column_affects_no_format_of_a_listing(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    for (column, change) in COLUMN_CHANGES {
        if BUYER_COLUMNS.contains(&column) {
            fixture
                .assert_column_is_hidden(&BUYER_COLUMNS, column, change)
                .await;
        }
    }
}

#[sqlx::test]
async fn no_format_holds_an_id_or_the_private_label(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let link = fixture
        .create_link(json!({ "privateLabel": "Slow payers" }))
        .await;
    let snapshot = fixture.holder.pull_snapshot().await;
    let private_values = [
        &link["privateLabel"],
        &link["id"],
        &link["seasonId"],
        &snapshot["profile"]["id"],
        &snapshot["profile"]["email"],
        &snapshot["events"][0]["id"],
        &snapshot["tickets"][0]["id"],
    ];

    let text = fixture.get_bodies(&link).await.concat();

    for value in private_values {
        assert!(!text.contains(value.as_str().unwrap()), "{value}");
    }
}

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
async fn page_escapes_every_text_of_the_holder(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture
        .execute_sql(
            r#"UPDATE seasons SET section = '"><em>', "row" = '<em>';
               UPDATE events SET opponent = '<em>', opponent_team_id = NULL, venue = '<em>';
               UPDATE tickets SET seat = '<em>' || seat, platform = '<em>', buyer_note = '<em>'"#,
        )
        .await;

    for columns in [
        json!(BUYER_COLUMNS),
        json!(COLUMN_CHANGES.map(|(column, _)| column)),
    ] {
        let html = fixture
            .get_page(json!({ "columns": columns, "publicMessage": "Zoë <em>" }))
            .await;

        assert!(!html.contains("<em>"));
        assert!(html.contains("Zoë &#60;em&#62;"));
    }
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
async fn no_format_may_be_cached_indexed_or_referred_to(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let link = fixture.create_link(json!({})).await;

    let responses = fixture.viewer.get_sheet_formats(&link).await;

    for response in &responses {
        assert_eq!(get_header(response, "cache-control"), "no-store");
        assert_eq!(get_header(response, "x-robots-tag"), "noindex, nofollow");
        assert_eq!(get_header(response, "referrer-policy"), "no-referrer");
    }
    assert!(get_header(&responses[0], "content-security-policy").starts_with("default-src 'none'"));
}

#[sqlx::test]
async fn revoked_unknown_and_malformed_slugs_return_410_in_every_format(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let revoked_link = fixture.create_link(json!({})).await;
    fixture
        .holder
        .delete(&format_link_path(&revoked_link))
        .await;

    for link in [
        revoked_link,
        json!({ "slug": "0123456789abcdef" }),
        json!({ "slug": "a%00" }),
    ] {
        for response in fixture.viewer.get_sheet_formats(&link).await {
            response.assert_status(StatusCode::GONE);
            assert!(response.text.contains("Sheet no longer shared"));
            assert_eq!(get_header(&response, "cache-control"), "no-store");
        }
    }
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

#[sqlx::test]
async fn logs_hold_no_slug(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let link = fixture.create_link(json!({})).await;

    let logs = capture_logs(async {
        fixture.get_bodies(&link).await;
    })
    .await;

    assert!(logs.contains("/s/{slug}"));
    assert!(!logs.contains(link["slug"].as_str().unwrap()));
}
