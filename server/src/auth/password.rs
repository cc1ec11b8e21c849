//! Argon2id password hashing.

use std::ops::RangeInclusive;

use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use argon2::{Argon2, Params};
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult};

const PASSWORD_LENGTHS: RangeInclusive<usize> = 8..=128;

/// An OWASP setting (46 MiB, one pass). The allocator returns blocks of this size to the
/// operating system, whereas it retains the default 19 MiB blocks.
const MEMORY_COST_KIB: u32 = 47_104;

/// Bounds the memory that concurrent sign-ins allocate.
static HASH_PERMITS: Semaphore = Semaphore::const_new(2);

pub fn validate_password(password: &str) -> ApiResult<()> {
    if PASSWORD_LENGTHS.contains(&password.chars().count()) {
        return Ok(());
    }
    let (minimum, maximum) = PASSWORD_LENGTHS.into_inner();
    Err(ApiError::invalid_field(
        "password",
        format!("Use a password of {minimum} to {maximum} characters."),
    ))
}

pub async fn hash_password(password: String) -> ApiResult<String> {
    run_hasher(move |hasher| {
        let hash = hasher
            .hash_password(password.as_bytes())
            .map_err(ApiError::internal)?;
        Ok(hash.to_string())
    })
    .await
}

/// Takes as long without a `stored_hash`, so response times do not reveal which accounts exist.
pub async fn verify_password(password: String, stored_hash: Option<&str>) -> ApiResult<bool> {
    let Some(stored_hash) = stored_hash else {
        return hash_password(password).await.map(|_| false);
    };
    let hash = PasswordHash::new(stored_hash).map_err(ApiError::internal)?;
    run_hasher(move |hasher| Ok(hasher.verify_password(password.as_bytes(), &hash).is_ok())).await
}

async fn run_hasher<T: Send + 'static>(
    operation: impl FnOnce(Argon2) -> ApiResult<T> + Send + 'static,
) -> ApiResult<T> {
    let params = Params::new(MEMORY_COST_KIB, 1, 1, None).map_err(ApiError::internal)?;
    let permit = HASH_PERMITS.acquire().await.map_err(ApiError::internal)?;
    tokio::task::spawn_blocking(move || {
        // The task owns the permit because it outlives a cancelled request.
        let _permit = permit;
        operation(Argon2::from(params))
    })
    .await
    .map_err(ApiError::internal)?
}
