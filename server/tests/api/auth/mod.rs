mod codes;
mod passwords;
mod rate_limits;
mod sessions;

use serde_json::json;

use crate::support::{TestApp, TestResponse};

const EMAIL: &str = "holder@example.com";
const PASSWORD: &str = "correct horse";

async fn post_code_request(app: &TestApp, email: &str) -> TestResponse {
    app.create_anonymous_client()
        .post("/auth/code", json!({ "email": email }))
        .await
}

async fn post_code(app: &TestApp, code: &str) -> TestResponse {
    let body = json!({ "email": EMAIL, "code": code });
    app.create_anonymous_client()
        .post("/auth/verify", body)
        .await
}

async fn post_password(app: &TestApp, password: &str) -> TestResponse {
    let body = json!({ "email": EMAIL, "password": password });
    app.create_anonymous_client()
        .post("/auth/password", body)
        .await
}

async fn set_password(app: &TestApp, password: &str) -> TestResponse {
    let body =
        json!({ "email": EMAIL, "code": app.request_code(EMAIL).await, "password": password });
    app.create_anonymous_client()
        .post("/auth/verify", body)
        .await
}
