//! Records of deleted rows.

use std::collections::HashSet;

use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{EntityType, Tombstone};
use super::transaction::WriteTransaction;

pub async fn insert_tombstones(
    transaction: &mut WriteTransaction,
    entity_type: EntityType,
    ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO tombstones (account_id, sync_version, entity_type, entity_id)
         SELECT $1, $2, $3, unnest($4::uuid[])",
        transaction.account_id,
        transaction.sync_version,
        entity_type as EntityType,
        ids,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// Returns the `ids` that a new season, event or ticket cannot take: those that the account has
/// deleted, and those that any account uses.
pub async fn find_unavailable_ids(
    transaction: &mut WriteTransaction,
    ids: &[Uuid],
) -> sqlx::Result<HashSet<Uuid>> {
    let unavailable_ids = sqlx::query_scalar!(
        r#"SELECT entity_id AS "id!" FROM tombstones WHERE account_id = $1 AND entity_id = ANY($2)
           UNION ALL SELECT id FROM seasons WHERE id = ANY($2)
           UNION ALL SELECT id FROM events WHERE id = ANY($2)
           UNION ALL SELECT id FROM tickets WHERE id = ANY($2)"#,
        transaction.account_id,
        ids,
    )
    .fetch_all(transaction.connection())
    .await?;
    Ok(unavailable_ids.into_iter().collect())
}

pub(super) async fn list_tombstones(
    connection: &mut PgConnection,
    account_id: Uuid,
    since_version: i64,
) -> sqlx::Result<Vec<Tombstone>> {
    sqlx::query_as!(
        Tombstone,
        r#"SELECT entity_type AS "entity_type: _", entity_id
           FROM tombstones WHERE account_id = $1 AND sync_version > $2"#,
        account_id,
        since_version,
    )
    .fetch_all(connection)
    .await
}
