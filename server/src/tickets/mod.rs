//! The per-ticket record.

pub mod deletion;
mod editor;
mod groups;
mod handlers;
pub mod model;
pub mod queries;
mod validation;

pub use handlers::create_router;
