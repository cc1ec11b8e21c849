//! Reminder types.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// What a reminder is about.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "reminder_kind", rename_all = "camelCase")]
pub enum ReminderKind {
    Game,
    Unsold,
    Unpriced,
}

/// A reminder that a client planned.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScheduledReminder {
    pub id: Uuid,
    pub event_id: Uuid,
    #[schema(required)]
    pub ticket_id: Option<Uuid>,
    pub kind: ReminderKind,
    pub fire_at: DateTime<Utc>,
    pub sent: bool,
}
