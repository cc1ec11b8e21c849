//! The connection pool and query helpers.

use std::time::Duration;

use sqlx::PgPool;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};

const MAX_CONNECTION_COUNT: u32 = 10;
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);

/// Connects to the database and applies pending migrations.
pub async fn connect_and_migrate(options: PgConnectOptions) -> sqlx::Result<PgPool> {
    let pool = PgPoolOptions::new()
        .max_connections(MAX_CONNECTION_COUNT)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect_with(options)
        .await?;
    sqlx::migrate!().run(&pool).await?;
    Ok(pool)
}

/// Collects one field of every row, as an array parameter for `unnest`.
pub fn collect_column<'a, Row, Value>(
    rows: &'a [Row],
    get_value: impl Fn(&'a Row) -> Value,
) -> Vec<Value> {
    rows.iter().map(get_value).collect()
}
