//! The checks of a ticket edit that need no stored row. They mirror the table's CHECK constraints.

use chrono::Datelike;

use super::model::{StatusDetailsGroup, TicketEdit, TicketStatus};
use crate::error::ApiResult;
use crate::validation::{
    SUPPORTED_YEARS, validate_amount, validate_field, validate_note, validate_range, validate_text,
};

pub fn validate_ticket_edit(edit: &TicketEdit) -> ApiResult<()> {
    if let Some(creation) = &edit.create {
        validate_text("seat", &creation.seat)?;
    }
    if let Some(group) = &edit.face_value {
        validate_amount("faceValueCents", group.face_value_cents)?;
    }
    if let Some(group) = &edit.status_details {
        validate_status_values(group)?;
        validate_status_consistency(group)?;
    }
    if let Some(group) = &edit.recipient_details {
        validate_text("recipientName", group.recipient_name.as_ref())?;
        validate_note("buyerNote", group.buyer_note.as_ref())?;
    }
    Ok(())
}

fn validate_status_values(group: &StatusDetailsGroup) -> ApiResult<()> {
    validate_amount("listPriceCents", group.list_price_cents)?;
    validate_amount("soldPriceCents", group.sold_price_cents)?;
    validate_amount("feesCents", group.fees_cents)?;
    validate_text("platform", group.platform.as_ref())?;
    group.sale_date.map_or(Ok(()), |date| {
        validate_range("saleDate", date.year(), SUPPORTED_YEARS)
    })
}

fn validate_status_consistency(group: &StatusDetailsGroup) -> ApiResult<()> {
    let is_sold = group.status == TicketStatus::Sold;
    let is_listed = group.status == TicketStatus::Listed;
    let is_held = group.status == TicketStatus::Held;
    let is_given = group.status == TicketStatus::Given;
    validate_field(
        "soldPriceCents",
        is_sold == group.sold_price_cents.is_some(),
        "must be set exactly when status is sold",
    )?;
    validate_field(
        "listPriceCents",
        is_sold || is_listed == group.list_price_cents.is_some(),
        "is required when status is listed, and otherwise allowed only when it is sold",
    )?;
    validate_field(
        "feesCents",
        is_sold || group.fees_cents == 0,
        "requires status sold",
    )?;
    validate_field(
        "saleDate",
        is_sold || group.sale_date.is_none(),
        "requires status sold",
    )?;
    validate_field(
        "isAttendancePlanned",
        is_held || !group.is_attendance_planned,
        "requires status held",
    )?;
    validate_field(
        "attended",
        is_held || is_given || !group.attended,
        "requires status held or given",
    )
}
