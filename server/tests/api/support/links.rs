use reqwest::Method;
use reqwest::header::ACCEPT;
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::merge_json;
use super::{TestClient, TestResponse};

/// Returns valid `ShareLinkSettings`.
pub fn build_link_settings(overrides: Value) -> Value {
    let settings = json!({
        "columns": ["date", "opponent", "seat", "status"],
        "rowFilter": "all",
        "timeZone": "America/New_York",
    });
    merge_json(settings, overrides)
}

/// Returns a valid `NewShareLink`.
pub fn build_link(season_id: Uuid, overrides: Value) -> Value {
    let ids = json!({ "id": Uuid::new_v4(), "seasonId": season_id });
    merge_json(ids, build_link_settings(overrides))
}

pub fn format_link_path(link: &Value) -> String {
    format!("/links/{}", link["id"].as_str().unwrap())
}

pub fn format_sheet_path(link: &Value) -> String {
    format!("/s/{}", link["slug"].as_str().unwrap())
}

impl TestClient {
    pub async fn create_link(&self, season_id: Uuid, overrides: Value) -> Value {
        self.post("/links", build_link(season_id, overrides))
            .await
            .expect_ok()
    }

    pub async fn get_sheet_json(&self, link: &Value) -> TestResponse {
        let request = self.build_request(Method::GET, &format_sheet_path(link));
        TestResponse::receive(request.header(ACCEPT, "application/json")).await
    }

    /// Returns the sheet as HTML, JSON and CSV.
    pub async fn get_sheet_formats(&self, link: &Value) -> [TestResponse; 3] {
        let path = format_sheet_path(link);
        [
            self.get(&path).await,
            self.get_sheet_json(link).await,
            self.get(&format!("{path}/sheet.csv")).await,
        ]
    }
}
