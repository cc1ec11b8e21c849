//! Deletion of tickets, which never removes a sale that the user has not seen.

use std::collections::HashSet;

use uuid::Uuid;

use super::model::{Ticket, TicketStatus};
use crate::database::collect_column;
use crate::error::{ApiError, ApiResult};
use crate::sync::model::EntityType;
use crate::sync::tombstones::insert_tombstones;
use crate::sync::transaction::WriteTransaction;

pub fn check_expected_sales(tickets: &[Ticket], expected_sold_ids: &[Uuid]) -> ApiResult<()> {
    let expected_sold_ids: HashSet<_> = expected_sold_ids.iter().collect();
    let mut sold_tickets = tickets
        .iter()
        .filter(|ticket| ticket.status == TicketStatus::Sold);
    if sold_tickets.any(|ticket| !expected_sold_ids.contains(&ticket.id)) {
        return Err(ApiError::UnexpectedSale);
    }
    Ok(())
}

/// Deletes `tickets`, which must have been read in `transaction`, and leaves their tombstones.
pub async fn delete_tickets(
    transaction: &mut WriteTransaction,
    tickets: &[Ticket],
    expected_sold_ids: &[Uuid],
) -> ApiResult<()> {
    check_expected_sales(tickets, expected_sold_ids)?;
    let ids = collect_column(tickets, |ticket| ticket.id);
    sqlx::query!("DELETE FROM tickets WHERE id = ANY($1)", &ids)
        .execute(transaction.connection())
        .await?;
    Ok(insert_tombstones(transaction, EntityType::Ticket, &ids).await?)
}
