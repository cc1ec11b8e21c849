//! The position of a client in an account's history.

use std::fmt;

use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Cursor {
    /// Changes when the database is restored, which makes versions incomparable.
    pub epoch: Uuid,
    pub sync_version: i64,
}

impl Cursor {
    pub fn parse(text: &str) -> Option<Self> {
        let (epoch, sync_version) = text.split_once('.')?;
        Some(Self {
            epoch: epoch.parse().ok()?,
            sync_version: sync_version.parse().ok()?,
        })
    }

    /// Whether the history that ends at `current` contains this cursor.
    pub fn is_ancestor_of(&self, current: &Self) -> bool {
        self.epoch == current.epoch && (0..=current.sync_version).contains(&self.sync_version)
    }
}

impl fmt::Display for Cursor {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}.{}", self.epoch.simple(), self.sync_version)
    }
}
