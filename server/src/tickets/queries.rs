//! Ticket queries.

use chrono::Utc;
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::Ticket;
use crate::database::collect_column;
use crate::error::{ApiError, ApiResult};
use crate::events::model::Event;
use crate::limits::MAX_TICKETS_PER_ACCOUNT;
use crate::sync::transaction::WriteTransaction;

/// Returns the tickets among `ids` that belong to the account.
pub async fn find_tickets(
    connection: &mut PgConnection,
    account_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Ticket>> {
    // Until statistics catch up with an import, a plain WHERE scans all of the account's tickets.
    sqlx::query_as!(
        Ticket,
        r#"WITH requested AS MATERIALIZED (SELECT * FROM tickets WHERE id = ANY($2))
           SELECT id, event_id, seat, face_value_cents, status AS "status: _", list_price_cents,
                  sold_price_cents, fees_cents, platform, sale_date, is_attendance_planned,
                  attended, is_payout_received, recipient_name, buyer_note, face_value_updated_at,
                  status_details_updated_at, payout_updated_at, recipient_details_updated_at
           FROM requested WHERE account_id = $1"#,
        account_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_event_tickets(
    connection: &mut PgConnection,
    account_id: Uuid,
    event_ids: &[Uuid],
) -> sqlx::Result<Vec<Ticket>> {
    sqlx::query_as!(
        Ticket,
        r#"SELECT id, event_id, seat, face_value_cents, status AS "status: _", list_price_cents,
                  sold_price_cents, fees_cents, platform, sale_date, is_attendance_planned,
                  attended, is_payout_received, recipient_name, buyer_note, face_value_updated_at,
                  status_details_updated_at, payout_updated_at, recipient_details_updated_at
           FROM tickets WHERE account_id = $1 AND event_id = ANY($2)"#,
        account_id,
        event_ids,
    )
    .fetch_all(connection)
    .await
}

/// Orders by event and seat, which makes the compressed response a third smaller.
pub async fn list_changed_tickets(
    connection: &mut PgConnection,
    account_id: Uuid,
    since_version: i64,
) -> sqlx::Result<Vec<Ticket>> {
    sqlx::query_as!(
        Ticket,
        r#"SELECT id, event_id, seat, face_value_cents, status AS "status: _", list_price_cents,
                  sold_price_cents, fees_cents, platform, sale_date, is_attendance_planned,
                  attended, is_payout_received, recipient_name, buyer_note, face_value_updated_at,
                  status_details_updated_at, payout_updated_at, recipient_details_updated_at
           FROM tickets WHERE account_id = $1 AND sync_version > $2
           ORDER BY event_id, seat"#,
        account_id,
        since_version,
    )
    .fetch_all(connection)
    .await
}

/// Inserts or replaces `tickets` in one statement. Ids must be distinct; limits are not checked.
pub async fn save_tickets(
    transaction: &mut WriteTransaction,
    tickets: &[Ticket],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO tickets (
             account_id, sync_version, id, event_id, seat, face_value_cents, status,
             list_price_cents, sold_price_cents, fees_cents, platform, sale_date,
             is_attendance_planned, attended, is_payout_received, recipient_name, buyer_note,
             face_value_updated_at, status_details_updated_at, payout_updated_at,
             recipient_details_updated_at
         )
         SELECT $1, $2, * FROM unnest(
             $3::uuid[], $4::uuid[], $5::text[], $6::integer[], $7::ticket_status[],
             $8::integer[], $9::integer[], $10::integer[], $11::text[], $12::date[],
             $13::boolean[], $14::boolean[], $15::boolean[], $16::text[], $17::text[],
             $18::timestamptz[], $19::timestamptz[], $20::timestamptz[], $21::timestamptz[]
         )
         ON CONFLICT (id) DO UPDATE SET
             sync_version = excluded.sync_version,
             face_value_cents = excluded.face_value_cents,
             status = excluded.status,
             list_price_cents = excluded.list_price_cents,
             sold_price_cents = excluded.sold_price_cents,
             fees_cents = excluded.fees_cents,
             platform = excluded.platform,
             sale_date = excluded.sale_date,
             is_attendance_planned = excluded.is_attendance_planned,
             attended = excluded.attended,
             is_payout_received = excluded.is_payout_received,
             recipient_name = excluded.recipient_name,
             buyer_note = excluded.buyer_note,
             face_value_updated_at = excluded.face_value_updated_at,
             status_details_updated_at = excluded.status_details_updated_at,
             payout_updated_at = excluded.payout_updated_at,
             recipient_details_updated_at = excluded.recipient_details_updated_at
         WHERE tickets.account_id = excluded.account_id",
        transaction.account_id,
        transaction.sync_version,
        collect_column(tickets, |ticket| ticket.id) as _,
        collect_column(tickets, |ticket| ticket.event_id) as _,
        collect_column(tickets, |ticket| &ticket.seat) as _,
        collect_column(tickets, |ticket| ticket.face_value_cents) as _,
        collect_column(tickets, |ticket| ticket.status) as _,
        collect_column(tickets, |ticket| ticket.list_price_cents) as _,
        collect_column(tickets, |ticket| ticket.sold_price_cents) as _,
        collect_column(tickets, |ticket| ticket.fees_cents) as _,
        collect_column(tickets, |ticket| ticket.platform.as_deref()) as _,
        collect_column(tickets, |ticket| ticket.sale_date) as _,
        collect_column(tickets, |ticket| ticket.is_attendance_planned) as _,
        collect_column(tickets, |ticket| ticket.attended) as _,
        collect_column(tickets, |ticket| ticket.is_payout_received) as _,
        collect_column(tickets, |ticket| ticket.recipient_name.as_deref()) as _,
        collect_column(tickets, |ticket| ticket.buyer_note.as_deref()) as _,
        collect_column(tickets, |ticket| ticket.face_value_updated_at) as _,
        collect_column(tickets, |ticket| ticket.status_details_updated_at) as _,
        collect_column(tickets, |ticket| ticket.payout_updated_at) as _,
        collect_column(tickets, |ticket| ticket.recipient_details_updated_at) as _,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// Inserts new `tickets`, unless they would exceed the account's limit.
pub async fn insert_tickets(
    transaction: &mut WriteTransaction,
    tickets: &[Ticket],
) -> ApiResult<()> {
    check_ticket_limit(count_tickets(transaction).await? + tickets.len())?;
    Ok(save_tickets(transaction, tickets).await?)
}

pub async fn count_tickets(transaction: &mut WriteTransaction) -> sqlx::Result<usize> {
    let ticket_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM tickets WHERE account_id = $1"#,
        transaction.account_id
    )
    .fetch_one(transaction.connection())
    .await?;
    Ok(ticket_count as usize)
}

/// Checks the number of tickets that an account would have.
pub fn check_ticket_limit(ticket_count: usize) -> ApiResult<()> {
    if ticket_count > MAX_TICKETS_PER_ACCOUNT {
        let message = format!("An account can have up to {MAX_TICKETS_PER_ACCOUNT} tickets.");
        return Err(ApiError::LimitExceeded(message));
    }
    Ok(())
}

/// Clears `attended` on the tickets of those `events` that have not started.
pub async fn clear_future_attendance(
    transaction: &mut WriteTransaction,
    events: &[Event],
) -> sqlx::Result<()> {
    let now = Utc::now();
    let future_events = events.iter().filter(|event| !event.has_started(now));
    let event_ids: Vec<_> = future_events.map(|event| event.id).collect();
    sqlx::query!(
        "UPDATE tickets SET attended = false, sync_version = $2
         WHERE account_id = $1 AND event_id = ANY($3) AND attended",
        transaction.account_id,
        transaction.sync_version,
        &event_ids,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
