//! Sign-in, sessions and account deletion.

mod account_deletion;
mod code;
mod email;
mod handlers;
pub(crate) mod keys;
pub mod mailer;
mod password;
mod rate_limit;
pub(crate) mod session;

pub use handlers::create_router;
