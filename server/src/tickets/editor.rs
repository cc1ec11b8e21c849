//! Applies ticket edits in memory, so that the query count does not depend on the batch size.

use std::collections::{HashMap, HashSet};

use chrono::Utc;
use sqlx::PgPool;
use uuid::Uuid;

use super::model::{Ticket, TicketCreation, TicketEdit};
use super::queries::{
    check_ticket_limit, count_tickets, find_tickets, list_event_tickets, save_tickets,
};
use super::validation::validate_ticket_edit;
use crate::database::collect_column;
use crate::error::{ApiError, ApiResult};
use crate::events::model::Event;
use crate::events::queries::find_events;
use crate::seasons::model::Season;
use crate::seasons::queries::find_seasons;
use crate::sync::batch::{BatchItem, ItemReport, apply_items, list_parsed_edits};
use crate::sync::merge::MergeReport;
use crate::sync::tombstones::find_unavailable_ids;
use crate::sync::transaction::WriteTransaction;
use crate::sync::working_set::WorkingSet;

pub async fn apply_ticket_edits(
    pool: &PgPool,
    account_id: Uuid,
    items: Vec<BatchItem<TicketEdit>>,
) -> ApiResult<Vec<ItemReport>> {
    let mut transaction = WriteTransaction::begin(pool, account_id).await?;
    let mut editor = TicketEditor::load(&mut transaction, &items).await?;
    let reports = apply_items(items, |id, edit| editor.apply_edit(id, edit));
    let changed_tickets = editor.tickets.into_changed_rows();
    if !changed_tickets.is_empty() {
        save_tickets(&mut transaction, &changed_tickets).await?;
        transaction.commit().await?;
    }
    Ok(reports)
}

struct TicketEditor {
    tickets: WorkingSet<Ticket>,
    /// Loaded only if an edit creates a ticket or sets `attended`.
    events: HashMap<Uuid, Event>,
    /// Loaded only if an edit creates a ticket.
    creation: CreationContext,
}

#[derive(Default)]
struct CreationContext {
    seasons: HashMap<Uuid, Season>,
    unavailable_ids: HashSet<Uuid>,
    /// Pairs of event id and seat.
    occupied_seats: HashSet<(Uuid, String)>,
    ticket_count: usize,
}

impl TicketEditor {
    async fn load(
        transaction: &mut WriteTransaction,
        items: &[BatchItem<TicketEdit>],
    ) -> sqlx::Result<Self> {
        let account_id = transaction.account_id;
        let ids = collect_column(items, |item| item.id);
        let tickets = find_tickets(transaction, account_id, &ids).await?;

        let creations: Vec<_> = list_parsed_edits(items)
            .filter_map(|edit| edit.create.as_ref())
            .collect();
        let mut events = Vec::new();
        if !creations.is_empty() || list_parsed_edits(items).any(TicketEdit::sets_attended) {
            let mut event_ids = collect_column(&tickets, |ticket| ticket.event_id);
            event_ids.extend(creations.iter().map(|creation| creation.event_id));
            events = find_events(transaction, account_id, &event_ids).await?;
        }
        let creation = if creations.is_empty() {
            CreationContext::default()
        } else {
            CreationContext::load(transaction, &ids, &events).await?
        };
        Ok(Self {
            tickets: WorkingSet::new(tickets, |ticket| ticket.id),
            events: events.into_iter().map(|event| (event.id, event)).collect(),
            creation,
        })
    }

    fn apply_edit(&mut self, id: Uuid, edit: &TicketEdit) -> ApiResult<MergeReport> {
        validate_ticket_edit(edit)?;
        let (mut ticket, is_new) = match (self.tickets.get(id), &edit.create) {
            (Some(ticket), _) => (ticket.clone(), false),
            (None, Some(creation)) => (self.build_ticket(id, creation)?, true),
            (None, None) => return Err(ApiError::NotFound),
        };
        if edit.sets_attended() {
            self.check_event_started(ticket.event_id)?;
        }
        if is_new && !self.creation.reserve_seat(&ticket)? {
            return Ok(MergeReport::creation_conflict());
        }

        let mut report = MergeReport::default();
        report.merge_group(&mut ticket, edit.face_value.as_ref());
        // The payout depends on the resulting status, so it must follow `status_details`.
        report.merge_group(&mut ticket, edit.status_details.as_ref());
        report.merge_group(&mut ticket, edit.payout.as_ref());
        report.merge_group(&mut ticket, edit.recipient_details.as_ref());
        self.tickets.insert(id, ticket);
        Ok(report)
    }

    fn build_ticket(&self, id: Uuid, creation: &TicketCreation) -> ApiResult<Ticket> {
        let season = self
            .events
            .get(&creation.event_id)
            .and_then(|event| self.creation.seasons.get(&event.season_id))
            .filter(|_| !self.creation.unavailable_ids.contains(&id))
            .ok_or(ApiError::NotFound)?;
        if !season.seats.contains(&creation.seat) {
            let message = format!("Seat {} is no longer in this season.", creation.seat);
            return Err(ApiError::invalid_field("seat", message));
        }
        Ok(Ticket::new(
            id,
            creation.event_id,
            creation.seat.clone(),
            season.face_value_cents,
        ))
    }

    fn check_event_started(&self, event_id: Uuid) -> ApiResult<()> {
        if self
            .events
            .get(&event_id)
            .is_some_and(|event| event.has_started(Utc::now()))
        {
            return Ok(());
        }
        Err(ApiError::invalid_field(
            "attended",
            "This game hasn’t started yet.",
        ))
    }
}

impl CreationContext {
    async fn load(
        transaction: &mut WriteTransaction,
        ticket_ids: &[Uuid],
        events: &[Event],
    ) -> sqlx::Result<Self> {
        let account_id = transaction.account_id;
        let season_ids = collect_column(events, |event| event.season_id);
        let event_ids = collect_column(events, |event| event.id);
        let seasons = find_seasons(transaction, account_id, &season_ids).await?;
        let tickets = list_event_tickets(transaction, account_id, &event_ids).await?;
        Ok(Self {
            seasons: seasons
                .into_iter()
                .map(|season| (season.id, season))
                .collect(),
            unavailable_ids: find_unavailable_ids(transaction, ticket_ids).await?,
            occupied_seats: tickets
                .into_iter()
                .map(|ticket| (ticket.event_id, ticket.seat))
                .collect(),
            ticket_count: count_tickets(transaction).await?,
        })
    }

    /// Returns false if the seat already has a ticket.
    fn reserve_seat(&mut self, ticket: &Ticket) -> ApiResult<bool> {
        check_ticket_limit(self.ticket_count + 1)?;
        let is_vacant = self
            .occupied_seats
            .insert((ticket.event_id, ticket.seat.clone()));
        self.ticket_count += usize::from(is_vacant);
        Ok(is_vacant)
    }
}
