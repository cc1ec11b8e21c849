use homestand_server::limits::MAX_REQUEST_BYTES;
use reqwest::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::account::PopulatedAccount;
use super::is_refusal;
use super::operations::{SampleRequest, list_operations};
use crate::support::TestResponse;

fn build_requests_with_body(account: &PopulatedAccount) -> Vec<SampleRequest> {
    let requests = list_operations()
        .into_iter()
        .map(|operation| operation.build_request(account));
    requests.filter(|request| request.body.is_some()).collect()
}

async fn assert_body_is_refused(pool: &PgPool, bodies: &[&[u8]], expected: StatusCode) {
    let account = PopulatedAccount::create(pool).await;
    for request in build_requests_with_body(&account) {
        for body in bodies {
            let builder = request
                .build_without_body(&account.fixture.client)
                .body(body.to_vec());
            let response = TestResponse::receive(builder).await;
            assert_eq!(response.status, expected, "{request:?}");
            assert!(response.json()["message"].is_string());
        }
    }
}

async fn assert_values_are_refused(
    pool: &PgPool,
    is_target: fn(&Value) -> bool,
    replacements: &[Value],
) {
    let account = PopulatedAccount::create(pool).await;
    for request in build_requests_with_body(&account) {
        for replacement in replacements {
            for request in request.replace_each_value(is_target, replacement) {
                let response = request.send(&account.fixture.client).await;
                assert!(is_refusal(&response), "{request:?}: {response:?}");
            }
        }
    }
}

#[sqlx::test]
async fn malformed_json_is_400(pool: PgPool) {
    assert_body_is_refused(
        &pool,
        &[b"{", b"not json", b"{\"\xff\": 1}"],
        StatusCode::BAD_REQUEST,
    )
    .await;
}

#[sqlx::test]
async fn oversized_body_is_413(pool: PgPool) {
    let body = vec![b' '; MAX_REQUEST_BYTES + 1];

    assert_body_is_refused(&pool, &[&body], StatusCode::PAYLOAD_TOO_LARGE).await;
}

#[sqlx::test]
async fn value_of_wrong_type_is_refused(pool: PgPool) {
    assert_values_are_refused(&pool, |_| true, &[json!(1.5), json!({ "unknownKey": 1 })]).await;
}

#[sqlx::test]
async fn number_out_of_range_is_refused(pool: PgPool) {
    let numbers = [json!(-1), json!(i32::MAX), json!(u64::MAX), json!(1e300)];

    assert_values_are_refused(&pool, Value::is_number, &numbers).await;
}

#[sqlx::test]
async fn text_with_nul_or_over_limit_is_refused(pool: PgPool) {
    let texts = [json!("a\0b"), json!("a".repeat(2001))];

    assert_values_are_refused(&pool, Value::is_string, &texts).await;
}

#[sqlx::test]
async fn timestamp_out_of_range_is_refused(pool: PgPool) {
    let is_timestamp = |value: &Value| {
        value
            .as_str()
            .is_some_and(|text| text.ends_with('Z') && text.contains(':'))
    };
    let timestamps = [
        json!("-9999-01-01T00:00:00Z"),
        json!("+262000-01-01T00:00:00Z"),
    ];

    assert_values_are_refused(&pool, is_timestamp, &timestamps).await;
}

#[sqlx::test]
async fn malformed_path_parameter_is_4xx(pool: PgPool) {
    let account = PopulatedAccount::create(&pool).await;

    for operation in list_operations()
        .iter()
        .filter(|operation| operation.path.contains('{'))
    {
        for parameter in ["1", "%00", "%ff"] {
            let path = operation
                .path
                .replace("{id}", parameter)
                .replace("{slug}", parameter);
            let request = SampleRequest {
                path,
                ..operation.build_request(&account)
            };

            let response = request.send(&account.fixture.client).await;

            assert!(
                response.status.is_client_error(),
                "{request:?}: {response:?}"
            );
        }
    }
}
