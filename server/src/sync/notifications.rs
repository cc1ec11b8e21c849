//! Change notifications between server instances, over `LISTEN/NOTIFY`. The payload is the
//! account id.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use sqlx::postgres::{PgListener, PgPoolOptions};
use sqlx::{PgConnection, PgPool};
use tokio::sync::watch;
use uuid::Uuid;

pub(super) const SYNC_VERSION_CHANNEL: &str = "sync_version_changed";
const SESSIONS_CHANNEL: &str = "sessions_ended";
const RECONNECT_DELAY: Duration = Duration::from_millis(500);
const CONNECT_TIMEOUT: Duration = Duration::from_secs(2);

/// Increases whenever a session of the account may have ended.
pub(super) type SessionGeneration = u64;

/// On commit, makes every WebSocket of the account check that its session still exists.
pub async fn notify_sessions_ended(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM pg_notify($1, $2)",
        SESSIONS_CHANNEL,
        account_id.to_string()
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Wakes the WebSockets of this instance. Notifications that a socket has not yet seen coalesce.
#[derive(Default)]
pub struct ChangeNotifier {
    senders: Mutex<HashMap<Uuid, watch::Sender<SessionGeneration>>>,
}

pub(super) struct Subscription {
    notifier: Arc<ChangeNotifier>,
    account_id: Uuid,
    pub receiver: watch::Receiver<SessionGeneration>,
}

impl ChangeNotifier {
    pub(super) fn subscribe(self: &Arc<Self>, account_id: Uuid) -> Subscription {
        let receiver = self
            .lock_senders()
            .entry(account_id)
            .or_default()
            .subscribe();
        Subscription {
            notifier: self.clone(),
            account_id,
            receiver,
        }
    }

    /// Forwards the database's notifications, reconnecting after errors, until `pool` closes.
    pub async fn forward_notifications(&self, pool: &PgPool) {
        // A pool of its own, so that the permanent connection takes no capacity from requests.
        let listener_pool = PgPoolOptions::new()
            .max_connections(1)
            .acquire_timeout(CONNECT_TIMEOUT)
            .connect_lazy_with((*pool.connect_options()).clone());
        let listen_forever = async {
            loop {
                if let Err(error) = self.listen_until_disconnected(&listener_pool).await {
                    tracing::warn!(%error, "cannot listen for changes");
                }
                tokio::time::sleep(RECONNECT_DELAY).await;
            }
        };
        tokio::select! {
            () = pool.close_event() => {}
            _ = listen_forever => {}
        }
        listener_pool.close().await;
    }

    async fn listen_until_disconnected(&self, listener_pool: &PgPool) -> sqlx::Result<()> {
        let mut listener = PgListener::connect_with(listener_pool).await?;
        listener.eager_reconnect(false);
        listener
            .listen_all([SYNC_VERSION_CHANNEL, SESSIONS_CHANNEL])
            .await?;
        // Notifications sent while no connection was listening are lost.
        for sender in self.lock_senders().values() {
            sender.send_modify(|generation| *generation += 1);
        }
        while let Some(notification) = listener.try_recv().await? {
            let senders = self.lock_senders();
            let account_id = notification.payload().parse::<Uuid>().ok();
            if let Some(sender) = account_id.and_then(|id| senders.get(&id)) {
                let has_session_ended = notification.channel() == SESSIONS_CHANNEL;
                sender.send_modify(|generation| *generation += u64::from(has_session_ended));
            }
        }
        Ok(())
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, watch::Sender<SessionGeneration>>> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        let mut senders = self.notifier.lock_senders();
        if senders
            .get(&self.account_id)
            .is_some_and(|sender| sender.receiver_count() == 1)
        {
            senders.remove(&self.account_id);
        }
    }
}
