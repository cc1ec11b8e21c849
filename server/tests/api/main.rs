//! Tests that drive the real router over HTTP, each against its own PostgreSQL database.

mod schedule;
mod seasons;
mod support;
