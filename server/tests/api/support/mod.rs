mod app;
mod client;
mod database;
pub mod fixtures;
pub mod links;
pub mod logs;
mod smtp;

pub use app::TestApp;
pub use client::{TestClient, TestResponse};
pub use database::{execute_sql, list_non_empty_tables};
