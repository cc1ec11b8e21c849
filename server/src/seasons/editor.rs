//! Applies a season edit.

use uuid::Uuid;

use super::creation::validate_seats;
use super::model::{Season, SeasonEdit, SeatListEdit};
use super::queries::find_season;
use crate::database::collect_column;
use crate::error::{ApiError, ApiResult};
use crate::events::queries::list_season_events;
use crate::sync::merge::MergeReport;
use crate::sync::transaction::WriteTransaction;
use crate::tickets::deletion::delete_tickets;
use crate::tickets::model::Ticket;
use crate::tickets::queries::{insert_tickets, list_event_tickets};
use crate::validation::{validate_amount, validate_text};

pub async fn apply_season_edit(
    transaction: &mut WriteTransaction,
    id: Uuid,
    edit: &SeasonEdit,
) -> ApiResult<MergeReport> {
    validate_season_edit(edit)?;
    let account_id = transaction.account_id;
    let mut season = find_season(transaction, account_id, id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let mut report = MergeReport::default();
    report.merge_group(&mut season, edit.package_details.as_ref());
    report.merge_group(&mut season, edit.net_cost.as_ref());
    if let Some(seat_list) = &edit.seat_list {
        reconcile_tickets(transaction, &season, seat_list).await?;
        season.seats.clone_from(&seat_list.seats);
    }
    update_season(transaction, &season).await?;
    Ok(report)
}

fn validate_season_edit(edit: &SeasonEdit) -> ApiResult<()> {
    if let Some(group) = &edit.package_details {
        validate_text("section", &group.section)?;
        validate_text("row", &group.row)?;
        validate_amount("packageCostCents", group.package_cost_cents)?;
        validate_amount("faceValueCents", group.face_value_cents)?;
    }
    edit.seat_list
        .as_ref()
        .map_or(Ok(()), |seat_list| validate_seats(&seat_list.seats))
}

/// Deletes the tickets of removed seats and creates those of added seats. A ticket that the user
/// deleted from a remaining seat stays deleted.
async fn reconcile_tickets(
    transaction: &mut WriteTransaction,
    season: &Season,
    seat_list: &SeatListEdit,
) -> ApiResult<()> {
    let account_id = transaction.account_id;
    let events = list_season_events(transaction, account_id, season.id).await?;
    let event_ids = collect_column(&events, |event| event.id);

    let mut removed_tickets = list_event_tickets(transaction, account_id, &event_ids).await?;
    removed_tickets.retain(|ticket| !seat_list.seats.contains(&ticket.seat));
    delete_tickets(
        transaction,
        &removed_tickets,
        &seat_list.expected_sold_ticket_ids,
    )
    .await?;

    let mut added_tickets = Vec::new();
    for seat in seat_list
        .seats
        .iter()
        .filter(|seat| !season.seats.contains(seat))
    {
        added_tickets.extend(event_ids.iter().map(|event_id| {
            Ticket::new(
                Uuid::new_v4(),
                *event_id,
                seat.clone(),
                season.face_value_cents,
            )
        }));
    }
    insert_tickets(transaction, &added_tickets).await
}

async fn update_season(transaction: &mut WriteTransaction, season: &Season) -> sqlx::Result<()> {
    sqlx::query!(
        r#"UPDATE seasons SET
               section = $2, "row" = $3, seats = $4, package_cost_cents = $5, face_value_cents = $6,
               package_scope = $7, includes_preseason = $8, net_cost_on = $9,
               package_details_updated_at = $10, net_cost_updated_at = $11, sync_version = $12
           WHERE id = $1"#,
        season.id,
        season.section,
        season.row,
        &season.seats,
        season.package_cost_cents,
        season.face_value_cents,
        season.package_scope as _,
        season.includes_preseason,
        season.net_cost_on,
        season.package_details_updated_at,
        season.net_cost_updated_at,
        transaction.sync_version,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
