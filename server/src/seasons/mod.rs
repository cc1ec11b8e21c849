//! Seasons and their seat lists.

pub mod creation;
mod editor;
mod groups;
mod handlers;
pub mod model;
pub mod queries;

pub use handlers::create_router;
