use homestand_server::config::Config;
use homestand_server::server::serve_requests;
use homestand_server::state::AppState;
use reqwest::StatusCode;
use serde_json::json;
use sqlx::PgPool;
use tokio::net::TcpListener;
use uuid::Uuid;

use super::TestClient;
use super::smtp::SmtpServer;

/// A server instance on a loopback port.
#[derive(Clone)]
pub struct TestApp {
    pub state: AppState,
    pub base_url: String,
    pub smtp: SmtpServer,
}

impl TestApp {
    pub async fn spawn(pool: PgPool) -> Self {
        Self::spawn_with_variables(pool, &[]).await
    }

    /// `overrides` are configuration variables, such as `("SCHEDULE_SOURCE_URL", url)`.
    pub async fn spawn_with_variables(pool: PgPool, overrides: &[(&str, &str)]) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        let smtp = SmtpServer::spawn().await;
        let defaults = [
            ("DATABASE_URL", "postgres://localhost/unused"),
            ("PUBLIC_BASE_URL", &base_url),
            ("JWT_SECRET", "a test secret of at least 32 bytes"),
            ("SMTP_URL", &smtp.url),
            ("MAIL_FROM", "Homestand <codes@example.com>"),
            // The instance answers 404 for schedule paths, so no test reaches the real source.
            ("SCHEDULE_SOURCE_URL", &base_url),
        ];
        let config = Config::from_variables(|name| {
            let variable = overrides
                .iter()
                .chain(&defaults)
                .find(|(key, _)| *key == name);
            variable.map(|(_, value)| value.to_string())
        });
        let state = AppState::new(config.unwrap(), pool).unwrap();
        tokio::spawn(serve_requests(
            listener,
            state.clone(),
            std::future::pending(),
        ));
        Self {
            state,
            base_url,
            smtp,
        }
    }

    pub fn create_anonymous_client(&self) -> TestClient {
        TestClient::new(&self.base_url, None)
    }

    /// Signs up a new account.
    pub async fn create_authenticated_client(&self) -> TestClient {
        self.sign_in(&format!("{}@example.com", Uuid::new_v4()))
            .await
    }

    /// Starts a session with an e-mailed code.
    pub async fn sign_in(&self, email: &str) -> TestClient {
        let body = json!({ "email": email, "code": self.request_code(email).await });
        let response = self
            .create_anonymous_client()
            .post("/auth/verify", body)
            .await;
        TestClient::new(&self.base_url, response.expect_ok()["token"].as_str())
    }

    pub async fn request_code(&self, email: &str) -> String {
        let client = self.create_anonymous_client();
        client
            .post("/auth/code", json!({ "email": email }))
            .await
            .assert_status(StatusCode::NO_CONTENT);
        self.smtp.get_last_code()
    }
}
