//! Normalized e-mail addresses.

use lettre::Address;
use lettre::message::Mailbox;

use crate::error::{ApiError, ApiResult};

const MAX_EMAIL_BYTES: usize = 254;

/// Returns the trimmed, lowercase address, which is the form that identifies an account.
pub fn parse_email(input: &str) -> ApiResult<Address> {
    let email = input.trim().to_lowercase();
    // `Mailbox` applies the stricter grammar of a header, but also accepts a display name.
    Some(&email)
        .filter(|email| email.len() <= MAX_EMAIL_BYTES)
        .and_then(|email| email.parse::<Mailbox>().ok())
        .map(|mailbox| mailbox.email)
        .filter(|address| address.to_string() == email && address.domain().contains('.'))
        .ok_or_else(|| {
            ApiError::invalid_field("email", "Enter an e-mail address like name@example.com.")
        })
}
