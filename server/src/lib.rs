//! The Homestand API server.

pub mod auth;
pub mod config;
pub mod database;
pub mod error;
mod events;
mod extract;
mod inventory_sheets;
pub mod jobs;
pub mod limits;
pub mod openapi;
mod profile;
mod reminders;
mod router;
pub mod schedule;
mod seasons;
pub mod server;
mod share_links;
pub mod state;
mod sync;
pub mod teams;
mod tickets;
mod validation;
