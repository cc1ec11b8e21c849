//! The sign-in code e-mail.

use std::time::Duration;

use askama::Template;
use lettre::message::{Mailbox, MultiPart};
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use super::code::CODE_LIFETIME_MINUTES;
use crate::config::{Config, ConfigError};
use crate::error::{ApiError, ApiResult};

/// lettre's own timeout does not fire on a server that accepts the connection and stays silent.
pub const SEND_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Template)]
#[template(path = "code_email.txt")]
struct TextBody<'a> {
    code: &'a str,
    lifetime_minutes: i32,
}

#[derive(Template)]
#[template(path = "code_email.html")]
struct HtmlBody<'a> {
    code: &'a str,
    lifetime_minutes: i32,
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    timeout: Duration,
}

impl Mailer {
    pub fn new(config: &Config, timeout: Duration) -> Result<Self, ConfigError> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .map_err(|error| ConfigError::Invalid {
                name: "SMTP_URL",
                reason: error.to_string(),
            })?
            .build();
        Ok(Self {
            transport,
            sender: config.mail_from.clone(),
            timeout,
        })
    }

    pub async fn send_code(&self, recipient: &Address, code: &str) -> ApiResult<()> {
        let message = self.create_message(recipient, code)?;
        match tokio::time::timeout(self.timeout, self.transport.send(message)).await {
            Ok(Ok(_)) => return Ok(()),
            Ok(Err(error)) => tracing::error!(%error, "SMTP send failed"),
            Err(_) => tracing::error!(timeout = ?self.timeout, "SMTP send timed out"),
        }
        Err(ApiError::MailUnavailable)
    }

    fn create_message(&self, recipient: &Address, code: &str) -> ApiResult<Message> {
        let lifetime_minutes = CODE_LIFETIME_MINUTES;
        let text = TextBody {
            code,
            lifetime_minutes,
        }
        .render()
        .map_err(ApiError::internal)?;
        let html = HtmlBody {
            code,
            lifetime_minutes,
        }
        .render()
        .map_err(ApiError::internal)?;
        Message::builder()
            .message_id(None)
            .from(self.sender.clone())
            .to(recipient.clone().into())
            .subject(format!("{code} is your Homestand code"))
            .multipart(MultiPart::alternative_plain_html(text, html))
            .map_err(ApiError::internal)
    }
}
