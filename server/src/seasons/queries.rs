//! Season queries.

use sqlx::PgConnection;
use uuid::Uuid;

use super::model::Season;

/// Returns the seasons among `ids` that belong to the account.
pub async fn find_seasons(
    connection: &mut PgConnection,
    account_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Season>> {
    sqlx::query_as!(
        Season,
        r#"SELECT id, team_id, league AS "league: _", year, section, "row", seats,
                  package_cost_cents, face_value_cents, package_scope AS "package_scope: _",
                  includes_preseason, net_cost_on, imported_at, created_at,
                  package_details_updated_at, net_cost_updated_at
           FROM seasons WHERE account_id = $1 AND id = ANY($2)"#,
        account_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn find_season(
    connection: &mut PgConnection,
    account_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Season>> {
    Ok(find_seasons(connection, account_id, &[id]).await?.pop())
}

pub async fn list_changed_seasons(
    connection: &mut PgConnection,
    account_id: Uuid,
    since_version: i64,
) -> sqlx::Result<Vec<Season>> {
    sqlx::query_as!(
        Season,
        r#"SELECT id, team_id, league AS "league: _", year, section, "row", seats,
                  package_cost_cents, face_value_cents, package_scope AS "package_scope: _",
                  includes_preseason, net_cost_on, imported_at, created_at,
                  package_details_updated_at, net_cost_updated_at
           FROM seasons WHERE account_id = $1 AND sync_version > $2
           ORDER BY created_at"#,
        account_id,
        since_version,
    )
    .fetch_all(connection)
    .await
}
