//! The OpenAPI document.

use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};

use crate::error::ErrorBody;
use crate::router::create_api_router;

// Every operation requires a session unless it declares `security(())`.
#[derive(OpenApi)]
#[openapi(
    info(
        title = "Homestand API",
        description = "Once it accepts connections, the server writes one JSON line to stdout \
            whose `message` is `listening` and whose `address` is the bound socket address. \
            With port 0 in `BIND_ADDRESS`, that line is how a caller learns the port."
    ),
    security(("bearer" = [])),
    components(schemas(ErrorBody))
)]
struct BaseDocument;

/// Builds the document from the router's handlers.
pub fn create_openapi_document() -> utoipa::openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(create_api_router().into_openapi());
    document.info.license = None;
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("bearer", bearer_scheme);
    add_default_error_response(&mut document);
    document
}

fn add_default_error_response(document: &mut utoipa::openapi::OpenApi) {
    let response = ResponseBuilder::new()
        .description("Any error")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorBody"))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), response.clone().into());
        }
    }
}
