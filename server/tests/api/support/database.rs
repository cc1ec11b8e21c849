use sqlx::PgPool;

/// Sets up a state that the API cannot produce on demand, such as an expired row.
pub async fn execute_sql(pool: &PgPool, sql: &'static str) {
    sqlx::raw_sql(sql).execute(pool).await.unwrap();
}

/// Returns the sorted names of the tables that hold a row, except the two that always do.
pub async fn list_non_empty_tables(pool: &PgPool) -> Vec<String> {
    sqlx::query_scalar(
        "SELECT tablename::text FROM pg_tables
         WHERE schemaname = 'public' AND tablename NOT IN ('_sqlx_migrations', 'sync_epoch')
             AND query_to_xml(format('SELECT FROM %I', tablename), true, true, '')::text <> ''
         ORDER BY tablename",
    )
    .fetch_all(pool)
    .await
    .unwrap()
}
