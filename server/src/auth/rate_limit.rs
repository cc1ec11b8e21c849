//! Fixed-window rate limits, counted in PostgreSQL so that all instances share them.

use sqlx::PgExecutor;

use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "rate_limit_kind", rename_all = "camelCase")]
enum RateLimitKind {
    CodeSend,
    CodeFailure,
    PasswordFailure,
    Mail,
}

pub struct RateLimit<'a> {
    kind: RateLimitKind,
    subject: &'a [u8],
    max_attempt_count: i32,
    window_hours: i32,
    message: &'static str,
}

impl<'a> RateLimit<'a> {
    pub fn for_code_sends(email_hash: &'a [u8]) -> Self {
        Self {
            kind: RateLimitKind::CodeSend,
            subject: email_hash,
            max_attempt_count: 5,
            window_hours: 1,
            message: "We can send 5 codes an hour. Use one you already have, or try again later.",
        }
    }

    pub fn for_code_failures(email_hash: &'a [u8]) -> Self {
        Self {
            kind: RateLimitKind::CodeFailure,
            subject: email_hash,
            max_attempt_count: 10,
            window_hours: 24,
            message: "That’s 10 wrong codes in a day. Use your password, or try again tomorrow.",
        }
    }

    pub fn for_password_failures(email_hash: &'a [u8]) -> Self {
        Self {
            kind: RateLimitKind::PasswordFailure,
            subject: email_hash,
            max_attempt_count: 10,
            window_hours: 1,
            message: "That’s 10 wrong passwords in an hour. Sign in with a code, or try again later.",
        }
    }

    pub fn for_all_mail(hourly_limit: i32) -> Self {
        Self {
            kind: RateLimitKind::Mail,
            subject: &[],
            max_attempt_count: hourly_limit,
            window_hours: 1,
            message: "We can’t send more codes this hour. Use your password, or try again later.",
        }
    }

    /// Counts an attempt before its outcome is known, so concurrent requests cannot exceed the limit.
    pub async fn count_attempt(&self, executor: impl PgExecutor<'_>) -> ApiResult<()> {
        let result = sqlx::query!(
            "INSERT INTO rate_limits AS stored (kind, subject, attempt_count, expires_at)
             VALUES ($1, $2, 1, now() + make_interval(hours => $3))
             ON CONFLICT (kind, subject) DO UPDATE SET
                 attempt_count =
                     CASE WHEN stored.expires_at > now() THEN stored.attempt_count + 1 ELSE 1 END,
                 expires_at = CASE WHEN stored.expires_at > now()
                     THEN stored.expires_at ELSE excluded.expires_at END
             WHERE stored.attempt_count < $4 OR stored.expires_at <= now()",
            self.kind as RateLimitKind,
            self.subject,
            self.window_hours,
            self.max_attempt_count,
        )
        .execute(executor)
        .await?;
        if result.rows_affected() == 0 {
            return Err(ApiError::RateLimited(self.message.to_owned()));
        }
        Ok(())
    }

    /// Reverts one `count_attempt` whose outcome does not count toward the limit.
    pub async fn refund_attempt(&self, executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE rate_limits SET attempt_count = attempt_count - 1
             WHERE kind = $1 AND subject = $2 AND attempt_count > 0",
            self.kind as RateLimitKind,
            self.subject,
        )
        .execute(executor)
        .await?;
        Ok(())
    }
}
