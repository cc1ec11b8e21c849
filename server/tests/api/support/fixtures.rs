use chrono::{Datelike, Utc};
use serde_json::{Value, json};
use uuid::Uuid;

use super::TestClient;

/// Returns `base` with the top-level fields of `overrides`.
pub fn merge_json(mut base: Value, overrides: Value) -> Value {
    base.as_object_mut()
        .unwrap()
        .extend(overrides.as_object().unwrap().clone());
    base
}

/// Returns a valid `NewSeason` for the current year, with seats 7 and 8.
pub fn build_season(overrides: Value) -> Value {
    let season = json!({
        "teamId": "MLB-10",
        "year": Utc::now().year(),
        "section": "112",
        "row": "F",
        "seats": ["7", "8"],
        "packageCostCents": 648_000,
        "packageScope": "home",
        "includesPreseason": false,
    });
    merge_json(season, overrides)
}

impl TestClient {
    /// Creates a season with no events.
    pub async fn create_season(&self, overrides: Value) -> Uuid {
        let id = Uuid::new_v4();
        self.post(
            "/seasons",
            json!({ "id": id, "season": build_season(overrides) }),
        )
        .await
        .expect_ok();
        id
    }
}
