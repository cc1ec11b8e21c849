//! Session tokens and keyed hashes, all derived from `JWT_SECRET`.

use chrono::{DateTime, Utc};
use hmac::{Hmac, KeyInit, Mac};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use lettre::Address;
use serde::{Deserialize, Serialize};
use sha2::Sha256;
use uuid::Uuid;

use crate::config::ConfigError;
use crate::error::{ApiError, ApiResult};

pub struct Keys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    hmac: Hmac<Sha256>,
}

#[derive(Serialize, Deserialize)]
struct Claims {
    /// The session id.
    sid: Uuid,
    exp: i64,
}

impl Keys {
    pub fn new(secret: &str) -> Result<Self, ConfigError> {
        let to_config_error = |error: jsonwebtoken::errors::Error| ConfigError::Invalid {
            name: "JWT_SECRET",
            reason: error.to_string(),
        };
        let secret = secret.as_bytes();
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret).map_err(to_config_error)?,
            decoding_key: DecodingKey::from_secret(secret).map_err(to_config_error)?,
            validation: Validation::new(Algorithm::HS256),
            hmac: Hmac::new_from_slice(secret).expect("HMAC accepts a key of any length"),
        })
    }

    pub fn encode_token(&self, session_id: Uuid, expires_at: DateTime<Utc>) -> ApiResult<String> {
        let claims = Claims {
            sid: session_id,
            exp: expires_at.timestamp(),
        };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
            .map_err(ApiError::internal)
    }

    /// Returns the id of the session that `token` names.
    pub fn decode_token(&self, token: &str) -> ApiResult<Uuid> {
        jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation)
            .map(|token| token.claims.sid)
            .map_err(|_| ApiError::Unauthorized)
    }

    pub fn hash_email(&self, email: &Address) -> Vec<u8> {
        self.hash_message(&format!("email\n{email}"))
    }

    pub fn hash_code(&self, email: &Address, code: &str) -> Vec<u8> {
        self.hash_message(&format!("code\n{email}\n{code}"))
    }

    fn hash_message(&self, message: &str) -> Vec<u8> {
        self.hmac
            .clone()
            .chain_update(message)
            .finalize()
            .into_bytes()
            .to_vec()
    }
}
