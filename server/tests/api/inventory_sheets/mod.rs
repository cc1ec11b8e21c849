mod content;
mod hidden_columns;
mod privacy;

use reqwest::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::links::format_sheet_path;
use crate::support::{TestApp, TestClient, TestResponse, execute_sql};

const BUYER_COLUMNS: [&str; 6] = ["time", "homeAway", "section", "row", "seat", "listPrice"];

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
}

fn get_header<'a>(response: &'a TestResponse, name: &str) -> &'a str {
    response.headers[name].to_str().unwrap()
}
