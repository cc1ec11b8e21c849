use axum::response::IntoResponse;
use homestand_server::error::ApiError;
use reqwest::StatusCode;
use sqlx::PgPool;

#[sqlx::test]
async fn constraint_violation_is_422(pool: PgPool) {
    let sql = "INSERT INTO accounts (email, reminder_hours) VALUES ('holder@example.com', 0)";

    let error = sqlx::raw_sql(sql).execute(&pool).await.unwrap_err();

    assert_eq!(
        ApiError::from(error).into_response().status(),
        StatusCode::UNPROCESSABLE_ENTITY
    );
}
