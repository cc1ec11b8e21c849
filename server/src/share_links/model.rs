//! Share link types.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// A column of the inventory sheet, in display order.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "sheet_column", rename_all = "camelCase")]
pub enum SheetColumn {
    Date,
    Time,
    Opponent,
    HomeAway,
    Venue,
    Section,
    Row,
    Seat,
    Status,
    FaceValue,
    ListPrice,
    SoldPrice,
    Fees,
    Profit,
    Platform,
    Attended,
    SaleDate,
    PayoutReceived,
    RecipientName,
    BuyerNote,
}

/// Which tickets the inventory sheet lists.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "row_filter", rename_all = "camelCase")]
pub enum RowFilter {
    All,
    Upcoming,
    Available,
    Sold,
}

/// A public, read-only link to a season's inventory sheet.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShareLink {
    pub id: Uuid,
    pub season_id: Uuid,
    pub slug: String,
    pub url: String,
    pub columns: Vec<SheetColumn>,
    pub row_filter: RowFilter,
    /// An IANA time zone name.
    pub time_zone: String,
    #[schema(required)]
    pub private_label: Option<String>,
    #[schema(required)]
    pub public_message: Option<String>,
    pub revoked: bool,
    pub created_at: DateTime<Utc>,
}
