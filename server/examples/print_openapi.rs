//! Prints the OpenAPI document; `npm run generate:api` writes it to `openapi.json`.

use homestand_server::openapi::create_openapi_document;

fn main() -> Result<(), serde_json::Error> {
    println!("{}", create_openapi_document().to_pretty_json()?);
    Ok(())
}
