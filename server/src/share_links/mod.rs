//! Public, read-only links to a season's inventory sheet.

mod handlers;
pub mod model;
pub mod queries;
pub mod slug;

pub use handlers::create_router;
