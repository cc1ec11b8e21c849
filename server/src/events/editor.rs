//! Applies event edits in memory, so that the query count does not depend on the batch size.

use sqlx::PgPool;
use uuid::Uuid;

use super::creation::EventFactory;
use super::model::{Event, EventEdit};
use super::queries::{find_events, save_events};
use super::validation::validate_event_edit;
use crate::database::collect_column;
use crate::error::{ApiError, ApiResult};
use crate::sync::batch::{BatchItem, ItemReport, apply_items, list_parsed_edits};
use crate::sync::merge::MergeReport;
use crate::sync::transaction::WriteTransaction;
use crate::sync::working_set::WorkingSet;
use crate::tickets::queries::{clear_future_attendance, save_tickets};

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
    validate_event_edit(edit)?;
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
