//! The Homestand API server.

pub mod auth;
pub mod config;
pub mod database;
pub mod error;
pub mod events;
pub mod extract;
pub mod inventory_sheets;
pub mod jobs;
pub mod limits;
pub mod openapi;
pub mod profile;
pub mod reminders;
pub mod router;
pub mod schedule;
pub mod seasons;
pub mod server;
pub mod share_links;
pub mod state;
pub mod sync;
pub mod teams;
pub mod tickets;
pub mod validation;
