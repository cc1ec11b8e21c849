//! The layout of a sheet with no column beyond a buyer's: games by month, with seats merged.

use chrono::Datelike;

use super::format::{format_cents, format_seats, format_ticket_count};
use super::model::{InventorySheet, SheetEvent, SheetValue};
use crate::share_links::model::{RowFilter, SheetColumn};

const LISTING_COLUMNS: [SheetColumn; 8] = [
    SheetColumn::Date,
    SheetColumn::Time,
    SheetColumn::Opponent,
    SheetColumn::HomeAway,
    SheetColumn::Section,
    SheetColumn::Row,
    SheetColumn::Seat,
    SheetColumn::ListPrice,
];

type Row = [Option<SheetValue>];

pub struct ListingMonth<'a> {
    pub title: String,
    pub entries: Vec<ListingEntry<'a>>,
}

/// The tickets of one game whose visible values match, apart from the seat.
pub struct ListingEntry<'a> {
    pub event: &'a SheetEvent,
    pub matchup: String,
    pub event_details: Vec<&'a str>,
    pub tickets: String,
    pub price: String,
    pub is_price_per_seat: bool,
}

fn get_value<'a>(
    sheet: &InventorySheet,
    row: &'a Row,
    column: SheetColumn,
) -> Option<&'a SheetValue> {
    row[sheet.find_column_index(column)?].as_ref()
}

fn get_text<'a>(sheet: &InventorySheet, row: &'a Row, column: SheetColumn) -> Option<&'a str> {
    match get_value(sheet, row, column)? {
        SheetValue::Text(text) => Some(text),
        _ => None,
    }
}

fn list_event_details<'a>(sheet: &InventorySheet, row: &'a Row) -> Vec<&'a str> {
    let time = get_text(sheet, row, SheetColumn::Time)
        .map(|time| if time == "TBD" { "Time TBD" } else { time });
    let site = get_text(sheet, row, SheetColumn::HomeAway)
        .and_then(|site| (site == "Neutral").then_some("Neutral site"));
    time.into_iter().chain(site).collect()
}

/// Formats as `Seats 7–8`, or as `2 tickets` when the seat column is hidden.
fn format_tickets(sheet: &InventorySheet, rows: &[&Row]) -> String {
    let seats: Option<Vec<_>> = rows
        .iter()
        .map(|row| get_text(sheet, row, SheetColumn::Seat))
        .collect();
    seats.map_or_else(
        || format_ticket_count(rows.len()),
        |seats| format_seats(&seats),
    )
}

fn build_entry<'a>(
    sheet: &InventorySheet,
    event: &'a SheetEvent,
    rows: &[&'a Row],
) -> ListingEntry<'a> {
    let preposition = match get_text(sheet, rows[0], SheetColumn::HomeAway) {
        None => "",
        Some("Away") => "at ",
        Some(_) => "vs ",
    };
    let list_price = get_value(sheet, rows[0], SheetColumn::ListPrice);
    ListingEntry {
        event,
        matchup: format!("{preposition}{}", event.get_short_opponent()),
        event_details: list_event_details(sheet, rows[0]),
        tickets: format_tickets(sheet, rows),
        price: match list_price {
            Some(SheetValue::Cents(cents)) => format_cents(*cents).replace(".00", ""),
            _ if sheet.row_filter == RowFilter::Available => "Ask".to_owned(),
            _ => "–".to_owned(),
        },
        is_price_per_seat: list_price.is_some() && rows.len() > 1,
    }
}

/// Within a game, only the list price and the seat can differ between rows.
fn merge_rows<'a>(sheet: &InventorySheet, event: &'a SheetEvent) -> Vec<ListingEntry<'a>> {
    let get_price = |row| get_value(sheet, row, SheetColumn::ListPrice);
    let mut groups: Vec<Vec<&Row>> = Vec::new();
    for row in &event.rows {
        match groups
            .iter_mut()
            .find(|group| get_price(group[0]) == get_price(row))
        {
            Some(group) => group.push(row),
            None => groups.push(vec![row]),
        }
    }
    groups
        .iter()
        .map(|rows| build_entry(sheet, event, rows))
        .collect()
}

/// Returns `None` for a sheet that has a column which the listing cannot show.
pub fn build_listing(sheet: &InventorySheet) -> Option<Vec<ListingMonth<'_>>> {
    if !sheet
        .columns
        .iter()
        .all(|column| LISTING_COLUMNS.contains(column))
    {
        return None;
    }
    let months = sheet
        .events
        .chunk_by(|event, next_event| event.date.with_day(1) == next_event.date.with_day(1))
        .map(|events| ListingMonth {
            title: events[0].date.format("%B %Y").to_string(),
            entries: events
                .iter()
                .flat_map(|event| merge_rows(sheet, event))
                .collect(),
        });
    Some(months.collect())
}
