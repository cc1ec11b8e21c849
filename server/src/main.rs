use std::error::Error;
use std::io;
use std::process::ExitCode;

use homestand_server::config::Config;
use homestand_server::database::connect_and_migrate;
use homestand_server::jobs::start_scheduler;
use homestand_server::server::serve_requests;
use homestand_server::state::AppState;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;

const DEFAULT_LOG_FILTER: &str = "warn,homestand_server=info,tower_http=info";

#[tokio::main]
async fn main() -> ExitCode {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_span_list(false)
        .with_env_filter(filter)
        .init();

    match run_server().await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("homestand-server: {error}");
            ExitCode::FAILURE
        }
    }
}

async fn run_server() -> Result<(), Box<dyn Error>> {
    let config = Config::from_variables(|name| std::env::var(name).ok())?;
    let pool = connect_and_migrate(config.database.clone())
        .await
        .map_err(|error| format!("cannot open the database at DATABASE_URL: {error}"))?;
    let listener = TcpListener::bind(config.bind_address)
        .await
        .map_err(|error| format!("cannot bind BIND_ADDRESS {}: {error}", config.bind_address))?;
    let state = AppState::new(config, pool)?;
    let mut scheduler = start_scheduler(&state).await?;

    serve_requests(listener, state, create_shutdown_signal()?).await?;
    scheduler.shutdown().await?;
    tracing::info!("stopped");
    Ok(())
}

/// Installs the signal handlers, and returns a future that completes on SIGINT or SIGTERM.
fn create_shutdown_signal() -> io::Result<impl Future<Output = ()>> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
    })
}
