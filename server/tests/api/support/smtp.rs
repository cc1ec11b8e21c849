use std::io;
use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

type Messages = Arc<Mutex<Vec<String>>>;

/// A loopback SMTP server that records every message.
#[derive(Clone)]
pub struct SmtpServer {
    pub url: String,
    messages: Messages,
}

impl SmtpServer {
    pub async fn spawn() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let messages = Messages::default();
        let recorded_messages = messages.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, recorded_messages.clone()));
            }
        });
        Self { url, messages }
    }

    /// Returns the headers and body of the latest message.
    pub fn get_last_message(&self) -> String {
        self.messages.lock().unwrap().last().unwrap().clone()
    }

    pub fn get_last_code(&self) -> String {
        self.get_last_message().split_once("Subject: ").unwrap().1[..6].to_owned()
    }
}

/// Refuses recipients at `refused.example`.
async fn serve_connection(mut stream: TcpStream, messages: Messages) -> io::Result<()> {
    let (reader, mut writer) = stream.split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut message = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message += &format!("{line}\n");
            }
            messages.lock().unwrap().push(message);
        }
        let reply = if command.contains("@refused.example") {
            "550 refused\r\n"
        } else {
            "250 ok\r\n"
        };
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}
