//! The inventory sheet as a viewer receives it. It holds no id and no value of a hidden column.

use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;

use crate::share_links::model::{RowFilter, SheetColumn};
use crate::teams::model::Team;

/// The stored status of a ticket, with `held` split by its attendance flags.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum DisplayStatus {
    Held,
    Listed,
    Sold,
    Given,
    Unused,
    AttendancePlanned,
    Attended,
}

/// The value of a cell that is not blank.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(untagged)]
pub enum SheetValue {
    Text(String),
    Date(NaiveDate),
    Status(DisplayStatus),
    Cents(i64),
    Flag(bool),
}

/// A game with at least one ticket that passes the row filter.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SheetEvent {
    /// The calendar date in the sheet's time zone.
    pub date: NaiveDate,
    pub opponent: String,
    #[schema(required)]
    pub opponent_team: Option<Team>,
    /// `Cancelled` or `Postponed`.
    #[schema(required)]
    pub disruption_label: Option<&'static str>,
    /// One row per ticket, with one cell per entry of `columns`.
    pub rows: Vec<Vec<Option<SheetValue>>>,
}

/// The visible part of a season's tickets.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InventorySheet {
    pub team: Team,
    pub year: i32,
    /// Null when blank or hidden.
    #[schema(required)]
    pub section: Option<String>,
    /// Null when blank or hidden.
    #[schema(required)]
    pub row: Option<String>,
    #[schema(required)]
    pub public_message: Option<String>,
    /// In display order.
    pub columns: Vec<SheetColumn>,
    pub row_filter: RowFilter,
    /// An IANA time zone name. Null when the time column is hidden.
    #[schema(required)]
    pub time_zone: Option<String>,
    /// The date on which the sheet was built.
    pub as_of_date: NaiveDate,
    pub events: Vec<SheetEvent>,
    /// One entry per entry of `columns`: the sum in cents, or null for a column with no amount.
    pub totals: Vec<Option<i64>>,
    /// Whether a visible profit is based on a fallback cost.
    pub is_profit_estimated: bool,
}

impl InventorySheet {
    pub fn find_column_index(&self, column: SheetColumn) -> Option<usize> {
        self.columns.iter().position(|&visible| visible == column)
    }

    pub fn count_rows(&self) -> usize {
        self.events.iter().map(|event| event.rows.len()).sum()
    }
}

impl SheetEvent {
    pub fn get_short_opponent(&self) -> &str {
        self.opponent_team
            .as_ref()
            .map_or(&self.opponent, |team| &team.short_name)
    }

    pub fn get_opponent_initial(&self) -> String {
        self.opponent
            .chars()
            .take(1)
            .flat_map(char::to_uppercase)
            .collect()
    }
}
