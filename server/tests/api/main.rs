//! Tests that drive the real router over HTTP, each against its own PostgreSQL database.

mod all_routes;
mod auth;
mod database;
mod errors;
mod events;
mod generated_files;
mod inventory_sheets;
mod jobs;
mod middleware;
mod process;
mod profile;
mod reminders;
mod schedule;
mod seasons;
mod share_links;
mod support;
mod sync;
mod teams;
mod tickets;
mod websocket;
