//! Sign-in, sessions and account deletion.

mod code;
mod email;
mod handlers;
pub mod keys;
pub mod mailer;
mod password;
mod rate_limit;
pub mod session;

pub use handlers::create_router;
