use std::error::Error;
use std::process::ExitCode;

use axum::serve::ListenerExt;
use homestand_server::config::Config;
use homestand_server::database::connect_and_migrate;
use homestand_server::router::create_router;
use homestand_server::state::AppState;
use tokio::net::TcpListener;
use tracing_subscriber::EnvFilter;

#[tokio::main]
async fn main() -> ExitCode {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| "info,sqlx=warn".into());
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

    tracing::info!(address = %listener.local_addr()?, "listening");
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });
    axum::serve(listener, create_router(state)).await?;
    Ok(())
}
