//! Schedule import: the source's client, reconciliation, the import route and the nightly job.

mod handlers;
mod import;
mod model;
pub mod nightly;
mod reconcile;
pub mod source;

pub use handlers::create_router;
