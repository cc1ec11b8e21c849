//! The HTTP server.

use std::io;

use axum::serve::ListenerExt;
use tokio::net::TcpListener;

use crate::router::create_router;
use crate::state::AppState;

/// Serves requests until `shutdown_signal` completes, then waits for those in progress.
pub async fn serve_requests(
    listener: TcpListener,
    state: AppState,
    shutdown_signal: impl Future<Output = ()> + Send + 'static,
) -> io::Result<()> {
    let AppState {
        change_notifier,
        pool,
        ..
    } = state.clone();
    tokio::spawn(async move { change_notifier.forward_notifications(&pool).await });

    tracing::info!(address = %listener.local_addr()?, "listening");
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });
    axum::serve(listener, create_router(state))
        .with_graceful_shutdown(shutdown_signal)
        .await
}
