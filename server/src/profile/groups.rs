//! The field group of a profile.

use chrono::{DateTime, Utc};

use super::model::{Profile, ProfileEdit};
use crate::sync::merge::GroupEdit;
use crate::sync::model::FieldGroup;

impl GroupEdit<Profile> for ProfileEdit {
    const GROUP: FieldGroup = FieldGroup::Profile;

    fn updated_at(&self) -> DateTime<Utc> {
        self.updated_at
    }

    fn stored_timestamp_mut(profile: &mut Profile) -> &mut DateTime<Utc> {
        &mut profile.updated_at
    }

    fn write_values(&self, profile: &mut Profile) {
        profile.reminder_hours = self.reminder_hours;
        profile.action_reminders_on = self.action_reminders_on;
        profile.push_token.clone_from(&self.push_token);
    }
}
