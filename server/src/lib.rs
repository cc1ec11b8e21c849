//! The Homestand API server.

pub mod error;
pub mod events;
pub mod inventory_sheets;
pub mod openapi;
pub mod profile;
pub mod reminders;
pub mod seasons;
pub mod share_links;
pub mod sync;
pub mod teams;
pub mod tickets;
