use std::rc::Rc;

use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::schedule::mock_source::{MockSource, REGULAR, Row};
use crate::support::fixtures::{
    Fixture, build_event_batch, build_timestamp, collect_field, merge_json,
};
use crate::support::{TestApp, TestClient};

/// An account with a row in every table.
pub struct PopulatedAccount {
    pub fixture: Fixture,
    source: Rc<MockSource>,
    pub link_id: Uuid,
    pub slug: String,
}

impl PopulatedAccount {
    pub async fn create(pool: &PgPool) -> Self {
        let source = MockSource::spawn().await;
        source.set_rows(REGULAR, &[Row::new(1, 1)]);
        let variables = [("SCHEDULE_SOURCE_URL", source.url.as_str())];
        let app = TestApp::spawn_with_variables(pool.clone(), &variables).await;
        Self::create_in(app, Rc::new(source)).await
    }

    /// Creates another account on the same instance, since each instance holds a connection.
    pub async fn create_another(&self) -> Self {
        Self::create_in(self.fixture.app.clone(), self.source.clone()).await
    }

    async fn create_in(app: TestApp, source: Rc<MockSource>) -> Self {
        let fixture = Fixture::create_in(app).await;
        fixture.sell_ticket().await;
        fixture
            .client
            .delete(&format!("/tickets/{}", fixture.ticket_ids[1]))
            .await;
        upload_reminders(&fixture.client, &[json!(fixture.event_id)]).await;
        let link_id = Uuid::new_v4();
        let link = json!({
            "id": link_id,
            "seasonId": fixture.season_id,
            "columns": ["date", "opponent"],
            "rowFilter": "all",
            "timeZone": "UTC",
        });
        let link = fixture.client.post("/links", link).await.json();
        let slug = link["slug"].as_str().unwrap().to_owned();
        Self {
            fixture,
            source,
            link_id,
            slug,
        }
    }

    /// Adds manual events, each with tickets and a reminder, and as many games to the source.
    pub async fn add_rows(&self, event_count: u32) {
        let client = &self.fixture.client;
        let batch = build_event_batch(self.fixture.season_id, event_count as usize);
        client.put("/events", batch.clone()).await.expect_ok();
        upload_reminders(client, &collect_field(&batch["items"], "id")).await;
        let rows: Vec<_> = (1..=event_count)
            .map(|id| Row::new(id, id.into()))
            .collect();
        self.source.set_rows(REGULAR, &rows);
    }

    /// Returns everything that the account can read.
    pub async fn read_rows(&self) -> Value {
        let client = &self.fixture.client;
        let snapshot = merge_json(client.pull_snapshot().await, json!({ "serverTime": null }));
        merge_json(snapshot, client.get("/reminders").await.expect_ok())
    }
}

async fn upload_reminders(client: &TestClient, event_ids: &[Value]) {
    let build_reminder =
        |id| json!({ "eventId": id, "kind": "game", "fireAt": build_timestamp(0) });
    let reminders: Value = event_ids.iter().map(build_reminder).collect();
    let response = client
        .put("/reminders", json!({ "reminders": reminders }))
        .await;
    assert!(response.status.is_success());
}
