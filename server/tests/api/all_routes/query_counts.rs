use serde_json::{Value, json};
use sqlx::PgPool;

use super::account::PopulatedAccount;
use super::operations::{Operation, list_operations};
use crate::support::fixtures::{Fixture, build_event_batch, build_face_value, collect_field};
use crate::support::logs::count_queries;

const SMALL_ROW_COUNT: u32 = 2;
const LARGE_ROW_COUNT: u32 = 30;

async fn count_put_queries(fixture: &Fixture, path: &str, body: Value) -> usize {
    count_queries(async {
        fixture.client.put(path, body).await.expect_ok();
    })
    .await
}

#[sqlx::test]
async fn query_count_is_independent_of_stored_row_count(pool: PgPool) {
    let first_account = PopulatedAccount::create(&pool).await;
    let reads_or_writes_rows =
        |operation: &Operation| operation.is_authenticated || operation.path.starts_with("/s/");

    for operation in list_operations().into_iter().filter(reads_or_writes_rows) {
        let mut query_counts = Vec::new();
        for row_count in [SMALL_ROW_COUNT, LARGE_ROW_COUNT] {
            let account = first_account.create_another().await;
            account.add_rows(row_count).await;
            let request = operation.build_request(&account);
            let send_request = async {
                assert!(
                    request
                        .send(&account.fixture.client)
                        .await
                        .status
                        .is_success()
                )
            };
            query_counts.push(count_queries(send_request).await);
        }

        assert_ne!(query_counts[0], 0);
        assert_eq!(
            query_counts[0], query_counts[1],
            "{} {}",
            operation.method, operation.path
        );
    }
}

#[sqlx::test]
async fn query_count_is_independent_of_event_batch_size(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let count_for_size = |size| {
        count_put_queries(
            &fixture,
            "/events",
            build_event_batch(fixture.season_id, size),
        )
    };

    assert_eq!(count_for_size(1).await, count_for_size(50).await);
}

#[sqlx::test]
async fn query_count_is_independent_of_ticket_batch_size(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture
        .client
        .put("/events", build_event_batch(fixture.season_id, 50))
        .await
        .expect_ok();
    let ids = collect_field(&fixture.client.pull_snapshot().await["tickets"], "id");
    let count_for_ids = |ids: &[Value]| {
        let build_item = |id| json!({ "id": id, "faceValue": build_face_value(1, 8000) });
        count_put_queries(
            &fixture,
            "/tickets",
            json!({ "items": ids.iter().map(build_item).collect::<Value>() }),
        )
    };

    assert_eq!(
        count_for_ids(&ids[..1]).await,
        count_for_ids(&ids[1..]).await
    );
}

#[sqlx::test]
async fn pull_with_current_cursor_runs_one_query(pool: PgPool) {
    let client = Fixture::create(pool).await.client;
    let snapshot = client.pull_snapshot().await;

    let query_count = count_queries(async {
        client.pull_since(&snapshot).await;
    })
    .await;

    assert_eq!(query_count, 1);
}
