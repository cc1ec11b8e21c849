//! Tests of the binary: configuration, the bound address and shutdown.

use std::io::{BufRead, BufReader, Read, Write};
use std::net::TcpStream;
use std::process::{Command, Stdio};

use serde_json::Value;
use sqlx::{ConnectOptions, PgPool};

fn build_command(pool: &PgPool) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_homestand-server"));
    command.env_remove("RUST_LOG").envs([
        (
            "DATABASE_URL",
            pool.connect_options().to_url_lossy().as_str(),
        ),
        ("BIND_ADDRESS", "127.0.0.1:0"),
        ("PUBLIC_BASE_URL", "http://127.0.0.1/"),
        ("SCHEDULE_SOURCE_URL", "http://127.0.0.1"),
        ("JWT_SECRET", "a test secret of at least 32 bytes"),
        ("SMTP_URL", "smtp://127.0.0.1"),
        ("MAIL_FROM", "codes@example.com"),
    ]);
    command
}

#[sqlx::test]
async fn missing_or_invalid_variable_is_named_on_exit(pool: PgPool) {
    let cases = [
        ("DATABASE_URL", ""),
        ("BIND_ADDRESS", "8080"),
        ("PUBLIC_BASE_URL", "example.com"),
        ("JWT_SECRET", ""),
        ("JWT_SECRET", "too short"),
        ("SMTP_URL", "not a URL"),
        ("MAIL_FROM", "nobody"),
        ("MAIL_HOURLY_LIMIT", "0"),
        ("CORS_ORIGINS", "*"),
    ];

    for (name, value) in cases {
        let output = build_command(&pool).env(name, value).output().unwrap();

        assert!(!output.status.success());
        assert!(
            String::from_utf8(output.stderr).unwrap().contains(name),
            "{name}={value}"
        );
    }
}

#[sqlx::test(migrations = false)]
async fn sigterm_lets_request_in_progress_finish(pool: PgPool) {
    let mut server = build_command(&pool).stdout(Stdio::piped()).spawn().unwrap();
    let mut log_entries = BufReader::new(server.stdout.take().unwrap())
        .lines()
        .map(|line| serde_json::from_str::<Value>(&line.unwrap()).unwrap());
    let mut wait_for_log = |message| {
        log_entries
            .find(|entry| entry["message"] == message)
            .unwrap()
    };
    let mut stream =
        TcpStream::connect(wait_for_log("listening")["address"].as_str().unwrap()).unwrap();
    // The server answers "100 Continue" once the handler is waiting for the body.
    let head = "POST /auth/code HTTP/1.1\r\nExpect: 100-continue\r\nContent-Length: 2\r\n\r\n";
    stream.write_all(head.as_bytes()).unwrap();
    stream.peek(&mut [0]).unwrap();

    Command::new("sh")
        .args(["-c", &format!("kill -TERM {}", server.id())])
        .status()
        .unwrap();
    wait_for_log("shutting down");
    stream.write_all(b"{}").unwrap();

    let mut response = String::new();
    stream.read_to_string(&mut response).unwrap();
    assert!(server.wait().unwrap().success());
    assert!(response.contains("HTTP/1.1 422"), "{response}");
}
