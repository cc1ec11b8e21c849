//! Creation of manual events and their tickets.

use std::collections::{HashMap, HashSet};

use uuid::Uuid;

use super::model::{Event, EventCreation, EventEdit, PurchaseGroup, ScheduleGroup};
use super::queries::check_event_limit;
use crate::database::collect_column;
use crate::error::{ApiError, ApiResult};
use crate::seasons::model::Season;
use crate::seasons::queries::find_seasons;
use crate::sync::tombstones::find_unavailable_ids;
use crate::sync::transaction::WriteTransaction;
use crate::tickets::model::Ticket;
use crate::tickets::queries::{check_ticket_limit, count_tickets};

/// Builds the new events of one batch within the account's limits.
#[derive(Default)]
pub struct EventFactory {
    seasons: HashMap<Uuid, Season>,
    event_counts: HashMap<Uuid, usize>,
    stored_ticket_count: usize,
    unavailable_ids: HashSet<Uuid>,
    pub new_tickets: Vec<Ticket>,
}

impl EventFactory {
    pub async fn load(
        transaction: &mut WriteTransaction,
        event_ids: &[Uuid],
        creations: &[&EventCreation],
    ) -> sqlx::Result<Self> {
        if creations.is_empty() {
            return Ok(Self::default());
        }
        let account_id = transaction.account_id;
        let season_ids = collect_column(creations, |creation| creation.season_id);
        let seasons = find_seasons(transaction, account_id, &season_ids).await?;
        let ticket_ids = creations
            .iter()
            .flat_map(|creation| &creation.tickets)
            .map(|ticket| ticket.id);
        let requested_ids: Vec<_> = event_ids.iter().copied().chain(ticket_ids).collect();
        Ok(Self {
            seasons: seasons
                .into_iter()
                .map(|season| (season.id, season))
                .collect(),
            event_counts: count_events_by_season(transaction, &season_ids).await?,
            stored_ticket_count: count_tickets(transaction).await?,
            unavailable_ids: find_unavailable_ids(transaction, &requested_ids).await?,
            new_tickets: Vec::new(),
        })
    }

    /// Returns the event, and adds one ticket per seat of its season to `new_tickets`.
    pub fn create_event(&mut self, id: Uuid, edit: &EventEdit) -> ApiResult<Event> {
        let creation = edit.create.as_ref().ok_or(ApiError::NotFound)?;
        let (Some(schedule), Some(purchase)) = (&edit.schedule, &edit.purchase) else {
            return Err(ApiError::invalid_field(
                "create",
                "create requires schedule and purchase",
            ));
        };
        let season = self
            .seasons
            .get(&creation.season_id)
            .filter(|_| !self.unavailable_ids.contains(&id))
            .ok_or(ApiError::NotFound)?;
        let event_count = self.event_counts.entry(season.id).or_default();
        check_event_limit(*event_count + 1)?;
        check_ticket_limit(self.stored_ticket_count + self.new_tickets.len() + season.seats.len())?;

        *event_count += 1;
        self.unavailable_ids.insert(id);
        // Another device may have changed the seats since the client listed its tickets.
        for seat in &season.seats {
            let requested_ticket = creation.tickets.iter().find(|ticket| ticket.seat == *seat);
            let ticket_id = match requested_ticket {
                Some(ticket) if self.unavailable_ids.insert(ticket.id) => ticket.id,
                _ => Uuid::new_v4(),
            };
            self.new_tickets.push(Ticket::new(
                ticket_id,
                id,
                seat.clone(),
                season.face_value_cents,
            ));
        }
        Ok(build_manual_event(id, season.id, schedule, purchase))
    }
}

fn build_manual_event(
    id: Uuid,
    season_id: Uuid,
    schedule: &ScheduleGroup,
    purchase: &PurchaseGroup,
) -> Event {
    Event {
        id,
        season_id,
        source_game_id: None,
        starts_at: schedule.starts_at,
        time_tbd: schedule.time_tbd,
        opponent: schedule.opponent.clone(),
        opponent_team_id: schedule.opponent_team_id.clone(),
        is_home: schedule.is_home,
        is_neutral_site: false,
        venue: schedule.venue.clone(),
        game_type: schedule.game_type,
        manual: true,
        cancelled: schedule.cancelled,
        is_postponed: false,
        source_note: None,
        purchase_type: purchase.purchase_type,
        purchase_cost_cents: purchase.purchase_cost_cents,
        schedule_updated_at: schedule.updated_at,
        purchase_updated_at: purchase.updated_at,
    }
}

async fn count_events_by_season(
    transaction: &mut WriteTransaction,
    season_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, usize>> {
    let rows = sqlx::query!(
        r#"SELECT season_id, count(*) AS "count!" FROM events
           WHERE account_id = $1 AND season_id = ANY($2) GROUP BY season_id"#,
        transaction.account_id,
        season_ids,
    )
    .fetch_all(transaction.connection())
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| (row.season_id, row.count as usize))
        .collect())
}
