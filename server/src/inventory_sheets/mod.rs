//! The inventory sheet that a share link shows, as HTML, JSON and CSV.

mod builder;
mod csv_export;
mod fonts;
mod format;
mod handlers;
mod listing;
mod model;
mod page;
mod queries;
mod records;
mod sale_profits;
#[cfg(test)]
mod shared_case_tests;
mod team_color;

pub use handlers::create_router;
