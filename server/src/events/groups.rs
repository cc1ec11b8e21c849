//! The field groups of an event.

use chrono::{DateTime, Utc};

use super::model::{Event, PurchaseGroup, ScheduleGroup};
use crate::sync::merge::GroupEdit;
use crate::sync::model::FieldGroup;

impl GroupEdit<Event> for ScheduleGroup {
    const GROUP: FieldGroup = FieldGroup::Schedule;

    fn updated_at(&self) -> DateTime<Utc> {
        self.updated_at
    }

    fn stored_timestamp_mut(event: &mut Event) -> &mut DateTime<Utc> {
        &mut event.schedule_updated_at
    }

    fn write_values(&self, event: &mut Event) {
        event.starts_at = self.starts_at;
        event.time_tbd = self.time_tbd;
        event.opponent.clone_from(&self.opponent);
        event.opponent_team_id.clone_from(&self.opponent_team_id);
        event.is_home = self.is_home;
        event.venue.clone_from(&self.venue);
        event.game_type = self.game_type;
        event.cancelled = self.cancelled;
    }
}

impl GroupEdit<Event> for PurchaseGroup {
    const GROUP: FieldGroup = FieldGroup::Purchase;

    fn updated_at(&self) -> DateTime<Utc> {
        self.updated_at
    }

    fn stored_timestamp_mut(event: &mut Event) -> &mut DateTime<Utc> {
        &mut event.purchase_updated_at
    }

    fn write_values(&self, event: &mut Event) {
        event.purchase_type = self.purchase_type;
        event.purchase_cost_cents = self.purchase_cost_cents;
    }
}
