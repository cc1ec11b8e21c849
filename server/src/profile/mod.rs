//! The account's settings.

pub mod model;
pub mod queries;
