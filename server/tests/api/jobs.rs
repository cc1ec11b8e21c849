use homestand_server::error::ApiResult;
use homestand_server::jobs::{delete_expired_rows, run_exclusively};
use homestand_server::state::AppState;
use sqlx::PgPool;

use crate::support::{TestApp, execute_sql, list_non_empty_tables};

async fn create_expiring_rows(pool: &PgPool) -> AppState {
    let app = TestApp::spawn(pool.clone()).await;
    app.create_authenticated_client().await;
    app.request_code("holder@example.com").await;
    app.state
}

/// Returns whether the job's task ran.
async fn run_job(state: &AppState) -> ApiResult<bool> {
    let mut has_run = false;
    let task = async {
        has_run = true;
        Ok(())
    };
    run_exclusively(state, "job", task).await?;
    Ok(has_run)
}

#[sqlx::test]
async fn job_is_skipped_while_another_instance_runs_it(pool: PgPool) {
    let state = TestApp::spawn(pool).await.state;
    let mut has_second_run = true;

    let first_task = async {
        has_second_run = run_job(&state).await?;
        Ok(())
    };
    run_exclusively(&state, "job", first_task).await.unwrap();

    assert!(!has_second_run);
}

#[sqlx::test]
async fn finished_job_releases_its_lock(pool: PgPool) {
    let state = TestApp::spawn(pool).await.state;
    run_job(&state).await.unwrap();

    assert!(run_job(&state).await.unwrap());
}

#[sqlx::test]
async fn cleanup_keeps_unexpired_rows(pool: PgPool) {
    let state = create_expiring_rows(&pool).await;

    delete_expired_rows(state).await.unwrap();

    assert_eq!(
        list_non_empty_tables(&pool).await,
        ["accounts", "rate_limits", "sessions", "sign_in_codes"]
    );
}

#[sqlx::test]
async fn cleanup_deletes_expired_rows(pool: PgPool) {
    let state = create_expiring_rows(&pool).await;
    execute_sql(
        &pool,
        "UPDATE sessions SET expires_at = now();
         UPDATE sign_in_codes SET expires_at = now();
         UPDATE rate_limits SET expires_at = now()",
    )
    .await;

    delete_expired_rows(state).await.unwrap();

    assert_eq!(list_non_empty_tables(&pool).await, ["accounts"]);
}
