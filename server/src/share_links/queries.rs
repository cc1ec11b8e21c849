//! Share link queries.

use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{RowFilter, ShareLink, ShareLinkSettings, SheetColumn};
use super::slug::generate_slug;
use crate::error::{ApiError, ApiResult};
use crate::sync::transaction::WriteTransaction;

pub async fn count_other_active_links(
    transaction: &mut WriteTransaction,
    season_id: Uuid,
    link_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM share_links
           WHERE season_id = $1 AND id <> $2 AND NOT revoked"#,
        season_id,
        link_id,
    )
    .fetch_one(transaction.connection())
    .await
}

/// Returns the season of an active link of the account.
pub async fn find_season_id(
    transaction: &mut WriteTransaction,
    link_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT season_id FROM share_links WHERE id = $1 AND account_id = $2 AND NOT revoked",
        link_id,
        transaction.account_id,
    )
    .fetch_optional(transaction.connection())
    .await
}

/// Inserts a link, or replaces its settings and keeps its slug. The account must own `season_id`.
/// Fails with `NotFound` when `link_id` is revoked or belongs to another season.
pub async fn upsert_link(
    transaction: &mut WriteTransaction,
    link_id: Uuid,
    season_id: Uuid,
    settings: &ShareLinkSettings,
    public_base_url: &str,
) -> ApiResult<ShareLink> {
    sqlx::query_as!(
        ShareLink,
        r#"INSERT INTO share_links (id, account_id, season_id, slug, columns, row_filter, time_zone,
                                    private_label, public_message, sync_version)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
           ON CONFLICT (id) DO UPDATE
               SET columns = $5, row_filter = $6, time_zone = $7, private_label = $8,
                   public_message = $9, sync_version = $10
               WHERE share_links.season_id = $3 AND NOT share_links.revoked
           RETURNING id, season_id, slug, $11 || '/s/' || slug AS "url!", columns AS "columns: _",
                     row_filter AS "row_filter: _", time_zone, private_label, public_message,
                     revoked, created_at"#,
        link_id,
        transaction.account_id,
        season_id,
        generate_slug(),
        &settings.columns as &[SheetColumn],
        settings.row_filter as RowFilter,
        settings.time_zone,
        settings.private_label,
        settings.public_message,
        transaction.sync_version,
        public_base_url,
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or(ApiError::NotFound)
}

pub async fn mark_revoked(transaction: &mut WriteTransaction, link_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE share_links SET revoked = true, sync_version = $3 WHERE id = $1 AND account_id = $2",
        link_id,
        transaction.account_id,
        transaction.sync_version,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

pub async fn list_changed_links(
    connection: &mut PgConnection,
    account_id: Uuid,
    since_version: i64,
    public_base_url: &str,
) -> sqlx::Result<Vec<ShareLink>> {
    sqlx::query_as!(
        ShareLink,
        r#"SELECT id, season_id, slug, $3 || '/s/' || slug AS "url!", columns AS "columns: _",
                  row_filter AS "row_filter: _", time_zone, private_label, public_message,
                  revoked, created_at
           FROM share_links WHERE account_id = $1 AND sync_version > $2
           ORDER BY created_at"#,
        account_id,
        since_version,
        public_base_url,
    )
    .fetch_all(connection)
    .await
}
