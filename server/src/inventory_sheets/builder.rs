//! Builds a sheet. The app has the same rules in `src/domain/inventory/build-sheet.ts`, and both
//! are tested against `test/inventory-sheet-cases.json`.

use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;

use super::model::{DisplayStatus, InventorySheet, SheetEvent, SheetValue};
use super::records::{EventRecord, SeasonRecord, SheetOptions, TicketRecord};
use super::sale_profits::{SaleProfit, calculate_sale_profits};
use crate::share_links::model::{RowFilter, SheetColumn};

struct RowContext<'a> {
    season: &'a SeasonRecord,
    event: &'a EventRecord,
    date: NaiveDate,
    time: &'a str,
    ticket: &'a TicketRecord,
    profit: Option<SaleProfit>,
    is_attendance_visible: bool,
}

impl RowContext<'_> {
    fn get_value(&self, column: SheetColumn) -> Option<SheetValue> {
        let Self {
            season,
            event,
            ticket,
            ..
        } = self;
        let wrap_text = |text: &str| (!text.is_empty()).then(|| SheetValue::Text(text.to_owned()));
        let wrap_cents = |cents: i32| SheetValue::Cents(cents.into());
        match column {
            SheetColumn::Date => Some(SheetValue::Date(self.date)),
            SheetColumn::Time => wrap_text(self.time),
            SheetColumn::Opponent => wrap_text(&event.opponent),
            SheetColumn::HomeAway => wrap_text(get_home_away_label(event)),
            SheetColumn::Venue => wrap_text(event.venue.as_deref()?),
            SheetColumn::Section => wrap_text(&season.section),
            SheetColumn::Row => wrap_text(&season.row),
            SheetColumn::Seat => wrap_text(&ticket.seat),
            SheetColumn::Status => Some(SheetValue::Status(self.get_visible_status())),
            SheetColumn::FaceValue => ticket.face_value_cents.map(wrap_cents),
            SheetColumn::ListPrice => ticket.list_price_cents.map(wrap_cents),
            SheetColumn::SoldPrice => ticket.sold_price_cents.map(wrap_cents),
            SheetColumn::Fees => ticket.is_sold().then(|| wrap_cents(ticket.fees_cents)),
            SheetColumn::Profit => Some(SheetValue::Cents(self.profit?.cents)),
            SheetColumn::Platform => wrap_text(ticket.platform.as_deref()?),
            SheetColumn::Attended => ticket.attended.then_some(SheetValue::Flag(true)),
            SheetColumn::SaleDate => ticket.sale_date.map(SheetValue::Date),
            SheetColumn::PayoutReceived => ticket
                .is_sold()
                .then_some(SheetValue::Flag(ticket.is_payout_received)),
            SheetColumn::RecipientName => wrap_text(ticket.recipient_name.as_deref()?),
            SheetColumn::BuyerNote => wrap_text(ticket.buyer_note.as_deref()?),
        }
    }

    /// The `Attended` status would disclose a hidden attended column.
    fn get_visible_status(&self) -> DisplayStatus {
        match self.ticket.get_display_status() {
            DisplayStatus::Attended if !self.is_attendance_visible => DisplayStatus::Held,
            status => status,
        }
    }

    fn passes_filter(&self, row_filter: RowFilter, now: DateTime<Tz>) -> bool {
        let Self { event, ticket, .. } = self;
        match row_filter {
            RowFilter::All => true,
            RowFilter::Upcoming => event.is_upcoming(now),
            RowFilter::Available => {
                ticket.is_unsold() && event.is_upcoming(now) && !event.cancelled
            }
            RowFilter::Sold => ticket.is_sold(),
        }
    }
}

fn get_home_away_label(event: &EventRecord) -> &'static str {
    match (event.is_neutral_site, event.is_home) {
        (true, _) => "Neutral",
        (false, true) => "Home",
        (false, false) => "Away",
    }
}

fn get_disruption_label(event: &EventRecord) -> Option<&'static str> {
    if event.cancelled {
        Some("Cancelled")
    } else {
        event.is_postponed.then_some("Postponed")
    }
}

fn format_event_time(event: &EventRecord, time_zone: Tz) -> String {
    if event.time_tbd {
        "TBD".to_owned()
    } else {
        event
            .get_local_start(time_zone)
            .format("%-I:%M %p")
            .to_string()
    }
}

fn calculate_totals(events: &[SheetEvent], column_count: usize) -> Vec<Option<i64>> {
    let mut totals = vec![None; column_count];
    for row in events.iter().flat_map(|event| &event.rows) {
        for (total, value) in totals.iter_mut().zip(row) {
            if let Some(SheetValue::Cents(cents)) = value {
                *total.get_or_insert(0) += cents;
            }
        }
    }
    totals
}

/// Returns the events that have a row, and whether any of the rows has an estimated profit.
fn build_events(
    season: &SeasonRecord,
    options: &SheetOptions,
    now: DateTime<Tz>,
) -> (Vec<SheetEvent>, bool) {
    let SheetOptions {
        columns, time_zone, ..
    } = options;
    let profits = calculate_sale_profits(season);
    let is_attendance_visible = columns.contains(&SheetColumn::Attended);
    let mut purchased_events: Vec<_> = season
        .events
        .iter()
        .filter(|event| event.is_purchased())
        .collect();
    purchased_events.sort_by_cached_key(|event| (event.get_local_start(*time_zone), event.id));

    let mut events = Vec::new();
    let mut has_estimated_profit = false;
    for event in purchased_events {
        let date = event.get_local_start(*time_zone).date();
        let time = &format_event_time(event, *time_zone);
        let mut rows = Vec::new();
        for (seat_index, ticket) in event.tickets.iter().enumerate() {
            let profit = profits.get(&(event.id, seat_index)).copied();
            let context = RowContext {
                season,
                event,
                date,
                time,
                ticket,
                profit,
                is_attendance_visible,
            };
            if context.passes_filter(options.row_filter, now) {
                has_estimated_profit |= profit.is_some_and(|profit| profit.is_estimated);
                rows.push(
                    columns
                        .iter()
                        .map(|&column| context.get_value(column))
                        .collect(),
                );
            }
        }
        if !rows.is_empty() {
            events.push(SheetEvent {
                date,
                opponent: event.opponent.clone(),
                opponent_team: event.opponent_team.clone(),
                disruption_label: get_disruption_label(event),
                rows,
            });
        }
    }
    (events, has_estimated_profit)
}

pub fn build_sheet(
    season: &SeasonRecord,
    options: SheetOptions,
    now: DateTime<Utc>,
) -> InventorySheet {
    let now = now.with_timezone(&options.time_zone);
    let (events, has_estimated_profit) = build_events(season, &options, now);
    let is_visible = |column| options.columns.contains(&column);
    let get_visible_text =
        |column, text: &str| (is_visible(column) && !text.is_empty()).then(|| text.to_owned());

    InventorySheet {
        team: season.team.clone(),
        year: season.year,
        section: get_visible_text(SheetColumn::Section, &season.section),
        row: get_visible_text(SheetColumn::Row, &season.row),
        time_zone: get_visible_text(SheetColumn::Time, options.time_zone.name()),
        as_of_date: now.date_naive(),
        totals: calculate_totals(&events, options.columns.len()),
        is_profit_estimated: has_estimated_profit && is_visible(SheetColumn::Profit),
        events,
        public_message: options.public_message,
        row_filter: options.row_filter,
        columns: options.columns,
    }
}
