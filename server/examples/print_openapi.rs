//! Prints the OpenAPI document; `npm run generate:api` writes it to `openapi.json`.

use homestand_server::openapi::ApiDocument;
use utoipa::OpenApi;

fn main() -> Result<(), serde_json::Error> {
    println!("{}", ApiDocument::openapi().to_pretty_json()?);
    Ok(())
}
