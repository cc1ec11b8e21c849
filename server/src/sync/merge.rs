//! Last-write-wins merging of field groups.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::model::{EditOutcome, EditResult, FieldGroup};

/// New values for one field group of a `Row`.
pub trait GroupEdit<Row> {
    const GROUP: FieldGroup;

    fn updated_at(&self) -> DateTime<Utc>;

    /// Returns the row's timestamp of this group.
    fn stored_timestamp_mut(row: &mut Row) -> &mut DateTime<Utc>;

    /// Writes the group's values, but not its timestamp.
    fn write_values(&self, row: &mut Row);

    /// Returns the outcome if `row` rules the edit out whatever its timestamp.
    fn find_rejection(&self, _row: &Row) -> Option<EditOutcome> {
        None
    }
}

/// What happened to the field groups of one edit.
#[derive(Default)]
pub struct MergeReport {
    pub(super) rejections: Vec<(FieldGroup, EditOutcome)>,
    /// The groups whose values and timestamp were both already stored.
    pub(super) replayed_groups: Vec<FieldGroup>,
    is_creation_conflict: bool,
}

impl MergeReport {
    /// Reports a row that was not created because another one has the same unique key.
    pub fn creation_conflict() -> Self {
        Self {
            is_creation_conflict: true,
            ..Self::default()
        }
    }

    /// Applies `edit` to `row` if it is newer than the stored group; a tie keeps the stored values.
    pub fn merge_group<Row: Clone + PartialEq, Edit: GroupEdit<Row>>(
        &mut self,
        row: &mut Row,
        edit: Option<&Edit>,
    ) {
        let Some(edit) = edit else { return };
        if let Some(outcome) = edit.find_rejection(row) {
            self.rejections.push((Edit::GROUP, outcome));
            return;
        }
        let stored_timestamp = *Edit::stored_timestamp_mut(row);
        if edit.updated_at() > stored_timestamp {
            edit.write_values(row);
            *Edit::stored_timestamp_mut(row) = edit.updated_at();
            return;
        }
        let mut edited_row = row.clone();
        edit.write_values(&mut edited_row);
        if edited_row != *row {
            self.rejections.push((Edit::GROUP, EditOutcome::Superseded));
        } else if edit.updated_at() == stored_timestamp {
            self.replayed_groups.push(Edit::GROUP);
        }
    }

    fn get_outcome(&self) -> EditOutcome {
        let has_conflict = self
            .rejections
            .iter()
            .any(|(_, outcome)| *outcome == EditOutcome::Conflict);
        if has_conflict || self.is_creation_conflict {
            EditOutcome::Conflict
        } else if self.rejections.is_empty() {
            EditOutcome::Applied
        } else {
            EditOutcome::Superseded
        }
    }

    pub fn into_result(self, id: Uuid) -> EditResult {
        EditResult {
            id,
            result: self.get_outcome(),
            rejected_groups: self
                .rejections
                .into_iter()
                .map(|(group, _)| group)
                .collect(),
            error: None,
        }
    }
}
