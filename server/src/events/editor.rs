//! Applies event edits in memory, so that the query count does not depend on the batch size.

use chrono::NaiveTime;
use sqlx::PgPool;
use uuid::Uuid;

use super::creation::EventFactory;
use super::model::{Event, EventCreation, EventEdit, PurchaseGroup, PurchaseType, ScheduleGroup};
use super::queries::{find_events, save_events};
use crate::database::collect_column;
use crate::error::{ApiError, ApiResult};
use crate::sync::batch::{BatchItem, ItemReport, apply_items, list_parsed_edits};
use crate::sync::merge::MergeReport;
use crate::sync::transaction::WriteTransaction;
use crate::sync::working_set::WorkingSet;
use crate::teams::catalog::validate_team_id;
use crate::tickets::queries::{clear_future_attendance, save_tickets};
use crate::validation::{validate_amount, validate_field, validate_required_text, validate_text};

pub async fn apply_event_edits(
    pool: &PgPool,
    account_id: Uuid,
    items: Vec<BatchItem<EventEdit>>,
) -> ApiResult<Vec<ItemReport>> {
    let ids = collect_column(&items, |item| item.id);
    let creations: Vec<_> = list_parsed_edits(&items)
        .filter_map(|edit| edit.create.as_ref())
        .collect();
    let mut transaction = WriteTransaction::begin(pool, account_id).await?;
    let stored_events = find_events(&mut transaction, account_id, &ids).await?;
    let mut events = WorkingSet::new(stored_events, |event| event.id);
    let mut factory = EventFactory::load(&mut transaction, &ids, &creations).await?;

    let reports = apply_items(items, |id, edit| {
        apply_edit(&mut events, &mut factory, id, edit)
    });

    let changed_events = events.into_changed_rows();
    if !changed_events.is_empty() {
        save_events(&mut transaction, &changed_events).await?;
        save_tickets(&mut transaction, &factory.new_tickets).await?;
        clear_future_attendance(&mut transaction, &changed_events).await?;
        transaction.commit().await?;
    }
    Ok(reports)
}

fn apply_edit(
    events: &mut WorkingSet<Event>,
    factory: &mut EventFactory,
    id: Uuid,
    edit: &EventEdit,
) -> ApiResult<MergeReport> {
    edit.create.as_ref().map(validate_creation).transpose()?;
    edit.schedule.as_ref().map(validate_schedule).transpose()?;
    edit.purchase.as_ref().map(validate_purchase).transpose()?;
    let mut event = match events.get(id) {
        Some(event) => event.clone(),
        None => factory.create_event(id, edit)?,
    };
    if edit.schedule.is_some() && !event.manual {
        let message = "This game follows the team’s schedule, so its details can’t be changed.";
        return Err(ApiError::invalid_field("schedule", message));
    }
    let mut report = MergeReport::default();
    report.merge_group(&mut event, edit.schedule.as_ref());
    report.merge_group(&mut event, edit.purchase.as_ref());
    events.insert(id, event);
    Ok(report)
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
