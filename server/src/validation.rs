//! Field checks. `field` is always the camelCase name that keys the response's `fieldErrors`.

use std::fmt::Display;
use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, Utc};
use serde::de::Error;
use serde::{Deserialize, Deserializer};

use crate::error::{ApiError, ApiResult};
use crate::limits::{MAX_AMOUNT_CENTS, MAX_NOTE_LENGTH, MAX_TEXT_LENGTH};

/// The years that PostgreSQL, RFC 3339 and JavaScript all represent.
pub const SUPPORTED_YEARS: RangeInclusive<i32> = 1970..=9999;

/// Rejects `field` with the message "`field` `requirement`" unless `is_valid`.
pub fn validate_field(field: &str, is_valid: bool, requirement: &str) -> ApiResult<()> {
    if is_valid {
        return Ok(());
    }
    Err(ApiError::invalid_field(
        field,
        format!("{field} {requirement}"),
    ))
}

pub fn validate_range<T: PartialOrd + Display>(
    field: &str,
    value: T,
    range: RangeInclusive<T>,
) -> ApiResult<()> {
    if range.contains(&value) {
        return Ok(());
    }
    let (minimum, maximum) = range.into_inner();
    let message = format!("{field} must be between {minimum} and {maximum}, got {value}");
    Err(ApiError::invalid_field(field, message))
}

/// Accepts `i32` or `Option<i32>`.
pub fn validate_amount(field: &str, cents: impl Into<Option<i32>>) -> ApiResult<()> {
    cents.into().map_or(Ok(()), |cents| {
        validate_range(field, cents, 0..=MAX_AMOUNT_CENTS)
    })
}

/// Checks a short text, given as `&String` or `Option<&String>`.
pub fn validate_text<'a>(field: &str, text: impl Into<Option<&'a String>>) -> ApiResult<()> {
    text.into().map_or(Ok(()), |text| {
        validate_characters(field, text, MAX_TEXT_LENGTH)
    })
}

/// Checks a short text that must not be blank.
pub fn validate_required_text(field: &str, text: &str) -> ApiResult<()> {
    validate_field(field, !text.trim().is_empty(), "must not be blank")?;
    validate_characters(field, text, MAX_TEXT_LENGTH)
}

/// Checks a note or a message.
pub fn validate_note(field: &str, note: Option<&String>) -> ApiResult<()> {
    note.map_or(Ok(()), |note| {
        validate_characters(field, note, MAX_NOTE_LENGTH)
    })
}

fn validate_characters(field: &str, text: &str, max_length: usize) -> ApiResult<()> {
    let length = text.chars().count();
    if length > max_length {
        let message = format!("{field} must be at most {max_length} characters, got {length}");
        return Err(ApiError::invalid_field(field, message));
    }
    // PostgreSQL cannot store NUL in a text column.
    validate_field(
        field,
        !text.contains('\0'),
        "must not contain a NUL character",
    )
}

/// Reads a timestamp at the stored precision of milliseconds, so that a replayed edit compares
/// equal to its stored copy.
pub fn deserialize_timestamp<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<DateTime<Utc>, D::Error> {
    let timestamp = DateTime::<Utc>::deserialize(deserializer)?;
    DateTime::from_timestamp_millis(timestamp.timestamp_millis())
        .filter(|timestamp| SUPPORTED_YEARS.contains(&timestamp.year()))
        .ok_or_else(|| {
            D::Error::custom(format!(
                "expected a year in {SUPPORTED_YEARS:?}, got {timestamp}"
            ))
        })
}
