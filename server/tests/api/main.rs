//! Tests that drive the real router over HTTP, each against its own PostgreSQL database.

mod auth;
mod events;
mod generated_files;
mod jobs;
mod middleware;
mod process;
mod profile;
mod reminders;
mod schedule;
mod seasons;
mod support;
mod sync;
mod teams;
mod tickets;
mod websocket;
