//! The team catalog.

pub mod catalog;
mod handlers;
pub mod model;

pub use handlers::create_router;
