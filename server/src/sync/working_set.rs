//! The rows that a batch edits in memory before one statement saves them.

use std::collections::{HashMap, HashSet};

use uuid::Uuid;

pub struct WorkingSet<Row> {
    rows: HashMap<Uuid, Row>,
    changed_ids: HashSet<Uuid>,
}

impl<Row: PartialEq> WorkingSet<Row> {
    pub fn new(stored_rows: Vec<Row>, get_id: impl Fn(&Row) -> Uuid) -> Self {
        let rows = stored_rows
            .into_iter()
            .map(|row| (get_id(&row), row))
            .collect();
        Self {
            rows,
            changed_ids: HashSet::new(),
        }
    }

    pub fn get(&self, id: Uuid) -> Option<&Row> {
        self.rows.get(&id)
    }

    pub fn insert(&mut self, id: Uuid, row: Row) {
        if self.get(id) != Some(&row) {
            self.rows.insert(id, row);
            self.changed_ids.insert(id);
        }
    }

    pub fn into_changed_rows(mut self) -> Vec<Row> {
        self.changed_ids
            .iter()
            .filter_map(|id| self.rows.remove(id))
            .collect()
    }
}
