//! The per-ticket record.

pub mod model;
pub mod queries;
