use homestand_server::database::connect_and_migrate;
use sqlx::PgPool;

use crate::support::execute_sql;

#[sqlx::test]
async fn query_planned_on_an_empty_table_uses_its_index(pool: PgPool) {
    execute_sql(&pool, "ANALYZE tickets").await;
    let options = (*pool.connect_options()).clone();
    let server_pool = connect_and_migrate(options).await.unwrap();

    let plan: Vec<String> =
        sqlx::query_scalar("EXPLAIN SELECT * FROM tickets WHERE id = (SELECT gen_random_uuid())")
            .fetch_all(&server_pool)
            .await
            .unwrap();

    server_pool.close().await;
    assert!(plan.concat().contains("tickets_pkey"), "{plan:?}");
}
