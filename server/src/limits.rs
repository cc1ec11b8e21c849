//! Limits on requests and stored rows.

pub const MAX_REQUEST_BYTES: usize = 4 * 1024 * 1024;
pub const MAX_BATCH_ITEM_COUNT: usize = 500;

pub const MAX_AMOUNT_CENTS: i32 = 10_000_000;
pub const MAX_TEXT_LENGTH: usize = 100;
pub const MAX_NOTE_LENGTH: usize = 2_000;

pub const MAX_SEASONS_PER_ACCOUNT: i64 = 200;
pub const MAX_TICKETS_PER_ACCOUNT: usize = 50_000;
pub const MAX_SEATS_PER_SEASON: usize = 20;
pub const MAX_EVENTS_PER_SEASON: usize = 400;
pub const MAX_ACTIVE_LINKS_PER_SEASON: i64 = 50;
