use std::cell::RefCell;
use std::io;
use std::sync::Once;

thread_local! {
    // A test's runtime has one thread, on which its server runs too.
    static LOG_OUTPUT: RefCell<Vec<u8>> = const { RefCell::new(Vec::new()) };
}

struct LogWriter;

impl io::Write for LogWriter {
    fn write(&mut self, bytes: &[u8]) -> io::Result<usize> {
        LOG_OUTPUT.with_borrow_mut(|output| output.write(bytes))
    }

    fn flush(&mut self) -> io::Result<()> {
        Ok(())
    }
}

/// Returns the JSON lines that the server logs during `action`, including one per SQL statement.
pub async fn capture_logs(action: impl Future<Output = ()>) -> String {
    static SUBSCRIBER: Once = Once::new();
    SUBSCRIBER.call_once(|| {
        tracing_subscriber::fmt()
            .json()
            .with_env_filter("info,sqlx::query=debug")
            .with_writer(|| LogWriter)
            .init();
    });
    LOG_OUTPUT.take();
    action.await;
    String::from_utf8(LOG_OUTPUT.take()).unwrap()
}

/// Counts the statements that requests run during `action`, apart from each new connection's
/// lookups of enum types.
pub async fn count_queries(action: impl Future<Output = ()>) -> usize {
    capture_logs(action)
        .await
        .lines()
        .filter(|line| line.contains("sqlx::query") && line.contains(r#""name":"request""#))
        .filter(|line| !line.contains("regtype") && !line.contains("pg_catalog"))
        .count()
}
