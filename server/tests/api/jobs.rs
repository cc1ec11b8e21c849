use homestand_server::jobs::{delete_expired_rows, run_exclusively};
use sqlx::PgPool;

use crate::support::{TestApp, execute_sql, list_non_empty_tables};

#[sqlx::test]
async fn job_is_skipped_only_while_another_instance_runs_it(pool: PgPool) {
    let state = TestApp::spawn(pool).await.state;
    let mut run_count = 0;
    let mut run_counting_job = async || {
        let task = async {
            run_count += 1;
            Ok(())
        };
        run_exclusively(&state, "job", task).await
    };

    run_exclusively(&state, "job", run_counting_job())
        .await
        .unwrap();
    run_counting_job().await.unwrap();

    assert_eq!(run_count, 1);
}

#[sqlx::test]
async fn cleanup_deletes_only_expired_rows(pool: PgPool) {
    let app = TestApp::spawn(pool.clone()).await;
    app.create_authenticated_client().await;
    app.request_code("holder@example.com").await;

    delete_expired_rows(app.state.clone()).await.unwrap();
    assert_eq!(
        list_non_empty_tables(&pool).await,
        ["accounts", "rate_limits", "sessions", "sign_in_codes"]
    );

    execute_sql(
        &pool,
        "UPDATE sessions SET expires_at = now();
         UPDATE sign_in_codes SET expires_at = now();
         UPDATE rate_limits SET expires_at = now()",
    )
    .await;
    delete_expired_rows(app.state).await.unwrap();
    assert_eq!(list_non_empty_tables(&pool).await, ["accounts"]);
}
