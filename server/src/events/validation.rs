//! The checks of an event edit that need no stored row.

use chrono::NaiveTime;

use super::model::{EventCreation, EventEdit, PurchaseGroup, PurchaseType, ScheduleGroup};
use crate::error::ApiResult;
use crate::teams::catalog::validate_team_id;
use crate::validation::{validate_amount, validate_field, validate_required_text, validate_text};

pub fn validate_event_edit(edit: &EventEdit) -> ApiResult<()> {
    edit.create.as_ref().map_or(Ok(()), validate_creation)?;
    edit.schedule.as_ref().map_or(Ok(()), validate_schedule)?;
    edit.purchase.as_ref().map_or(Ok(()), validate_purchase)
}

fn validate_creation(creation: &EventCreation) -> ApiResult<()> {
    creation
        .tickets
        .iter()
        .try_for_each(|ticket| validate_text("seat", &ticket.seat))
}

fn validate_schedule(group: &ScheduleGroup) -> ApiResult<()> {
    validate_required_text("opponent", &group.opponent)?;
    validate_text("venue", group.venue.as_ref())?;
    if let Some(team_id) = &group.opponent_team_id {
        validate_team_id("opponentTeamId", team_id)?;
    }
    validate_field(
        "startsAt",
        !group.time_tbd || group.starts_at.time() == NaiveTime::MIN,
        &format!(
            "must be 00:00 UTC when timeTbd is true, got {}",
            group.starts_at
        ),
    )
}

fn validate_purchase(group: &PurchaseGroup) -> ApiResult<()> {
    validate_amount("purchaseCostCents", group.purchase_cost_cents)?;
    validate_field(
        "purchaseCostCents",
        group.purchase_cost_cents.is_none() || group.purchase_type == PurchaseType::Separate,
        "requires purchaseType separate",
    )
}
