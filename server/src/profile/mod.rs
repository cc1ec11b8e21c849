//! The account's settings.

mod groups;
mod handlers;
pub mod model;
pub mod queries;

pub use handlers::create_router;
