//! The secret part of a link's address.

use rand::distr::{Alphanumeric, SampleString};

/// About 95 bits.
const SLUG_LENGTH: usize = 16;

pub fn generate_slug() -> String {
    Alphanumeric.sample_string(&mut rand::rng(), SLUG_LENGTH)
}

pub fn is_valid_slug(text: &str) -> bool {
    text.len() == SLUG_LENGTH && text.bytes().all(|byte| byte.is_ascii_alphanumeric())
}
