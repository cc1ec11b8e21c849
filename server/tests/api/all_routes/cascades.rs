use reqwest::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use super::account::PopulatedAccount;
use crate::support::list_non_empty_tables;

async fn get_email(account: &PopulatedAccount) -> String {
    account.read_rows().await["profile"]["email"]
        .as_str()
        .unwrap()
        .to_owned()
}

#[sqlx::test]
async fn season_deletion_removes_events_tickets_links_and_reminders(pool: PgPool) {
    let fixture = PopulatedAccount::create(&pool).await.fixture;

    fixture
        .client
        .delete(&format!("/seasons/{}", fixture.season_id))
        .await;

    assert_eq!(
        list_non_empty_tables(&pool).await,
        ["accounts", "rate_limits", "sessions", "tombstones"]
    );
}

#[sqlx::test]
async fn account_deletion_leaves_only_rate_limits(pool: PgPool) {
    let account = PopulatedAccount::create(&pool).await;
    account
        .fixture
        .app
        .request_code(&get_email(&account).await)
        .await;

    account
        .fixture
        .client
        .delete("/account")
        .await
        .assert_status(StatusCode::NO_CONTENT);

    assert_eq!(list_non_empty_tables(&pool).await, ["rate_limits"]);
}

#[sqlx::test]
async fn account_deletion_ends_links_and_every_session(pool: PgPool) {
    let account = PopulatedAccount::create(&pool).await;
    let second_client = account
        .fixture
        .app
        .sign_in(&get_email(&account).await)
        .await;

    account.fixture.client.delete("/account").await;

    second_client
        .get("/sync")
        .await
        .assert_status(StatusCode::UNAUTHORIZED);
    second_client
        .get(&format!("/s/{}", account.slug))
        .await
        .assert_status(StatusCode::GONE);
}

#[sqlx::test]
async fn recreated_account_is_empty_and_has_new_id(pool: PgPool) {
    let account = PopulatedAccount::create(&pool).await;
    let old_profile = account.read_rows().await["profile"].take();
    account.fixture.client.delete("/account").await;

    let client = account
        .fixture
        .app
        .sign_in(old_profile["email"].as_str().unwrap())
        .await;

    let snapshot = client.pull_snapshot().await;
    assert_eq!(snapshot["seasons"], json!([]));
    assert_ne!(snapshot["profile"]["id"], old_profile["id"]);
}
