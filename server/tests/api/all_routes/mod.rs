//! Rules that hold for every route. A new route is covered as soon as it is in the OpenAPI document.

mod account;
mod bad_input;
mod cascades;
mod operations;
mod query_counts;

use reqwest::{Method, StatusCode};
use sqlx::PgPool;

use self::account::PopulatedAccount;
use self::operations::{SampleRequest, list_authenticated_operations, list_operations};
use crate::support::TestResponse;

/// Whether the response, or the first result of a batch, refuses the request.
fn is_refusal(response: &TestResponse) -> bool {
    let item_results = [r#""result":"invalid""#, r#""result":"deleted""#];
    response.status.is_client_error()
        || item_results
            .iter()
            .any(|result| response.text.contains(result))
}

#[test]
fn only_expected_routes_are_public() {
    let operations = list_operations();

    let public_operations = operations
        .iter()
        .filter(|operation| !operation.is_authenticated);

    assert_eq!(
        public_operations
            .map(|operation| &operation.path)
            .collect::<Vec<_>>(),
        [
            "/auth/code",
            "/auth/password",
            "/auth/verify",
            "/health",
            "/s/{slug}",
            "/s/{slug}/sheet.csv",
            "/sync/websocket"
        ]
    );
}

/// The other tests of this module prove nothing for a sample request that is invalid to begin with.
#[sqlx::test]
async fn owner_can_send_every_sample_request(pool: PgPool) {
    let first_account = PopulatedAccount::create(&pool).await;

    for operation in list_authenticated_operations() {
        let account = first_account.create_another().await;
        let request = operation.build_request(&account);

        let response = request.send(&account.fixture.client).await;

        assert!(
            response.status.is_success() && !is_refusal(&response),
            "{request:?}: {response:?}"
        );
    }
}

#[sqlx::test]
async fn request_without_token_is_401(pool: PgPool) {
    let account = PopulatedAccount::create(&pool).await;
    let client = account.fixture.app.create_anonymous_client();

    for operation in list_authenticated_operations() {
        let request = operation.build_request(&account);

        assert_eq!(
            request.send(&client).await.status,
            StatusCode::UNAUTHORIZED,
            "{request:?}"
        );
    }
}

#[sqlx::test]
async fn rows_of_another_account_are_never_read_or_changed(pool: PgPool) {
    let owner = PopulatedAccount::create(&pool).await;
    let rows_before = owner.read_rows().await;
    // An edit's result repeats the id of its request, so ids count only under these keys.
    let private_values = [
        format!(r#""seasonId":"{}""#, owner.fixture.season_id),
        format!(r#""eventId":"{}""#, owner.fixture.event_id),
        r#""packageCostCents":648000"#.to_owned(),
        owner.slug.clone(),
    ];

    for operation in list_authenticated_operations() {
        let other_client = owner.fixture.app.create_authenticated_client().await;
        let request = operation.build_request(&owner);

        let response = request.send(&other_client).await;

        let readable_text = response.text.clone()
            + &other_client.get("/sync").await.text
            + &other_client.get("/reminders").await.text;
        assert!(
            !private_values
                .iter()
                .any(|value| readable_text.contains(value)),
            "{request:?}"
        );
        assert_eq!(owner.read_rows().await, rows_before, "{request:?}");
        if operation.find_resource_id(&owner).is_some() {
            assert_not_found(&request, &response);
        }
    }
}

#[sqlx::test]
async fn deleted_ids_are_not_found(pool: PgPool) {
    let account = PopulatedAccount::create(&pool).await;
    let client = &account.fixture.client;
    client
        .delete(&format!("/seasons/{}", account.fixture.season_id))
        .await;

    for operation in list_authenticated_operations() {
        if operation.find_resource_id(&account).is_some() {
            let request = operation.build_request(&account);

            assert_not_found(&request, &request.send(client).await);
        }
    }
}

/// The answer for an unknown id is 404, or 204 for a DELETE, or `deleted` in a batch.
#[track_caller]
fn assert_not_found(request: &SampleRequest, response: &TestResponse) {
    let is_not_found = match response.status {
        StatusCode::NO_CONTENT => request.method == Method::DELETE,
        StatusCode::OK => response.json()["results"][0]["result"] == "deleted",
        status => status == StatusCode::NOT_FOUND && request.method != Method::DELETE,
    };
    assert!(is_not_found, "{request:?}: {response:?}");
}
