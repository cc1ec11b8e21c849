//! The record of the reminders that clients plan and deliver.

mod handlers;
mod model;

pub use handlers::create_router;
