//! Reads the records of a link's sheet in three queries.

use std::collections::HashMap;

use sqlx::PgPool;
use uuid::Uuid;

use super::records::{EventRecord, SeasonRecord, SheetOptions, TicketRecord};
use crate::error::{ApiError, ApiResult};
use crate::events::model::PurchaseType;
use crate::share_links::model::{RowFilter, SheetColumn};
use crate::share_links::slug::is_valid_slug;
use crate::teams::catalog::{find_team, get_team};

async fn list_tickets(pool: &PgPool, season_id: Uuid) -> sqlx::Result<Vec<TicketRecord>> {
    sqlx::query_as!(
        TicketRecord,
        r#"SELECT event_id, seat, face_value_cents, status AS "status: _", list_price_cents,
                  sold_price_cents, fees_cents, platform, sale_date, is_attendance_planned,
                  attended, is_payout_received, recipient_name, buyer_note
           FROM tickets WHERE event_id = ANY(ARRAY(SELECT id FROM events WHERE season_id = $1))"#,
        season_id,
    )
    .fetch_all(pool)
    .await
}

async fn list_events(
    pool: &PgPool,
    season_id: Uuid,
    seats: &[String],
) -> sqlx::Result<Vec<EventRecord>> {
    let event_query = sqlx::query!(
        r#"SELECT id, starts_at, time_tbd, opponent, opponent_team_id, is_home, is_neutral_site,
                  venue, cancelled, is_postponed, purchase_type AS "purchase_type: PurchaseType",
                  purchase_cost_cents
           FROM events WHERE season_id = $1"#,
        season_id,
    );
    let (rows, mut tickets) =
        tokio::try_join!(event_query.fetch_all(pool), list_tickets(pool, season_id))?;

    tickets.sort_by_cached_key(|ticket| seats.iter().position(|seat| *seat == ticket.seat));
    let mut tickets_by_event_id: HashMap<Uuid, Vec<TicketRecord>> = HashMap::new();
    for ticket in tickets {
        tickets_by_event_id
            .entry(ticket.event_id)
            .or_default()
            .push(ticket);
    }

    let events = rows.into_iter().map(|row| EventRecord {
        id: row.id,
        starts_at: row.starts_at,
        time_tbd: row.time_tbd,
        opponent: row.opponent,
        opponent_team: row.opponent_team_id.as_deref().and_then(find_team).cloned(),
        is_home: row.is_home,
        is_neutral_site: row.is_neutral_site,
        venue: row.venue,
        cancelled: row.cancelled,
        is_postponed: row.is_postponed,
        purchase_type: row.purchase_type,
        purchase_cost_cents: row.purchase_cost_cents,
        tickets: tickets_by_event_id.remove(&row.id).unwrap_or_default(),
    });
    Ok(events.collect())
}

/// Fails with `LinkInactive` unless `slug` names an active link.
pub async fn load_link_records(
    pool: &PgPool,
    slug: &str,
) -> ApiResult<(SeasonRecord, SheetOptions)> {
    if !is_valid_slug(slug) {
        return Err(ApiError::LinkInactive);
    }
    let link = sqlx::query!(
        r#"SELECT season_id, columns AS "columns: Vec<SheetColumn>",
                  row_filter AS "row_filter: RowFilter", time_zone, public_message,
                  team_id, year, section, "row", seats, package_cost_cents
           FROM share_links JOIN seasons ON seasons.id = season_id
           WHERE slug = $1 AND NOT revoked"#,
        slug,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::LinkInactive)?;

    let season = SeasonRecord {
        team: get_team(&link.team_id)?.clone(),
        year: link.year,
        section: link.section,
        row: link.row,
        package_cost_cents: link.package_cost_cents,
        events: list_events(pool, link.season_id, &link.seats).await?,
    };
    let options = SheetOptions {
        columns: link.columns,
        row_filter: link.row_filter,
        time_zone: link.time_zone.parse().map_err(ApiError::internal)?,
        public_message: link.public_message,
    };
    Ok((season, options))
}
