use std::collections::HashMap;
use std::sync::{Arc, Mutex};

use axum::extract::{Query, State};
use axum::http::{HeaderMap, StatusCode, Uri};
use axum::routing::get;
use chrono::{DateTime, NaiveTime, TimeDelta, Utc};
use serde_json::{Value, json};
use tokio::net::TcpListener;

pub const PRESEASON: i32 = 1;
pub const REGULAR: i32 = 2;
pub const POSTSEASON: i32 = 3;

/// One row of a reply, for team 10.
#[derive(Clone, Debug)]
pub struct Row {
    pub id: u32,
    pub starts_at: DateTime<Utc>,
    pub opponent_id: u32,
    pub is_home: bool,
    pub status: &'static str,
    pub note: String,
}

impl Row {
    /// Returns a home game against team 2, at 17:00 UTC, `day_offset` days from today.
    pub fn new(id: u32, day_offset: i64) -> Self {
        let date = Utc::now().date_naive() + TimeDelta::days(day_offset);
        Self {
            id,
            starts_at: date
                .and_time(NaiveTime::MIN + TimeDelta::hours(17))
                .and_utc(),
            opponent_id: 2,
            is_home: true,
            status: "STATUS_SCHEDULED",
            note: String::new(),
        }
    }

    /// Marks this row as postponed and returns its makeup.
    pub fn postpone(&mut self, makeup_id: u32, day_offset: i64) -> Self {
        self.status = "STATUS_POSTPONED";
        Self {
            opponent_id: self.opponent_id,
            note: self.starts_at.format("Makeup from %b %-d").to_string(),
            ..Self::new(makeup_id, day_offset)
        }
    }

    fn to_json(&self) -> Value {
        json!({
            "id": self.id.to_string(),
            "date": self.starts_at.format("%Y-%m-%dT%H:%MZ").to_string(),
            "timeValid": true,
            "competitions": [{
                "competitors": [
                    { "id": "10", "homeAway": if self.is_home { "home" } else { "away" } },
                    { "id": self.opponent_id.to_string() },
                ],
                "notes": [{ "headline": self.note }],
                "status": { "type": { "name": self.status } },
            }],
        })
    }
}

#[derive(Clone)]
pub enum Reply {
    Body(StatusCode, String),
    /// The request is never answered.
    Pending,
}

#[derive(Clone, Debug)]
pub struct ReceivedRequest {
    pub uri: String,
    pub user_agent: String,
}

#[derive(Default)]
struct MockState {
    replies_by_season_type: HashMap<i32, Reply>,
    requests: Vec<ReceivedRequest>,
}

/// A schedule source on a loopback port. A season type without a reply has no games.
pub struct MockSource {
    pub url: String,
    state: Arc<Mutex<MockState>>,
}

impl MockSource {
    pub async fn spawn() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("http://{}", listener.local_addr().unwrap());
        let state = Arc::default();
        let router = axum::Router::new()
            .route(
                "/apis/site/v2/sports/{sport}/{league}/teams/{id}/schedule",
                get(serve_schedule),
            )
            .with_state(Arc::clone(&state));
        tokio::spawn(axum::serve(listener, router).into_future());
        Self { url, state }
    }

    pub fn set_reply(&self, season_type: i32, reply: Reply) {
        let mut state = self.state.lock().unwrap();
        state.replies_by_season_type.insert(season_type, reply);
    }

    pub fn set_rows(&self, season_type: i32, rows: &[Row]) {
        let events: Vec<_> = rows.iter().map(Row::to_json).collect();
        let body = json!({ "events": events }).to_string();
        self.set_reply(season_type, Reply::Body(StatusCode::OK, body));
    }

    /// Returns the requests since the previous call, ordered by URI.
    pub fn take_requests(&self) -> Vec<ReceivedRequest> {
        let mut requests = std::mem::take(&mut self.state.lock().unwrap().requests);
        requests.sort_by(|left, right| left.uri.cmp(&right.uri));
        requests
    }
}

async fn serve_schedule(
    State(state): State<Arc<Mutex<MockState>>>,
    Query(query): Query<HashMap<String, i32>>,
    uri: Uri,
    headers: HeaderMap,
) -> (StatusCode, String) {
    let reply = {
        let mut state = state.lock().unwrap();
        let user_agent = headers["user-agent"].to_str().unwrap().to_owned();
        state.requests.push(ReceivedRequest {
            uri: uri.to_string(),
            user_agent,
        });
        state
            .replies_by_season_type
            .get(&query["seasontype"])
            .cloned()
    };
    match reply {
        Some(Reply::Body(status, body)) => (status, body),
        Some(Reply::Pending) => std::future::pending().await,
        None => (StatusCode::OK, json!({ "events": [] }).to_string()),
    }
}
