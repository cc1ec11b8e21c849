//! The stored values from which a sheet is built.

use chrono::{DateTime, NaiveDate, NaiveDateTime, Utc};
use chrono_tz::Tz;
use uuid::Uuid;

use super::model::DisplayStatus;
use crate::events::model::PurchaseType;
use crate::share_links::model::{RowFilter, SheetColumn};
use crate::teams::model::Team;
use crate::tickets::model::TicketStatus;

pub struct SheetOptions {
    pub columns: Vec<SheetColumn>,
    pub row_filter: RowFilter,
    pub time_zone: Tz,
    pub public_message: Option<String>,
}

pub struct SeasonRecord {
    pub team: Team,
    pub year: i32,
    pub section: String,
    pub row: String,
    pub package_cost_cents: i32,
    pub events: Vec<EventRecord>,
}

#[cfg_attr(test, derive(serde::Deserialize), serde(rename_all = "camelCase"))]
pub struct EventRecord {
    pub id: Uuid,
    pub starts_at: DateTime<Utc>,
    pub time_tbd: bool,
    pub opponent: String,
    #[cfg_attr(test, serde(skip))]
    pub opponent_team: Option<Team>,
    pub is_home: bool,
    pub is_neutral_site: bool,
    pub venue: Option<String>,
    pub cancelled: bool,
    pub is_postponed: bool,
    pub purchase_type: PurchaseType,
    pub purchase_cost_cents: Option<i32>,
    /// In the order of the season's seats.
    pub tickets: Vec<TicketRecord>,
}

#[cfg_attr(test, derive(serde::Deserialize), serde(rename_all = "camelCase"))]
pub struct TicketRecord {
    pub event_id: Uuid,
    pub seat: String,
    pub face_value_cents: Option<i32>,
    pub status: TicketStatus,
    pub list_price_cents: Option<i32>,
    pub sold_price_cents: Option<i32>,
    pub fees_cents: i32,
    pub platform: Option<String>,
    pub sale_date: Option<NaiveDate>,
    pub is_attendance_planned: bool,
    pub attended: bool,
    pub is_payout_received: bool,
    pub recipient_name: Option<String>,
    pub buyer_note: Option<String>,
}

impl EventRecord {
    /// A TBD event starts at 00:00 local time on its calendar date.
    pub fn get_local_start(&self, time_zone: Tz) -> NaiveDateTime {
        if self.time_tbd {
            self.starts_at.naive_utc()
        } else {
            self.starts_at.with_timezone(&time_zone).naive_local()
        }
    }

    /// A TBD event stays upcoming until its calendar date ends.
    pub fn is_upcoming(&self, now: DateTime<Tz>) -> bool {
        if self.time_tbd {
            now.date_naive() <= self.starts_at.date_naive()
        } else {
            now < self.starts_at
        }
    }

    /// A `NotPurchased` event counts as purchased while any of its tickets is in use.
    pub fn is_purchased(&self) -> bool {
        let is_in_use = |ticket: &TicketRecord| ticket.get_display_status() != DisplayStatus::Held;
        self.purchase_type != PurchaseType::NotPurchased || self.tickets.iter().any(is_in_use)
    }
}

impl TicketRecord {
    pub fn get_display_status(&self) -> DisplayStatus {
        match self.status {
            TicketStatus::Held if self.attended => DisplayStatus::Attended,
            TicketStatus::Held if self.is_attendance_planned => DisplayStatus::AttendancePlanned,
            TicketStatus::Held => DisplayStatus::Held,
            TicketStatus::Listed => DisplayStatus::Listed,
            TicketStatus::Sold => DisplayStatus::Sold,
            TicketStatus::Given => DisplayStatus::Given,
            TicketStatus::Unused => DisplayStatus::Unused,
        }
    }

    pub fn is_sold(&self) -> bool {
        self.status == TicketStatus::Sold
    }

    pub fn is_unsold(&self) -> bool {
        matches!(
            self.get_display_status(),
            DisplayStatus::Held | DisplayStatus::Listed
        )
    }
}
