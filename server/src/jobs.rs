//! Scheduled jobs. Every instance schedules them, and an advisory lock lets one run each at a time.

use tokio_cron_scheduler::{Job, JobScheduler, JobSchedulerError};

use crate::error::ApiResult;
use crate::schedule::nightly::reimport_active_seasons;
use crate::state::AppState;

const REMINDER_RETENTION_DAYS: i32 = 30;

/// Starts all jobs. Their cron expressions begin with seconds and are in UTC.
pub async fn start_scheduler(state: &AppState) -> Result<JobScheduler, JobSchedulerError> {
    let jobs = [
        create_job(
            state,
            "mark_due_reminders_sent",
            "0 * * * * *",
            mark_due_reminders_sent,
        )?,
        create_job(
            state,
            "delete_expired_rows",
            "30 0 * * * *",
            delete_expired_rows,
        )?,
        // 09:15 UTC is after the last game of the night in North America.
        create_job(
            state,
            "reimport_active_seasons",
            "0 15 9 * * *",
            reimport_active_seasons,
        )?,
    ];
    let scheduler = JobScheduler::new().await?;
    for job in jobs {
        scheduler.add(job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

fn create_job<Task>(
    state: &AppState,
    name: &'static str,
    schedule: &str,
    create_task: fn(AppState) -> Task,
) -> Result<Job, JobSchedulerError>
where
    Task: Future<Output = ApiResult<()>> + Send + 'static,
{
    let state = state.clone();
    Job::new_async(schedule, move |_, _| {
        let state = state.clone();
        Box::pin(async move {
            if let Err(error) = run_exclusively(&state, name, create_task(state.clone())).await {
                let source = std::error::Error::source(&error).map(tracing::field::display);
                tracing::error!(job = name, %error, source, "job failed");
            }
        })
    })
}

/// Runs `task`, or skips it if any instance is running the job `name`.
pub async fn run_exclusively(
    state: &AppState,
    name: &str,
    task: impl Future<Output = ApiResult<()>>,
) -> ApiResult<()> {
    let mut lock_transaction = state.pool.begin().await?;
    let is_acquired = sqlx::query_scalar!(
        r#"SELECT pg_try_advisory_xact_lock(hashtext($1)) AS "is_acquired!""#,
        name
    )
    .fetch_one(&mut *lock_transaction)
    .await?;
    if is_acquired {
        task.await?;
    }
    Ok(lock_transaction.commit().await?)
}

pub async fn mark_due_reminders_sent(state: AppState) -> ApiResult<()> {
    sqlx::query!("UPDATE scheduled_reminders SET sent = true WHERE NOT sent AND fire_at <= now()")
        .execute(&state.pool)
        .await?;
    Ok(())
}

pub async fn delete_expired_rows(state: AppState) -> ApiResult<()> {
    sqlx::query!(
        "WITH expired_sessions AS (DELETE FROM sessions WHERE expires_at <= now()),
              expired_codes AS (DELETE FROM sign_in_codes WHERE expires_at <= now()),
              expired_limits AS (DELETE FROM rate_limits WHERE expires_at <= now())
         DELETE FROM scheduled_reminders WHERE fire_at <= now() - make_interval(days => $1)",
        REMINDER_RETENTION_DAYS,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
