//! Batches of edits. A single-row `PUT` is a batch of one item.

use std::any::type_name;
use std::collections::{BTreeMap, HashSet};

use serde::Serialize;
use serde::de::DeserializeOwned;
use serde::de::value::MapDeserializer;
use serde_json::value::RawValue;
use utoipa::openapi::{
    Array, ArrayBuilder, KnownFormat, ObjectBuilder, RefOr, Schema, SchemaFormat, Type,
};
use utoipa::{PartialSchema, ToSchema};
use uuid::Uuid;

use super::merge::MergeReport;
use super::model::{EditOutcome, EditResult};
use crate::error::{ApiError, ApiResult};
use crate::limits::MAX_BATCH_ITEM_COUNT;
use crate::validation::validate_field;

/// The edit of one row, or the reason that it is invalid.
pub struct BatchItem<Edit> {
    pub id: Uuid,
    pub edit: ApiResult<Edit>,
}

/// The outcome of one item. `NotFound` means that the row is deleted; any other error, invalid.
pub struct ItemReport {
    pub id: Uuid,
    pub merge: ApiResult<MergeReport>,
}

/// One result for each item, in the order of the items.
#[derive(Serialize, ToSchema)]
pub struct BatchResponse {
    results: Vec<EditResult>,
}

/// Returns the schema of a batch's `items`, each an `Edit` with an `id`. A derived schema would add
/// the `id` through `allOf`, which no item satisfies when `Edit` refuses unknown keys.
pub fn build_items_schema<Edit: PartialSchema>() -> Array {
    let RefOr::T(Schema::Object(edit)) = Edit::schema() else {
        panic!("{} must have an object schema", type_name::<Edit>());
    };
    let id = ObjectBuilder::new()
        .schema_type(Type::String)
        .format(Some(SchemaFormat::KnownFormat(KnownFormat::Uuid)));
    ArrayBuilder::new()
        .items(ObjectBuilder::from(edit).property("id", id).required("id"))
        .max_items(Some(MAX_BATCH_ITEM_COUNT))
        .build()
}

/// Parses each item on its own, so that a malformed one does not discard the rest.
pub fn parse_batch<Edit: DeserializeOwned>(
    items: &[Box<RawValue>],
) -> ApiResult<Vec<BatchItem<Edit>>> {
    validate_field(
        "items",
        items.len() <= MAX_BATCH_ITEM_COUNT,
        &format!(
            "must have at most {MAX_BATCH_ITEM_COUNT} items, got {}",
            items.len()
        ),
    )?;
    Ok(items.iter().map(|item| parse_item(item)).collect())
}

fn parse_item<Edit: DeserializeOwned>(item: &RawValue) -> BatchItem<Edit> {
    let Some((id, fields)) = split_id(item) else {
        let error = ApiError::invalid_field("id", "each item must be an object with a UUID id");
        return BatchItem {
            id: Uuid::nil(),
            edit: Err(error),
        };
    };
    let deserializer = MapDeserializer::<_, serde_json::Error>::new(fields.into_iter());
    BatchItem {
        id,
        edit: serde_path_to_error::deserialize(deserializer).map_err(ApiError::from),
    }
}

/// Separates `id` by hand, because `#[serde(flatten)]` would disable `deny_unknown_fields`.
fn split_id(item: &RawValue) -> Option<(Uuid, BTreeMap<String, &RawValue>)> {
    let mut fields: BTreeMap<String, &RawValue> = serde_json::from_str(item.get()).ok()?;
    let id = serde_json::from_str(fields.remove("id")?.get()).ok()?;
    Some((id, fields))
}

pub fn list_parsed_edits<Edit>(items: &[BatchItem<Edit>]) -> impl Iterator<Item = &Edit> {
    items.iter().filter_map(|item| item.edit.as_ref().ok())
}

/// Applies the parsed `items` in order.
pub fn apply_items<Edit>(
    items: Vec<BatchItem<Edit>>,
    mut apply_edit: impl FnMut(Uuid, &Edit) -> ApiResult<MergeReport>,
) -> Vec<ItemReport> {
    items
        .into_iter()
        .map(|BatchItem { id, edit }| ItemReport {
            id,
            merge: edit.and_then(|edit| apply_edit(id, &edit)),
        })
        .collect()
}

/// Returns the result of a batch of one item, with a deleted or invalid row as the error.
pub fn into_single_result(mut reports: Vec<ItemReport>) -> ApiResult<EditResult> {
    let ItemReport { id, merge } = reports.pop().ok_or(ApiError::NotFound)?;
    Ok(merge?.into_result(id))
}

impl From<Vec<ItemReport>> for BatchResponse {
    fn from(mut reports: Vec<ItemReport>) -> Self {
        discard_replay_rejections(&mut reports);
        Self {
            results: reports.into_iter().map(create_item_result).collect(),
        }
    }
}

/// In a replayed batch that edits one group twice, the first edit loses to the stored second one.
/// The user's last values are stored, so that is not a rejection.
fn discard_replay_rejections(reports: &mut [ItemReport]) {
    let mut replayed_later = HashSet::new();
    for ItemReport { id, merge } in reports.iter_mut().rev() {
        let Ok(merge) = merge else { continue };
        merge
            .rejections
            .retain(|(group, _)| !replayed_later.contains(&(*id, *group)));
        replayed_later.extend(merge.replayed_groups.iter().map(|group| (*id, *group)));
    }
}

fn create_item_result(ItemReport { id, merge }: ItemReport) -> EditResult {
    let (result, error) = match merge {
        Ok(merge) => return merge.into_result(id),
        Err(ApiError::NotFound) => (EditOutcome::Deleted, None),
        Err(error) => (EditOutcome::Invalid, Some(error.to_body())),
    };
    EditResult {
        id,
        result,
        rejected_groups: Vec::new(),
        error,
    }
}
