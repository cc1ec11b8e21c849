mod app;
mod client;
pub mod fixtures;
mod smtp;

pub use app::TestApp;
pub use client::{TestClient, TestResponse};
