//! The games of a season.

mod creation;
mod editor;
mod groups;
mod handlers;
pub mod model;
pub mod queries;
mod validation;

pub use handlers::create_router;
