//! The public pages. Askama escapes every value that a template writes.

use std::collections::BTreeSet;

use askama::Template;

use super::format::{
    format_cents, format_season_year, format_ticket_count, format_time_zone, get_column_label,
    get_status_label,
};
use super::listing::{ListingMonth, build_listing};
use super::model::{InventorySheet, SheetValue};
use super::team_color::get_background_color;
use crate::share_links::model::{RowFilter, SheetColumn};

/// Shown last, so that a phone shows the columns that differ by ticket without scrolling.
const EVENT_DETAIL_COLUMNS: [SheetColumn; 5] = [
    SheetColumn::Time,
    SheetColumn::HomeAway,
    SheetColumn::Venue,
    SheetColumn::Section,
    SheetColumn::Row,
];

#[derive(Template)]
#[template(path = "inactive_link.html")]
pub struct InactiveLinkPage<'a> {
    pub style_nonce: &'a str,
}

#[derive(Template)]
#[template(path = "sheet.html")]
pub struct SheetPage<'a> {
    sheet: &'a InventorySheet,
    slug: &'a str,
    style_nonce: &'a str,
    listing: Option<Vec<ListingMonth<'a>>>,
    /// The table's columns after the fixed date and opponent.
    detail_columns: Vec<DetailColumn>,
}

struct DetailColumn {
    index: usize,
    label: &'static str,
    class: &'static str,
    total: Option<i64>,
}

impl DetailColumn {
    fn new(sheet: &InventorySheet, index: usize) -> Self {
        let column = sheet.columns[index];
        let class = match column {
            SheetColumn::FaceValue
            | SheetColumn::ListPrice
            | SheetColumn::SoldPrice
            | SheetColumn::Fees => "amount",
            SheetColumn::Profit => "amount profit",
            SheetColumn::BuyerNote => "note",
            _ => "",
        };
        Self {
            index,
            label: get_column_label(column),
            class,
            total: sheet.totals[index],
        }
    }
}

impl<'a> SheetPage<'a> {
    pub fn new(sheet: &'a InventorySheet, slug: &'a str, style_nonce: &'a str) -> Self {
        let mut indexes: Vec<_> = (0..sheet.columns.len())
            .filter(|&index| !SheetColumn::REQUIRED.contains(&sheet.columns[index]))
            .collect();
        indexes.sort_by_key(|&index| EVENT_DETAIL_COLUMNS.contains(&sheet.columns[index]));
        let detail_columns = indexes
            .iter()
            .map(|&index| DetailColumn::new(sheet, index))
            .collect();
        Self {
            sheet,
            slug,
            style_nonce,
            listing: build_listing(sheet),
            detail_columns,
        }
    }

    fn format_title(&self) -> String {
        format!(
            "{} {} tickets",
            self.sheet.team.name,
            format_season_year(self.sheet)
        )
    }

    /// Formats as `2026–27 · Section 312, Row 4`.
    fn format_subtitle(&self) -> String {
        let year = format_season_year(self.sheet);
        match (&self.sheet.section, &self.sheet.row) {
            (Some(section), Some(row)) => format!("{year} · Section {section}, Row {row}"),
            (Some(section), None) => format!("{year} · Section {section}"),
            (None, Some(row)) => format!("{year} · Row {row}"),
            (None, None) => year,
        }
    }

    fn format_summary(&self) -> String {
        let tickets = format_ticket_count(self.sheet.count_rows());
        match self.sheet.row_filter {
            RowFilter::All => tickets,
            RowFilter::Upcoming => format!("{tickets} to upcoming games"),
            RowFilter::Available => format!("{tickets} available"),
            RowFilter::Sold => format!("{tickets} sold"),
        }
    }

    fn get_empty_title(&self) -> &'static str {
        match self.sheet.row_filter {
            RowFilter::All => "No tickets yet",
            RowFilter::Upcoming => "No upcoming games",
            RowFilter::Available => "No tickets available right now",
            RowFilter::Sold => "No tickets sold yet",
        }
    }

    /// The policy forbids `style` attributes, so each color gets a class.
    fn list_team_colors(&self) -> BTreeSet<String> {
        let entries = self
            .listing
            .iter()
            .flatten()
            .flat_map(|month| &month.entries);
        let opponents = entries.map(|entry| entry.event.opponent_team.as_ref());
        opponents
            .chain([Some(&self.sheet.team)])
            .map(get_background_color)
            .collect()
    }

    fn has_list_price(&self) -> bool {
        self.sheet.columns.contains(&SheetColumn::ListPrice)
    }

    fn has_totals(&self) -> bool {
        self.sheet.totals.iter().any(Option::is_some)
    }
}
