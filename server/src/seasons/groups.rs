//! The field groups of a season.

use chrono::{DateTime, Utc};

use super::model::{NetCostGroup, PackageDetailsGroup, Season};
use crate::sync::merge::GroupEdit;
use crate::sync::model::FieldGroup;

impl GroupEdit<Season> for PackageDetailsGroup {
    const GROUP: FieldGroup = FieldGroup::PackageDetails;

    fn updated_at(&self) -> DateTime<Utc> {
        self.updated_at
    }

    fn stored_timestamp_mut(season: &mut Season) -> &mut DateTime<Utc> {
        &mut season.package_details_updated_at
    }

    fn write_values(&self, season: &mut Season) {
        season.section.clone_from(&self.section);
        season.row.clone_from(&self.row);
        season.package_cost_cents = self.package_cost_cents;
        season.face_value_cents = self.face_value_cents;
        season.package_scope = self.package_scope;
        season.includes_preseason = self.includes_preseason;
    }
}

impl GroupEdit<Season> for NetCostGroup {
    const GROUP: FieldGroup = FieldGroup::NetCost;

    fn updated_at(&self) -> DateTime<Utc> {
        self.updated_at
    }

    fn stored_timestamp_mut(season: &mut Season) -> &mut DateTime<Utc> {
        &mut season.net_cost_updated_at
    }

    fn write_values(&self, season: &mut Season) {
        season.net_cost_on = self.net_cost_on;
    }
}
