//! The games of a season.

pub mod model;
pub mod queries;
